import { QR_COLORS } from '@fuel-card/client/design-tokens';
import { MIN_PASSWORD_LENGTH } from '@fuel-card/domain/staff';
import type { Enrolment } from '@fuel-card/server/features/staff/contract';
import { Stack, Typography } from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import { QRCodeSVG } from 'qrcode.react';
import type { ReactElement } from 'react';
import { minLength, required, TextInput } from 'react-admin';
import { useParams } from 'react-router-dom';
import { api, saveToken } from '../platform/api.ts';
import { useStrings } from '../platform/strings.ts';
import { QueryState } from '../ui/query-state.tsx';
import { RequestForm, SubmitButton } from '../ui/request-form.tsx';
import { PublicLayout } from './public-layout.tsx';
import { shellStrings } from './strings.ts';
import { TotpCodeInput } from './totp-code-input.tsx';

const QR_QUIET_ZONE_MODULES = 4;

interface EnrolmentValues {
  email: string;
  password: string;
  code: string;
}

function AuthenticatorSetup({ totpUri, totpSecret }: Enrolment): ReactElement {
  const strings = useStrings(shellStrings);
  return (
    <Stack spacing={1} sx={{ alignItems: 'center', mb: 2 }}>
      <Typography color="textSecondary">{strings.scanStep}</Typography>
      <QRCodeSVG
        value={totpUri}
        title={strings.qrCode}
        size={200}
        marginSize={QR_QUIET_ZONE_MODULES}
        fgColor={QR_COLORS.foreground}
        bgColor={QR_COLORS.background}
      />
      <Typography component="code" variant="body2" sx={{ fontWeight: 600, textAlign: 'center' }}>
        {totpSecret.replace(/.{4}(?=.)/g, '$& ')}
      </Typography>
    </Stack>
  );
}

export function EnrolmentPage(): ReactElement {
  const strings = useStrings(shellStrings);
  const { enrolmentToken = '' } = useParams();
  const query = useQuery({
    queryKey: ['enrolment', enrolmentToken],
    queryFn: () => api.request('POST /staff/enrolment/start', { body: { enrolmentToken } }),
    // A refetch would replace the secret that has just been scanned.
    staleTime: 'static',
  });

  async function completeEnrolment({ password, code }: EnrolmentValues): Promise<void> {
    const body = { enrolmentToken, password, code };
    saveToken((await api.request('POST /staff/enrolment/complete', { body })).token);
    // A page load drops whatever another member's session has left in memory.
    location.replace(location.pathname);
  }

  function validateRepetition(value: string, { password }: EnrolmentValues): string | undefined {
    return value === password ? undefined : strings.passwordsDiffer;
  }

  return (
    <PublicLayout title={strings.enrolmentTitle}>
      <QueryState query={query}>
        {(enrolment) => (
          <RequestForm defaultValues={{ email: enrolment.email }} onSubmit={completeEnrolment}>
            <AuthenticatorSetup {...enrolment} />
            <TextInput
              source="email"
              label={strings.email}
              autoComplete="username"
              slotProps={{ htmlInput: { readOnly: true } }}
            />
            <TextInput
              source="password"
              type="password"
              label={strings.newPassword}
              helperText={strings.passwordHint}
              validate={[required(), minLength(MIN_PASSWORD_LENGTH, strings.passwordHint)]}
              autoComplete="new-password"
            />
            <TextInput
              source="repeatedPassword"
              type="password"
              label={strings.repeatPassword}
              validate={[required(), validateRepetition]}
              autoComplete="new-password"
            />
            <TotpCodeInput />
            <SubmitButton size="large" fullWidth sx={{ mt: 2 }}>
              {strings.enrol}
            </SubmitButton>
          </RequestForm>
        )}
      </QueryState>
    </PublicLayout>
  );
}
