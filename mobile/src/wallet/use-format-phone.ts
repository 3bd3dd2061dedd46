import { formatPhone } from '@fuel-card/domain/phone';
import { useNetwork } from './network-query.ts';

/** Formats an E.164 number for display, with spaces that do not break the line. */
export function useFormatPhone(): (e164: string) => string {
  const country = useNetwork().data?.country;
  return (e164) => (country ? formatPhone(e164, country).replaceAll(' ', '\u00A0') : e164);
}
