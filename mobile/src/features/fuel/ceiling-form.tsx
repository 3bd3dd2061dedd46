import { formatCountdown } from '@fuel-card/client/dates';
import type { PaymentRequest } from '@fuel-card/domain/payment-request';
import { calculateCeilingLitres } from '@fuel-card/domain/pour';
import { parseAmount } from '@fuel-card/domain/typed-numbers';
import { revalidateLogic, useForm, useSelector } from '@tanstack/react-form';
import type { ReactElement } from 'react';
import { useCountdown } from '../../platform/use-countdown.ts';
import { useFormatters } from '../../platform/use-formatters.ts';
import { bindField } from '../../ui/bind-field.ts';
import { Button } from '../../ui/button.tsx';
import { Chip, ChipRow } from '../../ui/chips.tsx';
import { DashedRule, DetailRows, type Detail } from '../../ui/detail-rows.tsx';
import { Column } from '../../ui/layout.tsx';
import { AmountField } from '../../ui/number-fields.tsx';
import { Screen } from '../../ui/screen.tsx';
import { useCommonStrings, useInputProblemStrings } from '../../ui/strings.ts';
import { Text } from '../../ui/text.tsx';
import { useCompanyPayment } from '../../wallet/company-payment.ts';
import { ConnectionGate } from '../../wallet/connection-gate.tsx';
import { useFillStrings } from './fill-strings.ts';
import { useStrings } from './strings.ts';

// None of them comes from the balance, because the attendant sees the ceiling.
const COMMON_CEILINGS_UV = [5000, 10_000, 20_000, 40_000];

/** A driver's maximum comes first, since it is the ceiling that best fills the tank. */
function listSuggestedCeilings(maxCeilingUv: number | undefined): number[] {
  if (!maxCeilingUv) return COMMON_CEILINGS_UV;
  return [
    maxCeilingUv,
    ...COMMON_CEILINGS_UV.filter((ceilingUv) => ceilingUv < maxCeilingUv).reverse(),
  ];
}

interface CeilingFormProps {
  request: PaymentRequest;
  listDetails: (ceilingUv: number | undefined) => Detail[];
  onSubmit: (ceilingUv: number) => void;
  onDecline: () => void;
}

export function CeilingForm({
  request,
  listDetails,
  onSubmit,
  onDecline,
}: CeilingFormProps): ReactElement {
  const t = useFillStrings();
  const tFuel = useStrings();
  const tCommon = useCommonStrings();
  const tProblem = useInputProblemStrings();
  const { formatNumber, formatUv } = useFormatters();
  const maxCeilingUv = useCompanyPayment()?.findMaxCeilingUv(request.unitPriceUv);
  const hint =
    maxCeilingUv === undefined ? undefined : t('maxCeiling', { amount: formatUv(maxCeilingUv) });
  const secondsLeft = useCountdown(request.expiresInSeconds);

  function findCeilingError(text: string): string | undefined {
    const amount = parseAmount(text);
    if (!amount.isValid) return tProblem(amount.problem);
    const buysNoFuel = calculateCeilingLitres(amount.value, request.unitPriceUv) === '0';
    return buysNoFuel ? t('ceilingTooSmall') : undefined;
  }

  const form = useForm({
    defaultValues: { ceiling: '' },
    validationLogic: revalidateLogic(),
    onSubmit({ value }) {
      const amount = parseAmount(value.ceiling);
      if (amount.isValid) onSubmit(amount.value);
    },
  });
  const ceiling = parseAmount(useSelector(form.store, ({ values }) => values.ceiling));

  const footer = (
    <>
      <ConnectionGate>
        <Button label={tCommon('continue')} onPress={() => void form.handleSubmit()} />
      </ConnectionGate>
      <Button variant="text" label={tFuel('decline')} onPress={onDecline} />
    </>
  );
  return (
    <Screen title={t('title')} onBack={onDecline} footer={footer}>
      <form.Field name="ceiling" validators={{ onDynamic: ({ value }) => findCeilingError(value) }}>
        {(field) => (
          <Column gap="sm">
            <AmountField label={t('ceiling')} hint={hint} {...bindField(field)} />
            <ChipRow>
              {listSuggestedCeilings(maxCeilingUv).map((ceilingUv) => (
                <Chip
                  key={ceilingUv}
                  label={formatNumber(ceilingUv)}
                  onPress={() => field.handleChange(String(ceilingUv))}
                />
              ))}
            </ChipRow>
            <Text color="textMuted">{t('ceilingAdvice')}</Text>
          </Column>
        )}
      </form.Field>
      <DashedRule />
      <DetailRows
        details={[
          { label: t('answerWithin'), value: formatCountdown(secondsLeft) },
          ...listDetails(ceiling.isValid ? ceiling.value : undefined),
        ]}
      />
    </Screen>
  );
}
