import { formatUv } from '@fuel-card/domain/format';
import type { Localized } from '@fuel-card/domain/language';
import { mapValues } from 'es-toolkit';
import type { NoticeText } from '../tables/notices.ts';

const PASS_TEXTS = {
  created: {
    fr: { title: 'Pass carburant créé', body: 'Seul le carburant servi sera débité.' },
    en: { title: 'Fuel pass created', body: 'You pay only for what is poured.' },
  },
  createdOverBudget: {
    fr: { title: 'Pass carburant créé', body: 'Attention, budget dépassé.' },
    en: { title: 'Fuel pass created', body: 'You are over budget.' },
  },
  cancelled: {
    fr: { title: 'Pass carburant annulé', body: 'Ce montant est de nouveau disponible.' },
    en: { title: 'Fuel pass cancelled', body: 'This amount is available again.' },
  },
  expired: {
    fr: { title: 'Pass carburant expiré', body: 'Ce montant est de nouveau disponible.' },
    en: { title: 'Fuel pass expired', body: 'This amount is available again.' },
  },
  lapsed: {
    fr: {
      title: 'Pass carburant clos',
      body: 'La station n’a rien débité à temps. Ce montant est de nouveau disponible.',
    },
    en: {
      title: 'Fuel pass closed',
      body: 'The station charged nothing in time. This amount is available again.',
    },
  },
  smsRefused: {
    fr: {
      title: 'Pass carburant non envoyé',
      body: 'Le SMS a été refusé. Ce montant est de nouveau disponible.',
    },
    en: {
      title: 'Fuel pass not sent',
      body: 'The SMS was refused. This amount is available again.',
    },
  },
  smsUnknown: {
    fr: {
      title: 'Envoi du pass non confirmé',
      body: 'Si le SMS n’est pas arrivé, annulez ce pass et envoyez-en un autre.',
    },
    en: {
      title: 'Fuel pass SMS not confirmed',
      body: 'If the SMS did not arrive, cancel this pass and send another.',
    },
  },
} satisfies Record<string, Localized<NoticeText>>;

export type PassEvent = keyof typeof PASS_TEXTS;

export function createPassTexts(event: PassEvent, amountUv: number): Localized<NoticeText> {
  return mapValues(PASS_TEXTS[event], ({ title, body }, language) => ({
    title,
    body: `${formatUv(amountUv, language)} – ${body}`,
  }));
}
