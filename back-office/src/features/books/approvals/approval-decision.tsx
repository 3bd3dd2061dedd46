import type { Approval } from '@fuel-card/server/features/books/contract';
import { Card, Typography } from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { api } from '../../../platform/api.ts';
import { useSession } from '../../../platform/session.ts';
import { useStrings } from '../../../platform/strings.ts';
import { ActionDialog } from '../../../ui/action-dialog.tsx';
import { approvalRequestStrings } from '../../../ui/approval/strings.ts';
import { Amount, CellNote, Instant } from '../../../ui/fields.tsx';
import { ReasonInput } from '../../../ui/reason-input.tsx';
import { StatusBadge } from '../../../ui/status-badge.tsx';
import { AwaitingApprovalBadge, HolderName, RowActions } from '../table-cells.tsx';
import { ApprovalSubject } from './approval-subject.tsx';
import { approvalStrings } from './strings.ts';

/** The server logs this reading, so only the open dialog makes it. */
function HolderIdentity({ approval }: { approval: Approval }): ReactElement {
  const { id, cardId } = approval;
  const { data: holder } = useQuery({
    queryKey: ['approval-holder', id],
    queryFn: () => api.request('GET /staff/approvals/:id/holder', { params: { id } }),
    enabled: cardId !== null,
    staleTime: 'static',
  });
  if (!holder?.phoneEnding) return <HolderName {...approval} />;
  return <div>{`${holder.fullName} · …${holder.phoneEnding}`}</div>;
}

function ApproveDialog({ approval }: { approval: Approval }): ReactElement {
  const strings = useStrings(approvalStrings);
  const { kinds } = useStrings(approvalRequestStrings);
  const { id, kind, amountUv, reason, reference, requestedByName } = approval;
  return (
    <ActionDialog
      label={strings.approve}
      variant="contained"
      size="small"
      title={kinds[kind]}
      description={strings.approveWarning}
      successText={strings.approved}
      onSubmit={() => api.request(`POST /staff/approvals/${kind}/:id/approve`, { params: { id } })}
    >
      <Card sx={{ p: 2, mb: 2, overflowWrap: 'anywhere' }}>
        <Typography component="p" variant="h1" gutterBottom>
          <Amount amountUv={amountUv} />
        </Typography>
        <HolderIdentity approval={approval} />
        <ApprovalSubject approval={approval} />
        <Typography sx={{ mt: 1.5 }}>{reason}</Typography>
        <CellNote>
          {reference} · {requestedByName}
        </CellNote>
      </Card>
    </ActionDialog>
  );
}

/** The decision on a request, or the buttons that make it. */
export function ApprovalDecision({ approval }: { approval: Approval }): ReactElement {
  const strings = useStrings(approvalStrings);
  const isOwnRequest = useSession().member.id === approval.requestedBy;
  const { id, status, decidedByName, decidedAt, rejectionReason } = approval;
  if (status !== 'pending') {
    return (
      <>
        <StatusBadge
          tone={status === 'approved' ? 'success' : 'neutral'}
          label={strings.statuses[status]}
        />
        <CellNote>
          {decidedByName} · <Instant instant={decidedAt} isDateOnly />
        </CellNote>
        <CellNote>{rejectionReason}</CellNote>
      </>
    );
  }
  return (
    <RowActions>
      {isOwnRequest ? <AwaitingApprovalBadge /> : <ApproveDialog approval={approval} />}
      <ActionDialog<{ reason: string }>
        label={isOwnRequest ? strings.withdraw : strings.reject}
        variant="text"
        size="small"
        description={strings.rejectDescription}
        successText={isOwnRequest ? strings.withdrawn : strings.rejected}
        onSubmit={(body) =>
          api.request('POST /staff/approval-rejections/:id', { params: { id }, body })
        }
      >
        <ReasonInput />
      </ActionDialog>
    </RowActions>
  );
}
