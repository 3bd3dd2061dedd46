import { formatPhone, parsePhone, type PhoneRegion } from '@fuel-card/domain/phone';
import { MAX_NOTE_LENGTH, MIN_TRANSFER_UV } from '@fuel-card/domain/transfer';
import { parseAmount } from '@fuel-card/domain/typed-numbers';
import { revalidateLogic, useForm, useSelector } from '@tanstack/react-form';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useState, type ReactElement } from 'react';
import { useFormatters } from '../../platform/use-formatters.ts';
import { AmountChips } from '../../ui/amount-chips.tsx';
import { bindField } from '../../ui/bind-field.ts';
import { Button } from '../../ui/button.tsx';
import { Column } from '../../ui/layout.tsx';
import { AmountField, PhoneField } from '../../ui/number-fields.tsx';
import { Screen } from '../../ui/screen.tsx';
import { StatusLabel } from '../../ui/status-label.tsx';
import { useCommonStrings, useInputProblemStrings } from '../../ui/strings.ts';
import { TextField } from '../../ui/text-field.tsx';
import { ConnectionGate } from '../../wallet/connection-gate.tsx';
import { useHome } from '../../wallet/home-query.ts';
import { RecentRecipients } from './recent-recipients.tsx';
import { useStrings } from './strings.ts';
import { TransferConfirmation, type Transfer } from './transfer-confirmation.tsx';
import { useRecipient } from './use-recipient.ts';

const COMMON_AMOUNTS_UV = [500, 1000, 2000, 5000];
const EMPTY_VALUES = { phone: '', amount: '', note: '' };

export function TransferForm({ region }: { region: PhoneRegion }): ReactElement {
  const t = useStrings();
  const tCommon = useCommonStrings();
  const tProblem = useInputProblemStrings();
  const { formatUv } = useFormatters();
  const home = useHome().data;
  const [transfer, setTransfer] = useState<Transfer>();

  function findPhoneError(text: string): string | undefined {
    const phone = parsePhone(text, region);
    return phone.isValid ? undefined : tProblem(phone.problem);
  }

  function findAmountError(text: string): string | undefined {
    const amount = parseAmount(text);
    if (!amount.isValid) return tProblem(amount.problem);
    if (amount.value >= MIN_TRANSFER_UV) return undefined;
    return t('belowMinimum', { minimum: formatUv(MIN_TRANSFER_UV) });
  }

  async function reviewTransfer(values: typeof EMPTY_VALUES): Promise<void> {
    const amount = parseAmount(values.amount);
    const recipient = await lookup.resolveRecipient();
    if (!amount.isValid || !recipient) return;
    setTransfer({ ...recipient, amountUv: amount.value, note: values.note.trim() || undefined });
  }

  const form = useForm({
    defaultValues: EMPTY_VALUES,
    validationLogic: revalidateLogic(),
    validators: {
      onDynamic: ({ value }) => ({
        fields: { phone: findPhoneError(value.phone), amount: findAmountError(value.amount) },
      }),
    },
    onSubmit: ({ value }) => reviewTransfer(value),
  });
  const isSubmitting = useSelector(form.store, (state) => state.isSubmitting);
  const phoneText = useSelector(form.store, (state) => state.values.phone);
  const typedPhone = parsePhone(phoneText, region);
  const lookup = useRecipient(typedPhone.isValid ? typedPhone.value : undefined);
  const lookupHint = t(lookup.isLoading ? 'lookingUp' : 'phoneHint');

  const footer = (
    <ConnectionGate>
      <Button
        label={tCommon('continue')}
        isBusy={isSubmitting}
        onPress={() => void form.handleSubmit()}
      />
    </ConnectionGate>
  );
  return (
    <>
      <Screen title={t('title')} footer={footer}>
        <form.Field name="phone">
          {(field) => (
            <Column gap="xs" aria-live="polite">
              <PhoneField
                label={t('phone')}
                country={region.country}
                // The system would suggest the holder's own number.
                autoComplete="off"
                {...bindField(field)}
                hint={lookup.recipient ? undefined : lookupHint}
                error={bindField(field).error ?? lookup.errorMessage}
              />
              {lookup.recipient && (
                <StatusLabel
                  icon={UserCheck}
                  tone="success"
                  label={t('holder', { name: lookup.recipient.maskedName })}
                />
              )}
            </Column>
          )}
        </form.Field>
        {!typedPhone.isValid && (
          <RecentRecipients
            onSelect={(phone) => form.setFieldValue('phone', formatPhone(phone, region.country))}
          />
        )}
        <form.Field name="amount">
          {(field) => (
            <Column gap="sm">
              <AmountField
                label={t('amount')}
                hint={home && t('available', { amount: formatUv(home.availableUv) })}
                {...bindField(field)}
              />
              <AmountChips amountsUv={COMMON_AMOUNTS_UV} onSelect={field.handleChange} />
            </Column>
          )}
        </form.Field>
        <form.Field name="note">
          {(field) => (
            <TextField
              label={t('note')}
              hint={t('noteHint')}
              maxLength={MAX_NOTE_LENGTH}
              {...bindField(field)}
            />
          )}
        </form.Field>
      </Screen>
      {transfer && (
        <TransferConfirmation transfer={transfer} onClose={() => setTransfer(undefined)} />
      )}
    </>
  );
}
