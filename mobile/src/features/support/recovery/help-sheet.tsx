import { useState, type ReactElement } from 'react';
import type { Api } from '../../../platform/connection.ts';
import { useSessionState } from '../../../platform/services.tsx';
import { Overlay, SheetPanel } from '../../../ui/sheet.tsx';
import { QueryState } from '../../../ui/states.tsx';
import type { CloseProps } from '../action-panel.tsx';
import { LostPhonePanel } from '../lost-phone-sheet.tsx';
import { CancelRequestStep } from './cancel-request-step.tsx';
import { ForgotPinStep } from './forgot-pin-step.tsx';
import { HelpMenu, type HelpTopic } from './help-menu.tsx';
import { RequestStep } from './request-step.tsx';
import { useRecoveryStrings } from './strings.ts';
import { UnfreezeStep } from './unfreeze-step.tsx';
import { useRecovery } from './use-recovery.ts';

const TOPIC_STEPS = {
  forgot_pin: ForgotPinStep,
  request: RequestStep,
  cancel_request: CancelRequestStep,
  unfreeze: UnfreezeStep,
  lost_phone: LostPhonePanel,
};

function HelpContent({ api, onClose }: CloseProps & { api: Api }): ReactElement {
  const t = useRecoveryStrings();
  const query = useRecovery(api);
  const [topic, setTopic] = useState<HelpTopic>();
  if (topic && query.data) {
    const Step = TOPIC_STEPS[topic];
    return <Step api={api} recovery={query.data} refetch={query.refetch} onClose={onClose} />;
  }
  return (
    <SheetPanel title={t('title')} onClose={onClose}>
      <QueryState query={query}>
        {(recovery) => <HelpMenu recovery={recovery} onSelect={setTopic} />}
      </QueryState>
    </SheetPanel>
  );
}

/** Opens from the PIN screen, on a locked app or during a sign-in. Its steps share one `Overlay`. */
export function HelpSheet({ onClose }: CloseProps): ReactElement {
  const t = useRecoveryStrings();
  const state = useSessionState();
  const apiOwner = 'holder' in state ? state.holder : state;
  return (
    <Overlay title={t('title')} onClose={onClose} isVisibleWhenLocked>
      {'api' in apiOwner && <HelpContent api={apiOwner.api} onClose={onClose} />}
    </Overlay>
  );
}
