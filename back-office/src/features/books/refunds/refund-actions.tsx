import { formatUv } from '@fuel-card/domain/format';
import type { StaffRefund } from '@fuel-card/server/features/books/contract';
import { Typography } from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { api } from '../../../platform/api.ts';
import { useSession } from '../../../platform/session.ts';
import { useLanguage, useStrings } from '../../../platform/strings.ts';
import { ActionDialog } from '../../../ui/action-dialog.tsx';
import { ApprovalDialog } from '../../../ui/approval/approval-dialog.tsx';
import { QueryState } from '../../../ui/query-state.tsx';
import { StatusBadge } from '../../../ui/status-badge.tsx';
import { AwaitingApprovalBadge } from '../table-cells.tsx';
import { refundStrings } from './strings.ts';

const STATUS_TONES = { approved: 'warning', paid: 'success', cancelled: 'neutral' } as const;

function PayeePhone({ id }: { id: string }): ReactElement {
  // Each reading is logged, and must show whether a colleague has paid meanwhile.
  const query = useQuery({
    queryKey: ['refund-payee', id],
    queryFn: () => api.request('GET /staff/refunds/:id/payee', { params: { id } }),
    staleTime: 'static',
    gcTime: 0,
  });
  return (
    <QueryState query={query}>
      {({ phone }) => (
        <Typography component="p" variant="h1" sx={{ mb: 3, userSelect: 'all' }}>
          {phone}
        </Typography>
      )}
    </QueryState>
  );
}

/** The refund's state, or the button for its next step. */
export function RefundActions({ refund }: { refund: StaffRefund }): ReactElement {
  const strings = useStrings(refundStrings);
  const language = useLanguage();
  const { member } = useSession();
  const { id, status, amountUv, requestedBy } = refund;

  if (status === 'pending') {
    if (requestedBy) return <AwaitingApprovalBadge />;
    return (
      <ApprovalDialog
        label={strings.prepare}
        size="small"
        description={strings.prepareDescription}
        onRequest={(justification) =>
          api.request('POST /staff/approvals/refund', {
            body: { ...justification, details: { refundId: id } },
          })
        }
      />
    );
  }
  if (status === 'approved' && (requestedBy === member.id || member.role === 'admin')) {
    return (
      <ActionDialog
        label={strings.send}
        variant="contained"
        size="small"
        description={strings.describeSending(formatUv(amountUv, language))}
        submitLabel={strings.confirmSent}
        successText={strings.paid}
        onSubmit={() => api.request('POST /staff/refunds/:id/paid', { params: { id } })}
      >
        <PayeePhone id={id} />
      </ActionDialog>
    );
  }
  return <StatusBadge tone={STATUS_TONES[status]} label={strings.statuses[status]} />;
}
