import { BROKEN_RULE_TEXTS, EXCEPTION_LIFETIME_MINUTES } from '@fuel-card/domain/driver-rules';
import { formatUv } from '@fuel-card/domain/format';
import type { Language, Localized } from '@fuel-card/domain/language';
import type { DriverExceptionRow } from '../../tables/driver-exceptions.ts';
import type { NoticeText } from '../../tables/notices.ts';

type Texts = Localized<NoticeText>;

/** They leave out the company's name, so that deleting the owner's account leaves no copy of it. */
export const DRIVER_TEXTS = {
  invited: {
    fr: { title: 'Carte entreprise', body: 'Une entreprise vous invite comme conducteur.' },
    en: { title: 'Company card', body: 'A company invites you as a driver.' },
  },
  rulesChanged: {
    fr: { title: 'Carte entreprise', body: 'Vos règles ont changé.' },
    en: { title: 'Company card', body: 'Your rules have changed.' },
  },
  frozen: {
    fr: { title: 'Carte entreprise gelée', body: 'Votre carte personnelle n’est pas concernée.' },
    en: { title: 'Company card frozen', body: 'Your personal card is not affected.' },
  },
  unfrozen: {
    fr: { title: 'Carte entreprise réactivée', body: 'Vous pouvez de nouveau payer avec elle.' },
    en: { title: 'Company card unfrozen', body: 'You can pay with it again.' },
  },
  removed: {
    fr: { title: 'Carte entreprise retirée', body: 'Votre carte personnelle n’est pas concernée.' },
    en: { title: 'Company card removed', body: 'Your personal card is not affected.' },
  },
} satisfies Record<string, Texts>;

export function createAcceptedTexts(driverName: string): Texts {
  return {
    fr: { title: 'Invitation acceptée', body: `${driverName} peut payer avec votre carte.` },
    en: { title: 'Invitation accepted', body: `${driverName} can now pay with your card.` },
  };
}

export function createCardReturnedTexts(driverName: string): Texts {
  return {
    fr: { title: 'Carte rendue', body: `${driverName} ne peut plus payer avec votre carte.` },
    en: { title: 'Card given back', body: `${driverName} can no longer pay with your card.` },
  };
}

export function createExceptionRequestedTexts(
  driverName: string,
  { amountUv, stationName, brokenRules }: DriverExceptionRow,
): Texts {
  function createBody(language: Language): string {
    const causes = brokenRules.map((rule) => `${BROKEN_RULE_TEXTS[language][rule]}.`).join(' ');
    return `${formatUv(amountUv, language)} · ${stationName} – ${causes}`;
  }
  return {
    fr: { title: `${driverName} demande une exception`, body: createBody('fr') },
    en: { title: `${driverName} asks for an exception`, body: createBody('en') },
  };
}

export function createExceptionAllowedTexts({ amountUv }: DriverExceptionRow): Texts {
  return {
    fr: {
      title: 'Exception accordée',
      body: `Vous avez ${EXCEPTION_LIFETIME_MINUTES}\u00A0minutes pour un achat de ${formatUv(amountUv, 'fr')} au plus.`,
    },
    en: {
      title: 'Exception allowed',
      body: `You have ${EXCEPTION_LIFETIME_MINUTES} minutes for one sale of up to ${formatUv(amountUv, 'en')}.`,
    },
  };
}

export function createExceptionDeniedTexts({ amountUv, stationName }: DriverExceptionRow): Texts {
  return {
    fr: { title: 'Exception refusée', body: `${formatUv(amountUv, 'fr')} · ${stationName}` },
    en: { title: 'Exception denied', body: `${formatUv(amountUv, 'en')} · ${stationName}` },
  };
}
