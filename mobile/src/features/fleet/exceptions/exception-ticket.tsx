import { BROKEN_RULE_TEXTS, EXCEPTION_LIFETIME_MINUTES } from '@fuel-card/domain/driver-rules';
import { FUEL_NAMES } from '@fuel-card/domain/fuel';
import type { OwnerException } from '@fuel-card/server/features/fleet/contract';
import type { ReactElement } from 'react';
import { useLanguage } from '../../../platform/i18n.ts';
import { useFormatters } from '../../../platform/use-formatters.ts';
import { Amount } from '../../../ui/amount.tsx';
import { Banner } from '../../../ui/banner.tsx';
import { DashedRule, DetailRows } from '../../../ui/detail-rows.tsx';
import { TONE_ICONS } from '../../../ui/icon.tsx';
import { Column, Panel } from '../../../ui/layout.tsx';
import { StatusLabel } from '../../../ui/status-label.tsx';
import { useTransactionStrings } from '../../../wallet/transaction-strings.ts';
import { useExceptionStrings } from './strings.ts';

export function ExceptionTicket({ exception }: { exception: OwnerException }): ReactElement {
  const t = useExceptionStrings();
  const tTransaction = useTransactionStrings();
  const language = useLanguage();
  const { formatDate } = useFormatters();
  const { status } = exception;
  return (
    <Panel gap="lg">
      {status !== 'requested' && status !== 'offered' && (
        <Banner
          tone={status === 'allowed' ? 'success' : 'neutral'}
          message={t(`owner_${status}`, { minutes: EXCEPTION_LIFETIME_MINUTES })}
        />
      )}
      <Column gap="xs" align="center">
        <Amount value={exception.amountUv} />
        {exception.brokenRules.map((rule) => (
          <StatusLabel
            key={rule}
            icon={TONE_ICONS.warning}
            tone="warning"
            label={BROKEN_RULE_TEXTS[language][rule]}
          />
        ))}
      </Column>
      <DashedRule />
      <DetailRows
        details={[
          { label: tTransaction('driver'), value: exception.driverName },
          { label: tTransaction('station'), value: exception.stationName },
          { label: tTransaction('fuel'), value: FUEL_NAMES[language][exception.fuelType] },
          { label: tTransaction('date'), value: formatDate(exception.createdAt, 'dayAndTime') },
        ]}
      />
    </Panel>
  );
}
