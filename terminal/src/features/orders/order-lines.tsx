import type { OrderLine } from '@fuel-card/domain/shop';
import type { ReactElement } from 'react';

export function OrderLines({ lines }: { lines: OrderLine[] }): ReactElement {
  return (
    <ul>
      {lines.map(({ itemId, qty, name }) => (
        <li key={itemId}>
          <strong>{qty} ×</strong> {name}
        </li>
      ))}
    </ul>
  );
}
