import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useNavigate } from 'react-router';
import { api } from '../../platform/api.ts';
import { useTerminalState } from '../../platform/terminal-state.ts';
import { useFormatters } from '../../platform/use-formatters.ts';
import { Badge } from '../../ui/banner.tsx';
import { BigAmount } from '../../ui/big-amount.tsx';
import { Button } from '../../ui/button.tsx';
import { ListRow } from '../../ui/list.tsx';
import { Page } from '../../ui/page.tsx';
import { QueryPlaceholder } from '../../ui/states.tsx';
import { CloseShiftButton } from './close-shift-button.tsx';
import { OpenShiftPrompt } from './open-shift-prompt.tsx';
import { useStrings } from './strings.ts';
import { useShiftReport, useTotalFormatter } from './use-shift-report.ts';

function RunningTotals({ shiftId }: { shiftId: string }): ReactElement {
  const t = useStrings();
  const navigate = useNavigate();
  const { formatUv, formatFuel, formatDate } = useFormatters();
  const formatTotal = useTotalFormatter();
  const query = useShiftReport(shiftId);
  const report = query.data;
  if (!report) return <QueryPlaceholder query={query} />;

  return (
    <section className="stack">
      <div>
        <h1>{t('shiftTitle', { number: report.number })}</h1>
        <p className="caption">
          {t('openedSince', {
            date: formatDate(report.openedAt, 'dayAndTime'),
            name: report.openedByName,
          })}
        </p>
      </div>
      <div className="brand-panel">
        <BigAmount value={report.total.amountUv} unit="UV" />
        <p>{formatTotal(report.total)}</p>
      </div>
      <ul>
        {report.byFuel.map((total) => (
          <ListRow
            key={total.fuelType}
            title={formatFuel(total.fuelType)}
            detail={formatTotal(total)}
          >
            <strong>{formatUv(total.amountUv)}</strong>
          </ListRow>
        ))}
      </ul>
      <div className="button-row">
        <Button variant="secondary" onClick={() => void navigate(shiftId)}>
          {t('report')}
        </Button>
        <CloseShiftButton shift={report} variant="primary" />
      </div>
    </section>
  );
}

function OtherShifts({
  currentShiftId,
}: {
  currentShiftId: string | undefined;
}): ReactElement | null {
  const t = useStrings();
  const navigate = useNavigate();
  const { formatDate } = useFormatters();
  const { data: shifts } = useQuery({
    queryKey: ['shifts'],
    queryFn: ({ signal }) => api.request('GET /terminal/shifts', { signal }),
    select: ({ items }) => items.filter(({ id }) => id !== currentShiftId),
  });
  if (!shifts?.length) return null;

  return (
    <section>
      <h2>{t('otherShifts')}</h2>
      <ul>
        {shifts.map(({ id, number, terminalName, openedAt, openedByName, closedAt }) => (
          <ListRow
            key={id}
            title={`${t('shiftTitle', { number })} · ${terminalName}`}
            detail={`${formatDate(openedAt, 'dayAndTime')} · ${openedByName}`}
            onClick={() => void navigate(id)}
          >
            {!closedAt && <Badge tone="info">{t('stillOpen')}</Badge>}
          </ListRow>
        ))}
      </ul>
    </section>
  );
}

export function CurrentShiftPage(): ReactElement {
  const { shiftId } = useTerminalState();
  return (
    <Page>
      {shiftId ? <RunningTotals shiftId={shiftId} /> : <OpenShiftPrompt />}
      <OtherShifts currentShiftId={shiftId} />
    </Page>
  );
}
