import { groupDigits } from '@fuel-card/client/group-digits';
import type { ReactElement } from 'react';
import './amount-chips.css';

const COMMON_AMOUNTS_UV = [1_000, 2_000, 5_000, 10_000];

/** Enters a round amount without opening the keyboard. */
export function AmountChips({ onSelect }: { onSelect: (amountUv: number) => void }): ReactElement {
  return (
    <div className="amount-chips">
      {COMMON_AMOUNTS_UV.map((amountUv) => (
        <button key={amountUv} type="button" onClick={() => onSelect(amountUv)}>
          {groupDigits(String(amountUv))}
        </button>
      ))}
    </div>
  );
}
