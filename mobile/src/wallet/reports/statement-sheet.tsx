import { STATEMENT_FORMATS, type StatementFormat } from '@fuel-card/domain/history';
import type { Month } from '@fuel-card/domain/month';
import { useMutation } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share-2';
import { useState, type ReactElement } from 'react';
import { useHolder } from '../../platform/holder.ts';
import { useDevice } from '../../platform/services.tsx';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { SegmentedControl } from '../../ui/segmented-control.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { Text } from '../../ui/text.tsx';
import { ConnectionGate } from '../connection-gate.tsx';
import { useErrorMessages } from '../error-messages.ts';
import { MonthList } from './month-list.tsx';
import { useReportStrings } from './strings.ts';

/** A file takes longer than other answers on a slow connection. */
const DOWNLOAD_TIMEOUT_MS = 60_000;

interface StatementSheetProps {
  route: 'GET /statement' | 'GET /fleet/statement';
  title: string;
  /** What the statement holds. */
  advice: string;
  initialMonth: Month;
  onClose: () => void;
}

export function StatementSheet({
  route,
  title,
  advice,
  initialMonth,
  onClose,
}: StatementSheetProps): ReactElement {
  const t = useReportStrings();
  const device = useDevice();
  const { api } = useHolder();
  const [month, setMonth] = useState(initialMonth);
  const [format, setFormat] = useState<StatementFormat>('pdf');

  const sharing = useMutation({
    async mutationFn(query: { month: Month; format: StatementFormat }) {
      const file = await api.request(route, { query, timeoutMs: DOWNLOAD_TIMEOUT_MS });
      await device.shareFile(file);
    },
  });
  const { describeError } = useErrorMessages(({ reason }) =>
    reason === 'statement_lines' ? t(`tooLong_${sharing.variables?.format ?? format}`) : undefined,
  );

  const footer = (
    <ConnectionGate>
      {sharing.error && <Banner tone="danger" message={describeError(sharing.error)} />}
      <Button
        icon={Share}
        label={t('shareStatement')}
        isBusy={sharing.isPending}
        onPress={() => sharing.mutate({ month, format }, { onSuccess: onClose })}
      />
    </ConnectionGate>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <Text color="textMuted">{advice}</Text>
      <SegmentedControl
        label={t('format')}
        options={STATEMENT_FORMATS.map((value) => ({ value, label: t(value) }))}
        value={format}
        onChange={setFormat}
      />
      <MonthList selectedMonth={month} onSelect={setMonth} />
    </Sheet>
  );
}
