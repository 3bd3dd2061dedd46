import type { Pass } from '@fuel-card/server/features/fuel-pass/contract';
import type { ReactElement } from 'react';
import { useFormatters } from '../../platform/use-formatters.ts';
import { Amount } from '../../ui/amount.tsx';
import { Banner } from '../../ui/banner.tsx';
import { DashedRule, DetailRows } from '../../ui/detail-rows.tsx';
import { Column, Panel } from '../../ui/layout.tsx';
import { StatusLabel } from '../../ui/status-label.tsx';
import type { Tone } from '../../ui/theme.ts';
import { useFormatPhone } from '../../wallet/use-format-phone.ts';
import { PASS_APPEARANCES } from './pass-appearance.ts';
import { useStrings } from './strings.ts';

/** Where the secret of a pass for oneself is. `missing` is final: another session created it. */
export type SecretState = 'kept' | 'saving' | 'unsaved' | 'missing';

const ADVICE_TONES = {
  kept: 'success',
  saving: 'neutral',
  unsaved: 'warning',
  missing: 'warning',
  pending: 'neutral',
  accepted: 'success',
  unknown: 'warning',
  refused: 'danger',
  claimed: 'neutral',
  used: 'neutral',
  lapsed: 'neutral',
  released: 'neutral',
} satisfies Record<string, Tone>;

function getAdviceName(
  { status, smsStatus }: Pass,
  secretState: SecretState,
): keyof typeof ADVICE_TONES {
  if (status === 'open') return smsStatus ?? secretState;
  if (status !== 'cancelled' && status !== 'expired') return status;
  return smsStatus === 'refused' ? 'refused' : 'released';
}

interface PassSummaryProps {
  pass: Pass;
  secretState: SecretState;
}

export function PassSummary({ pass, secretState }: PassSummaryProps): ReactElement {
  const t = useStrings();
  const { formatDate } = useFormatters();
  const formatPhone = useFormatPhone();
  const { status, smsStatus, recipientPhone } = pass;
  const adviceName = getAdviceName(pass, secretState);
  const recipient = recipientPhone && formatPhone(recipientPhone);
  const deadline = status === 'open' ? formatDate(pass.expiresAt, 'dayAndTime') : undefined;
  return (
    <>
      <Banner tone={ADVICE_TONES[adviceName]} message={t(`${adviceName}Advice`)} />
      <Panel gap="md">
        <Column gap="xs" align="center">
          <StatusLabel {...PASS_APPEARANCES[status]} label={t(status)} />
          <Amount value={pass.amountUv} align="center" />
        </Column>
        <DashedRule />
        <DetailRows
          details={[
            { label: t('bearer'), value: smsStatus ? recipient : t('me') },
            { label: t('createdAt'), value: formatDate(pass.createdAt, 'dayAndTime') },
            { label: t('validUntil'), value: deadline },
          ]}
        />
      </Panel>
    </>
  );
}
