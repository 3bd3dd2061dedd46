import type { Sale } from '@fuel-card/server/features/forecourt/contract';
import { Pencil } from 'lucide-react';
import type { ReactElement } from 'react';
import { useNavigate } from 'react-router';
import { useFormatters } from '../../platform/use-formatters.ts';
import { BigAmount } from '../../ui/big-amount.tsx';
import { Button } from '../../ui/button.tsx';
import { Page } from '../../ui/page.tsx';
import { QueryPlaceholder } from '../../ui/states.tsx';
import { PrintButton, Ticket, TicketRow, TicketSection } from '../../ui/ticket.tsx';
import { getSaleLabel } from './sale-label.ts';
import { useStrings } from './strings.ts';
import { useSale } from './use-sale.ts';

function Receipt({ sale }: { sale: Sale }): ReactElement {
  const t = useStrings();
  const { formatUv, formatUnitPrice, formatLitres, formatFuel, formatDate } = useFormatters();
  const { receiptNumber, corrections } = sale;
  return (
    <Ticket title={receiptNumber ? t('receiptTitle', { receiptNumber }) : t('unpaidTitle')}>
      <BigAmount value={sale.netAmountUv} unit="UV" />
      <TicketSection>
        <TicketRow label={t('status')} value={t(getSaleLabel(sale))} />
        <TicketRow label={t('date')} value={formatDate(sale.soldAt, 'dateAndTime')} />
        <TicketRow label={t('fuel')} value={formatFuel(sale.fuelType)} />
        <TicketRow label={t('litres')} value={formatLitres(sale.netLitres)} />
        <TicketRow label={t('unitPrice')} value={formatUnitPrice(sale.unitPriceUv)} />
        {corrections.length > 0 && (
          <TicketRow label={t('originalAmount')} value={formatUv(sale.amountUv)} />
        )}
        <TicketRow label={t('attendant')} value={sale.attendantName} />
        <TicketRow label={t('terminal')} value={sale.terminalName} />
        <TicketRow label={t('shift')} value={String(sale.shiftNumber)} />
      </TicketSection>
      {corrections.map((correction) => (
        <TicketSection
          key={correction.receiptNumber}
          title={t('correctionTitle', { receiptNumber: correction.receiptNumber })}
        >
          <TicketRow label={t('takenOff')} value={formatUv(correction.refundUv)} />
          <TicketRow label={t('date')} value={formatDate(correction.createdAt, 'dateAndTime')} />
          <TicketRow label={t('supervisor')} value={correction.supervisorName} />
          <TicketRow label={t('reason')} value={correction.reason} />
        </TicketSection>
      ))}
    </Ticket>
  );
}

export function ReceiptPage(): ReactElement {
  const t = useStrings();
  const navigate = useNavigate();
  const query = useSale();
  const sale = query.data;
  return (
    <Page
      title={t('receipt')}
      onBack={() => void navigate('/receipts')}
      footer={
        sale && (
          <div className="button-row">
            {sale.isCorrectable && (
              <Button variant="secondary" icon={Pencil} onClick={() => void navigate('correction')}>
                {t('correct')}
              </Button>
            )}
            <PrintButton />
          </div>
        )
      }
    >
      {sale ? <Receipt sale={sale} /> : <QueryPlaceholder query={query} />}
    </Page>
  );
}
