import type { ReportStatus } from '@fuel-card/domain/support';
import type { ReactElement } from 'react';
import { useStrings } from '../../../platform/strings.ts';
import { StatusBadge } from '../../../ui/status-badge.tsx';
import { reportStrings } from './strings.ts';

const STATUS_TONES = { open: 'warning', credited: 'success', closed: 'neutral' } as const;

export function ReportStatusBadge({ status }: { status: ReportStatus }): ReactElement {
  return (
    <StatusBadge tone={STATUS_TONES[status]} label={useStrings(reportStrings).statuses[status]} />
  );
}
