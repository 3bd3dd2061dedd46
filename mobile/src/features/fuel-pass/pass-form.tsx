import { MIN_PASS_UV, parseRecipientPhone, PASS_LIFETIME_DAYS } from '@fuel-card/domain/pass';
import type { CountryCode } from '@fuel-card/domain/phone';
import { parseAmount } from '@fuel-card/domain/typed-numbers';
import { revalidateLogic, useForm, useSelector } from '@tanstack/react-form';
import { useState, type ReactElement } from 'react';
import { useFormatters } from '../../platform/use-formatters.ts';
import { AmountChips } from '../../ui/amount-chips.tsx';
import { Banner } from '../../ui/banner.tsx';
import { bindField } from '../../ui/bind-field.ts';
import { Button } from '../../ui/button.tsx';
import { Column } from '../../ui/layout.tsx';
import { AmountField, PhoneField } from '../../ui/number-fields.tsx';
import { Screen } from '../../ui/screen.tsx';
import { SegmentedControl } from '../../ui/segmented-control.tsx';
import { useCommonStrings, useInputProblemStrings } from '../../ui/strings.ts';
import { Text } from '../../ui/text.tsx';
import { ConnectionGate } from '../../wallet/connection-gate.tsx';
import { useHome } from '../../wallet/home-query.ts';
import { PassConfirmation, type PassDraft } from './pass-confirmation.tsx';
import { useStrings } from './strings.ts';

const COMMON_AMOUNTS_UV = [1000, 2000, 5000, 10_000];

interface PassValues {
  bearer: 'holder' | 'recipient';
  phone: string;
  amount: string;
}

const EMPTY_VALUES: PassValues = { bearer: 'holder', phone: '', amount: '' };

interface PassFormProps {
  country: CountryCode;
  maxAmountUv: number;
}

export function PassForm({ country, maxAmountUv }: PassFormProps): ReactElement {
  const t = useStrings();
  const tCommon = useCommonStrings();
  const tProblem = useInputProblemStrings();
  const { formatNumber, formatUv } = useFormatters();
  const home = useHome().data;
  const [draft, setDraft] = useState<PassDraft>();

  function findPhoneError({ bearer, phone }: PassValues): string | undefined {
    const result = parseRecipientPhone(phone, country);
    return bearer === 'holder' || result.isValid ? undefined : tProblem(result.problem);
  }

  function findAmountError({ amount }: PassValues): string | undefined {
    const result = parseAmount(amount);
    if (!result.isValid) return tProblem(result.problem);
    if (result.value >= MIN_PASS_UV && result.value <= maxAmountUv) return undefined;
    return t('amountRange', { minimum: formatNumber(MIN_PASS_UV), maximum: formatUv(maxAmountUv) });
  }

  const form = useForm({
    defaultValues: EMPTY_VALUES,
    validationLogic: revalidateLogic(),
    validators: {
      onDynamic: ({ value }) => ({
        fields: { phone: findPhoneError(value), amount: findAmountError(value) },
      }),
    },
    onSubmit({ value }) {
      const amount = parseAmount(value.amount);
      const phone = parseRecipientPhone(value.phone, country);
      if (!amount.isValid) return;
      if (value.bearer === 'holder') setDraft({ amountUv: amount.value });
      else if (phone.isValid) setDraft({ amountUv: amount.value, phone: phone.value });
    },
  });
  const bearer = useSelector(form.store, ({ values }) => values.bearer);

  const footer = (
    <ConnectionGate>
      <Button label={tCommon('continue')} onPress={() => void form.handleSubmit()} />
    </ConnectionGate>
  );
  return (
    <>
      <Screen title={t('newPass')} footer={footer}>
        <SegmentedControl
          label={t('bearer')}
          options={[
            { value: 'holder', label: t('forMe') },
            { value: 'recipient', label: t('forSomeoneElse') },
          ]}
          value={bearer}
          onChange={(value) => form.setFieldValue('bearer', value)}
        />
        <form.Field name="phone">
          {(field) =>
            bearer === 'recipient' && (
              <PhoneField
                label={t('phone')}
                hint={t('phoneHint')}
                country={country}
                autoComplete="off"
                {...bindField(field)}
              />
            )
          }
        </form.Field>
        <Column gap="sm">
          <form.Field name="amount">
            {(field) => (
              <AmountField
                label={t('amount')}
                hint={home && t('available', { amount: formatUv(home.availableUv) })}
                {...bindField(field)}
              />
            )}
          </form.Field>
          <AmountChips
            amountsUv={COMMON_AMOUNTS_UV.filter((amountUv) => amountUv <= maxAmountUv)}
            onSelect={(amountText) => form.setFieldValue('amount', amountText)}
          />
        </Column>
        <Text color="textMuted">{t('rules', { days: PASS_LIFETIME_DAYS })}</Text>
        <Banner tone="warning" message={t('bearerWarning')} />
      </Screen>
      {draft && <PassConfirmation draft={draft} onClose={() => setDraft(undefined)} />}
    </>
  );
}
