import { ACCOUNT_TYPES, MAX_NAME_LENGTH, type AccountType } from '@fuel-card/domain/profile';
import { isRefusal } from '@fuel-card/domain/refusal';
import { revalidateLogic, useForm } from '@tanstack/react-form';
import { useMutation } from '@tanstack/react-query';
import { getCalendars } from 'expo-localization';
import type { ReactElement } from 'react';
import { useLanguage } from '../../platform/i18n.ts';
import { useServices } from '../../platform/services.tsx';
import type { SignIn } from '../../platform/session.ts';
import { Banner } from '../../ui/banner.tsx';
import { bindField } from '../../ui/bind-field.ts';
import { Button } from '../../ui/button.tsx';
import { Column } from '../../ui/layout.tsx';
import { Screen } from '../../ui/screen.tsx';
import { SegmentedControl } from '../../ui/segmented-control.tsx';
import { useCommonStrings, useInputProblemStrings } from '../../ui/strings.ts';
import { FieldLabel, TextField } from '../../ui/text-field.tsx';
import { ConnectionGate } from '../../wallet/connection-gate.tsx';
import { useErrorMessages } from '../../wallet/error-messages.ts';
import { useNetwork } from '../../wallet/network-query.ts';
import { useStrings } from './strings.ts';

type NameField = 'fullName' | 'companyName' | 'city';

type ProfileValues = Record<NameField, string> & { accountType: AccountType };

const DEFAULT_VALUES: ProfileValues = {
  accountType: 'individual',
  fullName: '',
  companyName: '',
  city: '',
};

export function ProfileScreen({ signIn }: { signIn: SignIn }): ReactElement {
  const t = useStrings();
  const tCommon = useCommonStrings();
  const tProblem = useInputProblemStrings();
  const { describeError } = useErrorMessages();
  const language = useLanguage();
  const { session } = useServices();
  const network = useNetwork().data;

  const saving = useMutation({
    mutationFn(values: ProfileValues) {
      const companyName = values.accountType === 'pro' ? values.companyName : undefined;
      const timeZone = getCalendars()[0].timeZone ?? network?.timeZone ?? 'UTC';
      return signIn.api.request('POST /profile', {
        body: { ...values, companyName, language, timeZone },
      });
    },
    onSuccess: () => session.setSignInStep(signIn.token, 'create_pin'),
    onError(error) {
      // Another device finished the sign-up first.
      if (isRefusal(error, 'conflict')) session.setSignInStep(signIn.token, 'pin');
    },
  });

  const form = useForm({
    defaultValues: DEFAULT_VALUES,
    validationLogic: revalidateLogic(),
    onSubmit: ({ value }) => saving.mutate(value),
  });

  function renderNameField(name: NameField): ReactElement {
    return (
      <form.Field
        name={name}
        validators={{ onDynamic: ({ value }) => (value.trim() ? undefined : tProblem('empty')) }}
      >
        {(field) => (
          <TextField
            label={t(name)}
            autoCapitalize="words"
            autoCorrect={false}
            autoComplete={name === 'fullName' ? 'name' : 'off'}
            maxLength={MAX_NAME_LENGTH}
            {...bindField(field)}
          />
        )}
      </form.Field>
    );
  }

  const footer = (
    <ConnectionGate>
      {saving.error && <Banner tone="danger" message={describeError(saving.error)} />}
      <Button
        label={tCommon('continue')}
        isBusy={saving.isPending}
        onPress={() => void form.handleSubmit()}
      />
    </ConnectionGate>
  );
  return (
    <Screen title={t('profileTitle')} onBack={null} footer={footer}>
      {renderNameField('fullName')}
      {renderNameField('city')}
      <form.Field name="accountType">
        {(field) => (
          <>
            <Column gap="xs">
              <FieldLabel label={t('accountType')} />
              <SegmentedControl
                label={t('accountType')}
                options={ACCOUNT_TYPES.map((value) => ({ value, label: t(value) }))}
                value={field.state.value}
                onChange={field.handleChange}
              />
            </Column>
            {field.state.value === 'pro' && renderNameField('companyName')}
          </>
        )}
      </form.Field>
    </Screen>
  );
}
