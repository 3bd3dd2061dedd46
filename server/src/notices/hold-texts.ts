import { formatUv } from '@fuel-card/domain/format';
import type { Localized } from '@fuel-card/domain/language';
import type { NoticeText } from '../tables/notices.ts';

export function createHoldPlacedTexts(
  amountUv: number,
  stationName: string,
): Localized<NoticeText> {
  return {
    fr: {
      title: 'Montant réservé pour le plein',
      body: `${formatUv(amountUv, 'fr')} · ${stationName} – Seul le carburant servi sera débité.`,
    },
    en: {
      title: 'Amount held for your fill',
      body: `${formatUv(amountUv, 'en')} · ${stationName} – You pay only for what is poured.`,
    },
  };
}

export function createHoldReleasedTexts(
  amountUv: number,
  stationName: string,
): Localized<NoticeText> {
  return {
    fr: {
      title: 'Montant libéré',
      body: `${formatUv(amountUv, 'fr')} · ${stationName} – Ce montant est de nouveau disponible.`,
    },
    en: {
      title: 'Hold released',
      body: `${formatUv(amountUv, 'en')} · ${stationName} – This amount is available again.`,
    },
  };
}
