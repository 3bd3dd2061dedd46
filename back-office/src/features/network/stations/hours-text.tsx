import { DAY_CODES } from '@fuel-card/domain/opening-hours';
import type { Station } from '@fuel-card/server/features/network/contract';
import type { ReactNode } from 'react';
import { useStrings } from '../../../platform/strings.ts';
import { NO_VALUE } from '../../../ui/fields.tsx';
import { hoursStrings } from './strings.ts';

const SHORT_DAY_LENGTH = 3;

/** Shows stored hours with the day names of the current language, one rule a line. */
export function HoursText({ openingHours }: Pick<Station, 'openingHours'>): ReactNode {
  const { modes, days, closed } = useStrings(hoursStrings);
  if (openingHours === '') return NO_VALUE;
  if (openingHours === '24/7') return modes.always;
  const translatedText = DAY_CODES.reduce(
    (text, code, index) =>
      text.replace(
        new RegExp(`\\b${code}\\b`, 'g'),
        days[index]?.slice(0, SHORT_DAY_LENGTH) ?? code,
      ),
    openingHours.replaceAll('off', closed),
  );
  return translatedText.split(/[;,] /).map((rule, index) => <div key={index}>{rule}</div>);
}
