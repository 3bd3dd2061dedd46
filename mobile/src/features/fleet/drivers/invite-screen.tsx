import { MAX_DRIVER_NAME_LENGTH } from '@fuel-card/domain/driver-rules';
import { parsePhone, type PhoneRegion } from '@fuel-card/domain/phone';
import { parseAmount } from '@fuel-card/domain/typed-numbers';
import type { InvitationInput } from '@fuel-card/server/features/fleet/contract';
import { revalidateLogic, useForm } from '@tanstack/react-form';
import { useState, type ReactElement } from 'react';
import { bindField } from '../../../ui/bind-field.ts';
import { Button } from '../../../ui/button.tsx';
import { AmountField, PhoneField } from '../../../ui/number-fields.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { useInputProblemStrings } from '../../../ui/strings.ts';
import { TextField } from '../../../ui/text-field.tsx';
import { Text } from '../../../ui/text.tsx';
import { ConnectionGate } from '../../../wallet/connection-gate.tsx';
import { useNetwork } from '../../../wallet/network-query.ts';
import { QueryStateScreen } from '../../../ui/query-state-screen.tsx';
import { parseLimitUv } from '../rules/rule-values.ts';
import { useRuleStrings } from '../rules/strings.ts';
import { useFindLimitError } from '../rules/use-limit-error.ts';
import { InvitationSheet } from './invitation-sheet.tsx';
import { useDriverStrings } from './strings.ts';

/** Prefilled, so that a card with no limit is the owner's choice and never an oversight. */
const SUGGESTED_DAILY_LIMIT_UV = 20_000;

function InviteForm({ region }: { region: PhoneRegion }): ReactElement {
  const t = useDriverStrings();
  const tRules = useRuleStrings();
  const tProblem = useInputProblemStrings();
  const findLimitError = useFindLimitError();
  const [invitation, setInvitation] = useState<InvitationInput>();

  const form = useForm({
    defaultValues: { name: '', phone: '', dailyLimit: String(SUGGESTED_DAILY_LIMIT_UV) },
    validationLogic: revalidateLogic(),
    validators: {
      onDynamic({ value }) {
        const phone = parsePhone(value.phone, region);
        return {
          fields: {
            name: value.name.trim() === '' ? tProblem('empty') : undefined,
            phone: phone.isValid ? undefined : tProblem(phone.problem),
            dailyLimit: findLimitError(parseAmount(value.dailyLimit)),
          },
        };
      },
    },
    onSubmit({ value }) {
      const phone = parsePhone(value.phone, region);
      const rules = { limitsUv: { day: parseLimitUv(value.dailyLimit) } };
      if (phone.isValid) setInvitation({ name: value.name.trim(), phone: phone.value, rules });
    },
  });

  const footer = (
    <ConnectionGate>
      <Button label={t('send')} onPress={() => void form.handleSubmit()} />
    </ConnectionGate>
  );
  return (
    <>
      <Screen title={t('invite')} footer={footer}>
        <Text color="textMuted">{t('inviteAdvice')}</Text>
        <form.Field name="name">
          {(field) => (
            <TextField
              label={t('name')}
              variant="heading"
              autoCapitalize="words"
              autoCorrect={false}
              maxLength={MAX_DRIVER_NAME_LENGTH}
              {...bindField(field)}
            />
          )}
        </form.Field>
        <form.Field name="phone">
          {(field) => (
            <PhoneField
              label={t('phone')}
              country={region.country}
              autoComplete="off"
              {...bindField(field)}
            />
          )}
        </form.Field>
        <form.Field name="dailyLimit">
          {(field) => (
            <AmountField
              label={tRules('day')}
              hint={t('limitHint')}
              variant="heading"
              placeholder={tRules('noLimit')}
              {...bindField(field)}
            />
          )}
        </form.Field>
      </Screen>
      {invitation && (
        <InvitationSheet invitation={invitation} onClose={() => setInvitation(undefined)} />
      )}
    </>
  );
}

export function InviteScreen(): ReactElement {
  const t = useDriverStrings();
  const query = useNetwork();
  if (!query.data) return <QueryStateScreen title={t('invite')} query={query} />;
  return <InviteForm region={query.data} />;
}
