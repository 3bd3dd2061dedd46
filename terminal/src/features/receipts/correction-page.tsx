import { MAX_CORRECTION_REASON_LENGTH } from '@fuel-card/domain/payment-request';
import type {
  Attendant,
  CorrectionInput,
  Sale,
} from '@fuel-card/server/features/forecourt/contract';
import { useQuery } from '@tanstack/react-query';
import { useId, useState, type ReactElement } from 'react';
import { useNavigate } from 'react-router';
import { attendantsQuery } from '../../platform/terminal-state.ts';
import { useFormatters } from '../../platform/use-formatters.ts';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { ChoiceGroup } from '../../ui/choice-group.tsx';
import { Page } from '../../ui/page.tsx';
import { EMPTY_QUANTITY_ENTRY, parseQuantity } from '../../ui/quantity-entry.ts';
import { QuantityFields } from '../../ui/quantity-fields.tsx';
import { QueryPlaceholder } from '../../ui/states.tsx';
import { useCommonStrings } from '../../ui/strings.ts';
import { TextField } from '../../ui/text-field.tsx';
import { ApprovalDialog } from './approval-dialog.tsx';
import { useCorrectionStrings } from './strings.ts';
import { useSale } from './use-sale.ts';

const ACTIONS = ['lower', 'void'] as const;
const COMMON_REASONS = ['pumpStopped', 'typingMistake', 'paidOtherwise'] as const;

function CorrectionForm({
  sale,
  supervisors,
}: {
  sale: Sale;
  supervisors: Attendant[];
}): ReactElement {
  const t = useCorrectionStrings();
  const tCommon = useCommonStrings();
  const navigate = useNavigate();
  const { formatUv, formatFuel, formatLitres } = useFormatters();
  const reasonListId = useId();
  const [action, setAction] = useState<(typeof ACTIONS)[number]>('lower');
  const [entry, setEntry] = useState(EMPTY_QUANTITY_ENTRY);
  const [reason, setReason] = useState('');
  const [supervisorId, setSupervisorId] = useState(supervisors[0]?.id);
  const [isSubmitted, setIsSubmitted] = useState(false);
  // A snapshot, so that the supervisor approves the figures that the dialog shows.
  const [correction, setCorrection] = useState<CorrectionInput>();

  const fromAmountUv = sale.netAmountUv;
  const quantity = parseQuantity(entry, sale.unitPriceUv);
  const typedAmountUv = quantity.isValid ? quantity.value.amountUv : undefined;
  const toAmountUv = action === 'void' ? 0 : typedAmountUv;
  const isTooHigh = toAmountUv !== undefined && toAmountUv >= fromAmountUv;
  const hasReason = reason.trim() !== '';
  const supervisor = supervisors.find(({ id }) => id === supervisorId);

  function reviewCorrection(): void {
    setIsSubmitted(true);
    if (toAmountUv === undefined || isTooHigh || !hasReason || !supervisor) return;
    setCorrection({ fromAmountUv, toAmountUv, reason, supervisorId: supervisor.id });
  }

  return (
    <Page
      title={t('title')}
      onBack={() => void navigate(`/receipts/${sale.id}`)}
      onSubmit={reviewCorrection}
      footer={<Button type="submit">{tCommon('continue')}</Button>}
    >
      <Banner tone="info">
        {formatUv(fromAmountUv)} · {formatLitres(sale.netLitres)} · {formatFuel(sale.fuelType)}
      </Banner>
      <ChoiceGroup
        label={t('action')}
        choices={ACTIONS.map((value) => ({ value, label: t(value) }))}
        value={action}
        onChange={setAction}
      />
      {action === 'lower' && (
        <div className="stack">
          <p className="muted">{t('enterPoured')}</p>
          <QuantityFields
            entry={entry}
            onChange={setEntry}
            priceUv={sale.unitPriceUv}
            isSubmitted={isSubmitted}
            error={isTooHigh ? t('notLower', { amount: formatUv(fromAmountUv) }) : undefined}
          />
        </div>
      )}
      <TextField
        label={t('reason')}
        list={reasonListId}
        maxLength={MAX_CORRECTION_REASON_LENGTH}
        value={reason}
        onChangeText={setReason}
        error={isSubmitted && !hasReason ? t('reasonRequired') : undefined}
      />
      <datalist id={reasonListId}>
        {COMMON_REASONS.map((key) => (
          <option key={key} value={t(key)} />
        ))}
      </datalist>
      <ChoiceGroup
        label={tCommon('supervisor')}
        choices={supervisors.map(({ id, name }) => ({ value: id, label: name }))}
        value={supervisorId}
        onChange={setSupervisorId}
        error={supervisors.length === 0 ? t('noSupervisor') : undefined}
      />
      {correction && supervisor && (
        <ApprovalDialog
          saleId={sale.id}
          correction={correction}
          supervisorName={supervisor.name}
          onClose={() => setCorrection(undefined)}
        />
      )}
    </Page>
  );
}

export function CorrectionPage(): ReactElement {
  const sale = useSale();
  const attendants = useQuery(attendantsQuery);
  if (!sale.data) return <QueryPlaceholder query={sale} />;
  if (!attendants.data) return <QueryPlaceholder query={attendants} />;
  const supervisors = attendants.data.filter(({ role }) => role === 'supervisor');
  return <CorrectionForm sale={sale.data} supervisors={supervisors} />;
}
