import { formatDigitGroups, formatLitres, formatUv } from '@fuel-card/domain/format';
import type { Language } from '@fuel-card/domain/language';
import { formatPhone } from '@fuel-card/domain/phone';
import { toGsmText } from '@fuel-card/domain/sms-text';
import { getReceiptNumber } from '@fuel-card/domain/transaction';
import { DateTime } from 'luxon';
import type { NetworkSettings } from '../../platform/config.ts';
import type { TransactionRow } from '../../tables/transactions.ts';

const MAX_NETWORK_NAME_LENGTH = 30;
const MAX_STATION_NAME_LENGTH = 40;

/** No field is text that the holder typed: the sender is named by number. */
export interface PassSmsFields {
  network: Pick<NetworkSettings, 'name' | 'country' | 'timeZone'>;
  language: Language;
  amountUv: number;
  code: string;
  expiresAt: Date;
}

/** Converts first, since replacing a character can lengthen the text. */
function truncateName(name: string, maxLength: number): string {
  return toGsmText(name).slice(0, maxLength).trim();
}

function addNetworkName(text: string, { network }: PassSmsFields): string {
  return `${truncateName(network.name, MAX_NETWORK_NAME_LENGTH)}: ${toGsmText(text)}`;
}

export function createCodeSms(fields: PassSmsFields, senderPhone: string): string {
  const { network, language } = fields;
  const sender = formatPhone(senderPhone, network.country).replace(/[^\d+]/g, '');
  const amount = formatUv(fields.amountUv, language);
  const code = formatDigitGroups(fields.code);
  const expiry = DateTime.fromJSDate(fields.expiresAt, { zone: network.timeZone });
  const deadline = expiry.toFormat('dd/MM HH:mm');
  const texts = {
    fr: `${sender} vous offre ${amount} de carburant. Code ${code}, à dire au pompiste seulement, avant le ${deadline}.`,
    en: `${sender} sent you ${amount} of fuel. Code ${code}. Give it only to the pump attendant, before ${deadline}.`,
  };
  return addNetworkName(texts[language], fields);
}

export function createCancellationSms(fields: PassSmsFields): string {
  const amount = formatUv(fields.amountUv, fields.language);
  const lastDigits = fields.code.slice(-4);
  const texts = {
    fr: `votre pass carburant de ${amount} est annulé. Le code finissant par ${lastDigits} ne fonctionne plus.`,
    en: `your fuel pass of ${amount} is cancelled. The code ending in ${lastDigits} no longer works.`,
  };
  return addNetworkName(texts[fields.language], fields);
}

export function createReceiptSms(
  fields: PassSmsFields,
  sale: Pick<TransactionRow, 'id' | 'amountUv' | 'litres' | 'counterpartyName'>,
): string {
  const amount = formatUv(-sale.amountUv, fields.language);
  const litres = formatLitres(sale.litres ?? '0', fields.language);
  const station = truncateName(sale.counterpartyName ?? '', MAX_STATION_NAME_LENGTH);
  const receiptNumber = getReceiptNumber(sale.id);
  const texts = {
    fr: `pass carburant utilisé. ${amount}, ${litres}, ${station}. Ticket ${receiptNumber}.`,
    en: `fuel pass used. ${amount}, ${litres}, ${station}. Receipt ${receiptNumber}.`,
  };
  return addNetworkName(texts[fields.language], fields);
}
