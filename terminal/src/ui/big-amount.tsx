import { formatNumber } from '@fuel-card/domain/format';
import type { ReactElement } from 'react';
import { useLanguage } from '../platform/i18n.ts';
import './big-amount.css';

/** Its size follows the width of the nearest CSS container. */
export function BigAmount({
  value,
  unit,
}: {
  value: number | string;
  unit: 'UV' | 'L';
}): ReactElement {
  const language = useLanguage();
  return (
    <p className="big-amount">
      {formatNumber(value, language)} <small>{unit}</small>
    </p>
  );
}
