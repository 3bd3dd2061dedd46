import type { ShiftReport } from '@fuel-card/server/features/forecourt/contract';
import type { ReactElement } from 'react';
import { useNavigate, useParams } from 'react-router';
import { useTerminalState } from '../../platform/terminal-state.ts';
import { useFormatters } from '../../platform/use-formatters.ts';
import { BigAmount } from '../../ui/big-amount.tsx';
import { Page } from '../../ui/page.tsx';
import { QueryPlaceholder } from '../../ui/states.tsx';
import { PrintButton, Ticket, TicketRow, TicketSection } from '../../ui/ticket.tsx';
import { CloseShiftButton } from './close-shift-button.tsx';
import { useStrings } from './strings.ts';
import { useShiftReport, useTotalFormatter } from './use-shift-report.ts';

function ReportTicket({ report }: { report: ShiftReport }): ReactElement {
  const t = useStrings();
  const { formatUv, formatFuel, formatDate } = useFormatters();
  const formatTotal = useTotalFormatter();
  const { total, byFuel, byAttendant, closedAt, correctionCount, correctedUv, inReviewUv } = report;

  return (
    <Ticket title={t('shiftTitle', { number: report.number })}>
      <BigAmount value={total.amountUv} unit="UV" />
      {!closedAt && <p className="centered">{t('provisional')}</p>}
      <TicketSection>
        <TicketRow label={t('terminal')} value={report.terminalName} />
        <TicketRow
          label={t('opened')}
          detail={report.openedByName}
          value={formatDate(report.openedAt, 'dateAndTime')}
        />
        {closedAt && (
          <TicketRow
            label={t('closed')}
            detail={report.closedByName}
            value={formatDate(closedAt, 'dateAndTime')}
          />
        )}
      </TicketSection>
      {byFuel.length > 0 && (
        <>
          <TicketSection title={t('byFuel')}>
            {byFuel.map((row) => (
              <TicketRow
                key={row.fuelType}
                label={formatFuel(row.fuelType)}
                detail={formatTotal(row)}
                value={formatUv(row.amountUv)}
              />
            ))}
          </TicketSection>
          <TicketSection title={t('byAttendant')}>
            {byAttendant.map((row) => (
              <TicketRow
                key={row.attendantName}
                label={row.attendantName}
                detail={formatTotal(row)}
                value={formatUv(row.amountUv)}
              />
            ))}
          </TicketSection>
        </>
      )}
      <TicketSection>
        <TicketRow label={t('gross')} value={formatUv(total.amountUv + correctedUv)} />
        {correctionCount > 0 && (
          <TicketRow
            label={t('corrections', { correctionCount })}
            value={`−${formatUv(correctedUv)}`}
          />
        )}
        <TicketRow label={t('net')} detail={formatTotal(total)} value={formatUv(total.amountUv)} />
        {inReviewUv > 0 && (
          <TicketRow label={t('inReview')} detail={t('notInTotal')} value={formatUv(inReviewUv)} />
        )}
      </TicketSection>
    </Ticket>
  );
}

export function ShiftReportPage(): ReactElement {
  const t = useStrings();
  const navigate = useNavigate();
  const { id = '' } = useParams();
  const { attendant, shiftId } = useTerminalState();
  const query = useShiftReport(id);
  const report = query.data;
  const canClose = id === shiftId || attendant?.role === 'supervisor';

  return (
    <Page
      title={t('reportTitle')}
      onBack={() => void navigate('/shifts')}
      footer={
        report && (
          <div className="button-row">
            {canClose && !report.closedAt && (
              <CloseShiftButton shift={report} variant="secondary" />
            )}
            <PrintButton />
          </div>
        )
      }
    >
      {report ? <ReportTicket report={report} /> : <QueryPlaceholder query={query} />}
    </Page>
  );
}
