import type { StaffCredentials } from '@fuel-card/server/features/staff/contract';
import { Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { required, TextInput, useLogin } from 'react-admin';
import { useStrings } from '../platform/strings.ts';
import { RequestForm, SubmitButton } from '../ui/request-form.tsx';
import { PublicLayout } from './public-layout.tsx';
import { shellStrings } from './strings.ts';
import { TotpCodeInput } from './totp-code-input.tsx';

export function SignInPage(): ReactElement {
  const strings = useStrings(shellStrings);
  const login = useLogin();
  return (
    <PublicLayout title={strings.signInTitle}>
      <RequestForm<StaffCredentials> onSubmit={(credentials) => login(credentials)}>
        <TextInput
          source="email"
          type="email"
          label={strings.email}
          validate={required()}
          autoComplete="username"
          autoFocus
        />
        <TextInput
          source="password"
          type="password"
          label={strings.password}
          validate={required()}
          autoComplete="current-password"
        />
        <TotpCodeInput />
        <SubmitButton size="large" fullWidth sx={{ my: 2 }}>
          {strings.signIn}
        </SubmitButton>
      </RequestForm>
      <Typography variant="body2" color="textSecondary">
        {strings.lostAccess}
      </Typography>
    </PublicLayout>
  );
}
