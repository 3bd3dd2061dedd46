import type { Localized } from '@fuel-card/domain/language';
import { PUMP_ONLY_HOURS, RECOVERY_WAIT_HOURS } from '@fuel-card/domain/support';
import { sendNotice, type NoticeWrite } from '../../notices/notice-writes.ts';
import type { NoticeText } from '../../tables/notices.ts';

const NOTICE_TEXTS = {
  cardFrozen: {
    fr: { title: 'Carte gelée', body: 'Tous vos appareils ont été déconnectés.' },
    en: { title: 'Card frozen', body: 'All your devices were signed out.' },
  },
  cardUnfrozen: {
    fr: { title: 'Carte dégelée', body: 'Si quelqu’un connaît votre code PIN, changez-le.' },
    en: { title: 'Card unfrozen', body: 'If someone knows your PIN, change it.' },
  },
  recoveryCodeCreated: {
    fr: { title: 'Code de secours créé', body: 'Si ce n’est pas vous, contactez l’assistance.' },
    en: { title: 'Recovery code created', body: 'If this was not you, contact support.' },
  },
  recoveryRequested: {
    fr: {
      title: 'Nouveau code PIN demandé',
      body: 'Si ce n’est pas vous, annulez la demande depuis l’accueil.',
    },
    en: {
      title: 'PIN reset requested',
      body: 'If this was not you, cancel the request from Home.',
    },
  },
  recoveryApproved: {
    fr: {
      title: 'Identité vérifiée',
      body: `Votre code PIN pourra être remplacé dans ${RECOVERY_WAIT_HOURS} heures. Si vous n’avez rien demandé, annulez depuis l’accueil.`,
    },
    en: {
      title: 'Identity checked',
      body: `Your PIN can be reset in ${RECOVERY_WAIT_HOURS} hours. If you did not ask for this, cancel it from Home.`,
    },
  },
  pinReset: {
    fr: {
      title: 'Code PIN remplacé',
      body: `Pendant ${PUMP_ONLY_HOURS} heures, votre carte ne paie qu’à la pompe.`,
    },
    en: {
      title: 'PIN reset',
      body: `For ${PUMP_ONLY_HOURS} hours, your card pays only at a pump.`,
    },
  },
  phoneChanged: {
    fr: { title: 'Numéro modifié', body: 'Si ce n’est pas vous, contactez l’assistance.' },
    en: { title: 'Number changed', body: 'If this was not you, contact support.' },
  },
  phoneDetached: {
    fr: {
      title: 'Numéro retiré de votre carte',
      body: 'Votre argent reste sur la carte. Ajoutez votre nouveau numéro.',
    },
    en: {
      title: 'Number removed from your card',
      body: 'Your money stays on the card. Add your new number.',
    },
  },
  reportClosed: {
    fr: { title: 'Signalement traité', body: 'L’assistance a répondu au sujet de votre recharge.' },
    en: { title: 'Report answered', body: 'Support has answered about your top-up.' },
  },
} satisfies Record<string, Localized<NoticeText>>;

export function sendSupportNotice(
  cardId: string,
  name: keyof typeof NOTICE_TEXTS,
  now: Date,
  link?: string,
): NoticeWrite {
  return sendNotice({ cardId, texts: NOTICE_TEXTS[name], link }, now);
}
