import { groupDigits } from '@fuel-card/client/group-digits';
import { INPUT_PROBLEM_STRINGS } from '@fuel-card/client/input-problem-strings';
import type { ReactElement } from 'react';
import { defineStrings, useLanguage } from '../platform/i18n.ts';
import { parseQuantity, type QuantityEntry } from './quantity-entry.ts';
import './quantity-fields.css';
import { TextField } from './text-field.tsx';

const MAX_TYPED_LENGTH = 15;

const useStrings = defineStrings('quantity', {
  fr: {
    ...INPUT_PROBLEM_STRINGS.fr,
    amount: 'Montant',
    litres: 'Litres',
    empty: 'Saisissez le montant ou les litres.',
    too_small: 'Cette quantité est trop petite.',
  },
  en: {
    ...INPUT_PROBLEM_STRINGS.en,
    amount: 'Amount',
    litres: 'Litres',
    empty: 'Enter the amount or the litres.',
    too_small: 'This quantity is too small.',
  },
});

interface QuantityFieldsProps {
  entry: QuantityEntry;
  onChange: (entry: QuantityEntry) => void;
  /** Undefined until a fuel is chosen. */
  priceUv: number | undefined;
  /** Whether to show why the entry cannot be read. */
  isSubmitted: boolean;
  /** The caller's own objection to a readable entry. */
  error?: string;
}

/** Amount and litres. Typing in one fills the other. */
export function QuantityFields({
  entry,
  onChange,
  priceUv,
  isSubmitted,
  error,
}: QuantityFieldsProps): ReactElement {
  const t = useStrings();
  const language = useLanguage();
  const result = priceUv === undefined ? undefined : parseQuantity(entry, priceUv);
  const quantity = result?.isValid ? result.value : undefined;
  const message = isSubmitted && result?.isValid === false ? t(result.problem) : error;
  // Litres are not grouped, since an edited `1,200.5` could not be read back.
  const calculatedLitres = quantity?.litres.replace('.', language === 'fr' ? ',' : '.') ?? '';
  const isAmountTyped = entry.field === 'amount';

  return (
    <div className="quantity-fields">
      <TextField
        label={t('amount')}
        variant="figure"
        unit="UV"
        inputMode="numeric"
        placeholder="0"
        maxLength={MAX_TYPED_LENGTH}
        value={groupDigits(isAmountTyped ? entry.text : String(quantity?.amountUv ?? ''))}
        onChangeText={(text) => onChange({ field: 'amount', text })}
        error={isAmountTyped ? message : undefined}
      />
      <TextField
        label={t('litres')}
        variant="figure"
        unit="L"
        inputMode="decimal"
        placeholder="0"
        maxLength={MAX_TYPED_LENGTH}
        value={isAmountTyped ? calculatedLitres : entry.text}
        onChangeText={(text) => onChange({ field: 'litres', text })}
        error={isAmountTyped ? undefined : message}
      />
    </div>
  );
}
