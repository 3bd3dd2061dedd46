import { Hourglass } from 'lucide-react';
import type { ReactElement } from 'react';
import { api } from '../../platform/api.ts';
import { currentSaleIdStore } from '../../platform/stores.ts';
import { useFormatters } from '../../platform/use-formatters.ts';
import { usePagedList } from '../../platform/use-paged-list.ts';
import { ListRow, NextPageButton } from '../../ui/list.tsx';
import { useStrings } from './strings.ts';

/** The station's unfinished sales. Any of its terminals can finish one. */
export function SalesInProgress(): ReactElement | null {
  const t = useStrings();
  const { formatUv, formatFuel, formatDate } = useFormatters();
  const sales = usePagedList(['sales-in-progress'], (cursor, signal) =>
    api.request('GET /terminal/sales', { query: { isInProgress: true, cursor }, signal }),
  );
  if (!sales.data?.length) return null;

  return (
    <section>
      <h2>{t('inProgress')}</h2>
      <ul>
        {sales.data.map(({ id, kind, fuelType, amountUv, ceilingUv, soldAt, terminalName }) => {
          const fillLabel = ceilingUv ? t('upTo', { amount: formatUv(ceilingUv) }) : t('fullTank');
          return (
            <ListRow
              key={id}
              icon={Hourglass}
              title={kind === 'fixed' ? formatUv(amountUv) : fillLabel}
              detail={`${formatFuel(fuelType)} · ${terminalName} · ${formatDate(soldAt, 'time')}`}
              onClick={() => currentSaleIdStore.setValue(id)}
            />
          );
        })}
      </ul>
      <NextPageButton list={sales} />
    </section>
  );
}
