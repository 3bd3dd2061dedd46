import type { SaleSummary } from '@fuel-card/server/features/forecourt/contract';
import { ReceiptText, Search } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { useNavigate } from 'react-router';
import { api } from '../../platform/api.ts';
import { currentSaleIdStore } from '../../platform/stores.ts';
import { useFormatters } from '../../platform/use-formatters.ts';
import { usePagedList } from '../../platform/use-paged-list.ts';
import { Badge } from '../../ui/banner.tsx';
import { ListRow, NextPageButton } from '../../ui/list.tsx';
import { Page } from '../../ui/page.tsx';
import { MessageState, QueryPlaceholder } from '../../ui/states.tsx';
import { TextField } from '../../ui/text-field.tsx';
import { getSaleLabel, LABEL_TONES } from './sale-label.ts';
import { useStrings } from './strings.ts';

function SaleRow({ sale }: { sale: SaleSummary }): ReactElement {
  const t = useStrings();
  const navigate = useNavigate();
  const { formatUv, formatFuel, formatDate } = useFormatters();
  const label = getSaleLabel(sale);
  const fuelName = formatFuel(sale.fuelType);

  function openSale(): void {
    const isUnfinished = label === 'inProgress' || label === 'lapsed';
    if (isUnfinished) currentSaleIdStore.setValue(sale.id);
    void navigate(isUnfinished ? '/' : `/receipts/${sale.id}`);
  }

  return (
    <ListRow
      title={sale.amountUv > 0 ? `${formatUv(sale.netAmountUv)} · ${fuelName}` : fuelName}
      detail={`${formatDate(sale.soldAt, 'dayAndTime')} · ${sale.attendantName}`}
      onClick={openSale}
    >
      <Badge tone={LABEL_TONES[label]}>{t(label)}</Badge>
    </ListRow>
  );
}

function SaleList({ receiptNumber }: { receiptNumber: string }): ReactElement {
  const t = useStrings();
  const sales = usePagedList(['sales', receiptNumber], (cursor, signal) =>
    api.request('GET /terminal/sales', { query: { receiptNumber, cursor }, signal }),
  );
  if (!sales.data) return <QueryPlaceholder query={sales} />;
  if (sales.data.length === 0) {
    return receiptNumber ? (
      <MessageState icon={Search} title={t('noMatch')} advice={t('noMatchAdvice')} />
    ) : (
      <MessageState icon={ReceiptText} title={t('noSales')} advice={t('noSalesAdvice')} />
    );
  }
  return (
    <>
      <ul>
        {sales.data.map((sale) => (
          <SaleRow key={sale.id} sale={sale} />
        ))}
      </ul>
      <NextPageButton list={sales} />
    </>
  );
}

export function ReceiptsPage(): ReactElement {
  const t = useStrings();
  const [searchText, setSearchText] = useState('');
  return (
    <Page title={t('title')}>
      <TextField
        type="search"
        label={t('search')}
        autoCapitalize="characters"
        maxLength={20}
        value={searchText}
        onChangeText={setSearchText}
      />
      <SaleList receiptNumber={searchText.trim()} />
    </Page>
  );
}
