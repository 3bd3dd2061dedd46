import { MAX_OPERATOR_REFERENCE_LENGTH } from '@fuel-card/domain/support';
import type { Transaction } from '@fuel-card/domain/transaction';
import type { TopUpReport as Report } from '@fuel-card/server/features/support/contract';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useHolder } from '../../platform/holder.ts';
import { useFormatters } from '../../platform/use-formatters.ts';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { Overlay } from '../../ui/sheet.tsx';
import { TextField } from '../../ui/text-field.tsx';
import { Text } from '../../ui/text.tsx';
import { ActionPanel } from './action-panel.tsx';
import { useStrings } from './strings.ts';

const STATUS_TONES = { open: 'warning', credited: 'success', closed: 'neutral' } as const;

function ReportBanner({ status, answer, createdAt }: Report): ReactElement {
  const t = useStrings();
  const { formatDate } = useFormatters();
  const messages = {
    open: t('reportOpen', { date: formatDate(createdAt, 'dayAndTime') }),
    credited: t('reportCredited'),
    closed: answer ?? '',
  };
  return (
    <Banner tone={STATUS_TONES[status]} title={t(`report_${status}`)} message={messages[status]} />
  );
}

/** The status of the top-up's report, or the button that makes one. */
export function TopUpReport({ topUp }: { topUp: Transaction }): ReactElement | null {
  const t = useStrings();
  const { api, queryClient } = useHolder();
  const [isReporting, setIsReporting] = useState(false);
  const [operatorReference, setOperatorReference] = useState('');
  const params = { id: topUp.id };
  // The report's status follows the top-up's, so a change of the latter refetches it.
  const queryKey = ['top-up-report', topUp.id, topUp.status];
  const { data } = useQuery({
    queryKey,
    queryFn: () => api.request('GET /top-ups/:id/report', { params }),
  });

  async function sendReport(): Promise<void> {
    const body = { operatorReference };
    queryClient.setQueryData(
      queryKey,
      await api.request('POST /top-ups/:id/report', { params, body }),
    );
  }

  if (data?.report) return <ReportBanner {...data.report} />;
  if (topUp.status === 'succeeded') return null;

  const sheet = { title: t('reportTitle'), onClose: (): void => setIsReporting(false) };
  return (
    <>
      <Button variant="secondary" label={t('report')} onPress={() => setIsReporting(true)} />
      {isReporting && (
        <Overlay {...sheet}>
          <ActionPanel {...sheet} actionLabel={t('sendReport')} onSubmit={sendReport}>
            <Text color="textMuted">{t('reportIntro')}</Text>
            <TextField
              label={t('operatorReference')}
              hint={t('operatorReferenceHint')}
              autoCapitalize="characters"
              autoCorrect={false}
              maxLength={MAX_OPERATOR_REFERENCE_LENGTH}
              value={operatorReference}
              onChangeText={setOperatorReference}
            />
          </ActionPanel>
        </Overlay>
      )}
    </>
  );
}
