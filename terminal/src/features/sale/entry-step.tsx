import type { FuelType } from '@fuel-card/domain/fuel';
import type { FuelQuantity } from '@fuel-card/domain/payment-request';
import { Fuel } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { ErrorBanner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { Page } from '../../ui/page.tsx';
import { parseQuantity, type QuantityEntry } from '../../ui/quantity-entry.ts';
import { QuantityFields } from '../../ui/quantity-fields.tsx';
import { AmountChips } from './amount-chips.tsx';
import { FuelChoice, useSelectedFuel } from './fuel-choice.tsx';
import { useStrings } from './strings.ts';

export interface SaleDraft {
  fuelType?: FuelType;
  entry: QuantityEntry;
}

interface EntryStepProps {
  draft: SaleDraft;
  isBusy: boolean;
  error: Error | null;
  onChange: (draft: SaleDraft) => void;
  /** A fill has no `quantity`. */
  onSubmit: (fuelType: FuelType, quantity?: FuelQuantity) => void;
  onBack: () => void;
}

export function EntryStep({
  draft,
  isBusy,
  error,
  onChange,
  onSubmit,
  onBack,
}: EntryStepProps): ReactElement {
  const t = useStrings();
  const [submittedKind, setSubmittedKind] = useState<'fixed' | 'fill'>();
  const fuel = useSelectedFuel(draft.fuelType);

  function requestPayment(): void {
    setSubmittedKind('fixed');
    if (!fuel) return;
    const quantity = parseQuantity(draft.entry, fuel.priceUv);
    if (quantity.isValid) onSubmit(fuel.fuelType, quantity.value);
  }

  function requestFill(): void {
    setSubmittedKind('fill');
    if (fuel) onSubmit(fuel.fuelType);
  }

  return (
    <Page
      title={t('newSale')}
      onBack={isBusy ? undefined : onBack}
      onSubmit={requestPayment}
      footer={
        <>
          <ErrorBanner error={error} />
          <Button
            type="submit"
            variant="accent"
            disabled={isBusy}
            isBusy={isBusy && submittedKind === 'fixed'}
          >
            {t('requestPayment')}
          </Button>
        </>
      }
    >
      <FuelChoice
        value={fuel?.fuelType}
        isSubmitted={submittedKind !== undefined}
        onChange={(fuelType) => onChange({ ...draft, fuelType })}
      />
      <QuantityFields
        entry={draft.entry}
        onChange={(entry) => onChange({ ...draft, entry })}
        priceUv={fuel?.priceUv}
        isSubmitted={submittedKind === 'fixed'}
      />
      <AmountChips
        onSelect={(amountUv) =>
          onChange({ ...draft, entry: { field: 'amount', text: String(amountUv) } })
        }
      />
      <Button
        variant="secondary"
        icon={Fuel}
        disabled={isBusy}
        isBusy={isBusy && submittedKind === 'fill'}
        onClick={requestFill}
      >
        {t('fillTank')}
      </Button>
    </Page>
  );
}
