import { findTopUpAmountProblem } from '@fuel-card/domain/fees';
import type { Operator } from '@fuel-card/server/features/top-ups/contract';
import { revalidateLogic, useForm, useSelector } from '@tanstack/react-form';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useFormatters } from '../../platform/use-formatters.ts';
import { useIsKeyboardVisible } from '../../platform/use-is-keyboard-visible.ts';
import { bindField } from '../../ui/bind-field.ts';
import { Button } from '../../ui/button.tsx';
import { Chip, ChipRow } from '../../ui/chips.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { AmountField } from '../../ui/number-fields.tsx';
import { Screen } from '../../ui/screen.tsx';
import { SegmentedControl } from '../../ui/segmented-control.tsx';
import { useCommonStrings, useInputProblemStrings } from '../../ui/strings.ts';
import { ConnectionGate } from '../../wallet/connection-gate.tsx';
import { usePayerHistory } from './payer-history.ts';
import { OperatorList } from './operator-list.tsx';
import { PayerSheet } from './payer-sheet.tsx';
import { QuoteDetails } from './quote-details.tsx';
import { useStrings } from './strings.ts';
import { AMOUNT_BASES, quoteTypedAmount, type AmountBasis } from './typed-quote.ts';

const COMMON_AMOUNTS = [2000, 5000, 10_000, 20_000];

/** On a shorter screen, the keyboard leaves room only for the amount and a compact footer. */
const MIN_FULL_LAYOUT_HEIGHT = 700;

const LIMITS_BY_PROBLEM = {
  below_minimum: 'minAmount',
  above_maximum: 'maxAmount',
  not_a_multiple: 'amountStep',
} as const;

interface TopUpValues {
  basis: AmountBasis;
  amount: string;
  operatorId: string;
}

interface TopUpFormProps {
  operators: Operator[];
  defaultOperator: Operator;
  initialNetText: string | undefined;
}

export function TopUpForm({
  operators,
  defaultOperator,
  initialNetText,
}: TopUpFormProps): ReactElement {
  const t = useStrings();
  const tCommon = useCommonStrings();
  const tProblem = useInputProblemStrings();
  const { formatNumber, formatUv } = useFormatters();
  const { lastOperatorId } = usePayerHistory();
  const { height } = useWindowDimensions();
  const isCompact = useIsKeyboardVisible() && height < MIN_FULL_LAYOUT_HEIGHT;
  // The sheet closes if this operator is withdrawn, instead of switching to another one.
  const [confirmedOperatorId, setConfirmedOperatorId] = useState<string>();

  function getOperator(operatorId: string): Operator {
    return operators.find(({ id }) => id === operatorId) ?? defaultOperator;
  }

  function findAmountError({ amount, basis, operatorId }: TopUpValues): string | undefined {
    const operator = getOperator(operatorId);
    const quote = quoteTypedAmount(amount, basis, operator);
    if (!quote.isValid) return tProblem(quote.problem);
    const problem = findTopUpAmountProblem(quote.value.amount, operator);
    if (!problem) return undefined;
    const limit = formatUv(operator[LIMITS_BY_PROBLEM[problem]]);
    return t(problem, { operator: operator.name, limit });
  }

  const defaultValues: TopUpValues = {
    basis: initialNetText ? 'net' : 'gross',
    amount: initialNetText ?? '',
    operatorId: lastOperatorId ?? defaultOperator.id,
  };
  const form = useForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: ({ value }) => ({ fields: { amount: findAmountError(value) } }) },
    onSubmit: ({ value }) => setConfirmedOperatorId(getOperator(value.operatorId).id),
  });

  const { amount, basis, operatorId } = useSelector(form.store, (state) => state.values);
  const operator = getOperator(operatorId);
  const quote = quoteTypedAmount(amount, basis, operator);

  const quoteDetails = quote.isValid && (
    <QuoteDetails
      quote={quote.value}
      operator={operator}
      typed={{ basis, text: amount }}
      isCompact={isCompact}
    />
  );
  const continueButton = (
    <Button label={tCommon('continue')} onPress={() => void form.handleSubmit()} />
  );
  const footer = isCompact ? (
    <ConnectionGate>
      <Row gap="md">
        <Column flex={1}>{quoteDetails}</Column>
        {continueButton}
      </Row>
    </ConnectionGate>
  ) : (
    <>
      {quoteDetails}
      <ConnectionGate>{continueButton}</ConnectionGate>
    </>
  );
  return (
    <>
      <Screen title={t('title')} footer={footer}>
        <form.Field name="basis">
          {(field) =>
            !isCompact && (
              <SegmentedControl
                label={t('basis')}
                options={AMOUNT_BASES.map((value) => ({ value, label: t(value) }))}
                value={basis}
                onChange={field.handleChange}
              />
            )
          }
        </form.Field>
        <form.Field name="amount">
          {(field) => (
            <Column gap="sm">
              <AmountField label={t(`${basis}Amount`)} {...bindField(field)} />
              <ChipRow>
                {COMMON_AMOUNTS.map((value) => (
                  <Chip
                    key={value}
                    label={formatNumber(value)}
                    onPress={() => field.handleChange(String(value))}
                  />
                ))}
              </ChipRow>
            </Column>
          )}
        </form.Field>
        <form.Field name="operatorId">
          {(field) => (
            <OperatorList
              operators={operators}
              selectedId={operator.id}
              onSelect={field.handleChange}
            />
          )}
        </form.Field>
      </Screen>
      {confirmedOperatorId === operator.id && quote.isValid && (
        <PayerSheet
          operator={operator}
          quote={quote.value}
          onClose={() => setConfirmedOperatorId(undefined)}
        />
      )}
    </>
  );
}
