import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { Button } from '../../ui/button.tsx';
import { Screen } from '../../ui/screen.tsx';
import { MessageState } from '../../ui/states.tsx';
import { useStrings } from './strings.ts';

interface RenewScreenProps {
  /** Why the code can no longer be used. */
  title: string;
  onRenew: () => void;
}

export function RenewScreen({ title, onRenew }: RenewScreenProps): ReactElement {
  const t = useStrings();
  return (
    <Screen
      title={t('title')}
      footer={<Button variant="accent" label={t('generateNew')} onPress={onRenew} />}
    >
      <MessageState icon={Clock} tone="warning" title={title} message={t('nothingCharged')} />
    </Screen>
  );
}
