import type { RefundRequest } from '@fuel-card/server/features/settings/contract';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useHolder } from '../../platform/holder.ts';
import { Amount } from '../../ui/amount.tsx';
import { Button } from '../../ui/button.tsx';
import { Column, Panel } from '../../ui/layout.tsx';
import { QueryStateScreen } from '../../ui/query-state-screen.tsx';
import { Screen } from '../../ui/screen.tsx';
import { QueryState } from '../../ui/states.tsx';
import { Text } from '../../ui/text.tsx';
import { ConnectionGate } from '../../wallet/connection-gate.tsx';
import { DebitSequence } from '../../wallet/debit-sequence.tsx';
import { useHome } from '../../wallet/home-query.ts';
import { useWalletStrings } from '../../wallet/strings.ts';
import { useFormatPhone } from '../../wallet/use-format-phone.ts';
import { RefundCancellation } from './refund-cancellation.tsx';
import { RefundList } from './refund-list.tsx';
import { useStrings } from './strings.ts';

export function RefundScreen(): ReactElement {
  const t = useStrings();
  const tWallet = useWalletStrings();
  const formatPhone = useFormatPhone();
  const { api, operations } = useHolder();
  const homeQuery = useHome();
  const refundsQuery = useQuery({
    queryKey: ['refunds'],
    queryFn: () => api.request('GET /refunds'),
  });
  const [isRequesting, setIsRequesting] = useState(false);
  const [refundToCancel, setRefundToCancel] = useState<RefundRequest>();

  if (!homeQuery.data) {
    return <QueryStateScreen title={t('refund')} query={homeQuery} />;
  }

  const { availableUv, profile } = homeQuery.data;
  const phone = formatPhone(profile.phone);
  const closeRequest = (): void => setIsRequesting(false);
  const footer = availableUv > 0 && (
    <ConnectionGate>
      <Button label={t('requestRefund')} onPress={() => setIsRequesting(true)} />
    </ConnectionGate>
  );
  return (
    <>
      <Screen title={t('refund')} footer={footer} onRefresh={refundsQuery.refetch}>
        <Panel>
          <Column accessible>
            <Text variant="caption" color="textMuted">
              {tWallet('available')}
            </Text>
            <Amount value={availableUv} />
          </Column>
          <Text color="textMuted">
            {availableUv > 0 ? t('refundAdvice', { phone }) : t('nothingToRefund')}
          </Text>
        </Panel>
        <QueryState query={refundsQuery}>
          {({ items }) => <RefundList refunds={items} onCancel={setRefundToCancel} />}
        </QueryState>
      </Screen>
      {isRequesting && (
        <DebitSequence
          title={t('confirmRefund')}
          amountUv={availableUv}
          effect="withdrawal"
          details={[{ label: t('paidTo'), value: phone }]}
          submit={(pin, options) =>
            operations.submit('POST /refunds', { body: { amountUv: availableUv, pin } }, options)
          }
          onClose={closeRequest}
          onDone={closeRequest}
        />
      )}
      {refundToCancel && (
        <RefundCancellation refund={refundToCancel} onClose={() => setRefundToCancel(undefined)} />
      )}
    </>
  );
}
