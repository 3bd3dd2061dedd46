import type { RecoveryState } from '@fuel-card/server/features/support/contract';
import Ban from 'lucide-react-native/icons/ban';
import Hourglass from 'lucide-react-native/icons/hourglass';
import KeyRound from 'lucide-react-native/icons/key-round';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { IconBadge } from '../../../ui/icon.tsx';
import { List, ListRow } from '../../../ui/list-row.tsx';
import { useRecoveryStrings } from './strings.ts';

export type HelpTopic = 'forgot_pin' | 'request' | 'cancel_request' | 'unfreeze' | 'lost_phone';

interface HelpMenuProps {
  recovery: RecoveryState;
  onSelect: (topic: HelpTopic) => void;
}

export function HelpMenu({ recovery, onSelect }: HelpMenuProps): ReactElement {
  const t = useRecoveryStrings();
  const { isFrozen, ownRequest, hasOpenRequest } = recovery;
  return (
    <List>
      {ownRequest && (
        <ListRow
          leading={<IconBadge icon={Hourglass} tone="warning" />}
          title={t('myRequest')}
          subtitle={t(ownRequest.step)}
          onPress={() => onSelect('request')}
        />
      )}
      {isFrozen && (
        <ListRow
          leading={<IconBadge icon={Sun} tone="warning" />}
          title={t('unfreeze')}
          onPress={() => onSelect('unfreeze')}
        />
      )}
      <ListRow
        leading={<IconBadge icon={KeyRound} />}
        title={t('forgotPin')}
        onPress={() => onSelect('forgot_pin')}
      />
      {hasOpenRequest && (
        <ListRow
          leading={<IconBadge icon={Ban} />}
          title={t('cancelRequest')}
          subtitle={t('cancelRequestHint')}
          onPress={() => onSelect('cancel_request')}
        />
      )}
      <ListRow
        leading={<IconBadge icon={Snowflake} />}
        title={t('lostPhone')}
        onPress={() => onSelect('lost_phone')}
      />
    </List>
  );
}
