import type { MoneyResolution, ReviewKind } from '@fuel-card/domain/books';
import type { ReviewItem } from '@fuel-card/server/features/books/contract';
import type { ReactElement, ReactNode } from 'react';
import { RadioButtonGroupInput } from 'react-admin';
import { useWatch } from 'react-hook-form';
import { api } from '../../../platform/api.ts';
import { useSession } from '../../../platform/session.ts';
import { useStrings } from '../../../platform/strings.ts';
import { ActionDialog } from '../../../ui/action-dialog.tsx';
import { ApprovalDialog } from '../../../ui/approval/approval-dialog.tsx';
import { CellNote } from '../../../ui/fields.tsx';
import { ReasonInput } from '../../../ui/reason-input.tsx';
import { StatusBadge } from '../../../ui/status-badge.tsx';
import { CardInput } from '../card-input.tsx';
import { AwaitingApprovalBadge, RowActions } from '../table-cells.tsx';
import { reviewStrings } from './strings.ts';

type ChoiceName = keyof typeof reviewStrings.en.choices;

const CHOICES: Record<ReviewKind, Partial<Record<MoneyResolution, ChoiceName>>> = {
  paid_not_credited: { card: 'creditCard', network: 'keepMoney' },
  credited_not_paid: { card: 'debitCard', network: 'takeLoss' },
  amount_mismatch: { card: 'correctCard', network: 'takeDifference' },
  duplicate_payment: { card: 'creditCard', network: 'keepMoney' },
  unknown_reference: { card: 'creditCard', network: 'keepMoney' },
  failure_after_success: { card: 'debitCard', network: 'takeLoss' },
  payer_erased: { network: 'keepMoney' },
  late_charge: { card: 'debitCard', network: 'takeLoss' },
};

interface SettlementValues {
  resolution: MoneyResolution;
  cardId?: string;
}

function PayerCardInput(): ReactNode {
  const resolution = useWatch<SettlementValues>({ name: 'resolution' });
  return resolution === 'card' && <CardInput />;
}

function SettleDialog({ item }: { item: ReviewItem }): ReactElement {
  const strings = useStrings(reviewStrings);
  const choices = CHOICES[item.kind];
  return (
    <ApprovalDialog<SettlementValues>
      label={strings.settle}
      size="small"
      title={strings.kinds[item.kind]}
      description={strings.explanations[item.kind]}
      defaultValues={{ resolution: choices.card ? 'card' : 'network' }}
      onRequest={(justification, { resolution, cardId }) =>
        api.request('POST /staff/approvals/review', {
          body: { ...justification, details: { reviewItemId: item.id, resolution, cardId } },
        })
      }
    >
      <RadioButtonGroupInput
        source="resolution"
        label={strings.settlement}
        choices={Object.entries(choices).map(([id, name]) => ({ id, name: strings.choices[name] }))}
        row={false}
        sx={{ '& [role=radiogroup]': { rowGap: 1, mb: 1 } }}
        helperText={false}
      />
      {!item.cardId && <PayerCardInput />}
    </ApprovalDialog>
  );
}

/** How an item was settled, or the buttons that settle it. */
export function ReviewActions({ item }: { item: ReviewItem }): ReactElement {
  const strings = useStrings(reviewStrings);
  const canDismiss = useSession().member.role !== 'support';
  const { id, resolution, reason, isAwaitingApproval } = item;
  if (resolution) {
    return (
      <>
        <StatusBadge
          tone={resolution === 'dismissed' ? 'neutral' : 'success'}
          label={strings.resolutions[resolution]}
        />
        <CellNote>{reason}</CellNote>
      </>
    );
  }
  if (isAwaitingApproval) return <AwaitingApprovalBadge />;
  return (
    <RowActions>
      <SettleDialog item={item} />
      {canDismiss && (
        <ActionDialog<{ reason: string }>
          label={strings.dismiss}
          variant="text"
          size="small"
          title={strings.dismissTitle}
          description={strings.dismissDescription}
          successText={strings.dismissed}
          onSubmit={(body) =>
            api.request('POST /staff/review-items/:id/dismiss', { params: { id }, body })
          }
        >
          <ReasonInput />
        </ActionDialog>
      )}
    </RowActions>
  );
}
