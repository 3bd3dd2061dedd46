import { isPassActive, MAX_OPEN_PASSES } from '@fuel-card/domain/pass';
import type { Pass } from '@fuel-card/server/features/fuel-pass/contract';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { useIsOnline } from '../../platform/connection.ts';
import { useFormatters } from '../../platform/use-formatters.ts';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { List, ListRow } from '../../ui/list-row.tsx';
import { Screen } from '../../ui/screen.tsx';
import { MessageState, QueryState } from '../../ui/states.tsx';
import { StatusLabel } from '../../ui/status-label.tsx';
import { ConnectionGate } from '../../wallet/connection-gate.tsx';
import { StaleDataBanner } from '../../wallet/stale-data-banner.tsx';
import { useFormatPhone } from '../../wallet/use-format-phone.ts';
import { useKeptPasses } from './kept-passes.ts';
import { PASS_APPEARANCES } from './pass-appearance.ts';
import { usePasses } from './pass-queries.ts';
import { useStrings } from './strings.ts';

function PassRow({ pass }: { pass: Pass }): ReactElement {
  const t = useStrings();
  const { formatUv } = useFormatters();
  const formatPhone = useFormatPhone();
  const { id, amountUv, status, recipientPhone } = pass;
  const isKept = useKeptPasses().data?.some((keptPass) => keptPass.id === id);
  const ownLabel = t(isKept ? 'onThisPhone' : 'forMe');
  return (
    <ListRow
      title={formatUv(amountUv)}
      subtitle={recipientPhone ? t('forPhone', { phone: formatPhone(recipientPhone) }) : ownLabel}
      trailing={<StatusLabel {...PASS_APPEARANCES[status]} label={t(status)} />}
      onPress={() => router.navigate(`/passes/${id}`)}
    />
  );
}

export function PassesScreen(): ReactElement {
  const t = useStrings();
  const { passes, query } = usePasses();
  const activeCount = passes.filter(({ status }) => isPassActive(status)).length;
  // Under a list of passes, "Connection needed" would suggest that they do not work offline.
  const hasFooter = useIsOnline() || passes.length === 0;

  const footer = (
    <ConnectionGate>
      {activeCount < MAX_OPEN_PASSES ? (
        <Button icon={Plus} label={t('newPass')} onPress={() => router.navigate('/passes/new')} />
      ) : (
        <Banner message={t('tooManyOpen', { limit: MAX_OPEN_PASSES })} />
      )}
    </ConnectionGate>
  );
  return (
    <Screen title={t('title')} footer={hasFooter ? footer : undefined} onRefresh={query.refetch}>
      <StaleDataBanner query={query} />
      {passes.length > 0 ? (
        <List>
          {passes.map((pass) => (
            <PassRow key={pass.id} pass={pass} />
          ))}
        </List>
      ) : (
        <QueryState query={query}>
          {() => <MessageState icon={Ticket} title={t('emptyTitle')} message={t('emptyAdvice')} />}
        </QueryState>
      )}
    </Screen>
  );
}
