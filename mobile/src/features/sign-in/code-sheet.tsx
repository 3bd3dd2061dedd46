import { useRef, type ComponentRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { useServices } from '../../platform/services.tsx';
import { Overlay } from '../../ui/sheet.tsx';
import { CodePanel } from '../../wallet/sms-code/code-panel.tsx';
import type { SentCode } from '../../wallet/sms-code/request-code.ts';
import { useSmsCodeStrings } from '../../wallet/sms-code/strings.ts';

interface CodeSheetProps {
  sentCode: SentCode;
  onClose: () => void;
}

export function CodeSheet({ sentCode, onClose }: CodeSheetProps): ReactElement {
  const t = useSmsCodeStrings();
  const { publicApi, device, session } = useServices();
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);

  async function verifyCode(code: string): Promise<void> {
    const body = { phone: sentCode.phone, code, deviceName: device.name };
    const { token, next } = await publicApi.request('POST /auth/verify', { body });
    session.setSignInStep(token, next);
  }

  return (
    <Overlay title={t('codeTitle')} onClose={onClose} onShow={() => inputRef.current?.focus()}>
      <CodePanel delivery={sentCode} inputRef={inputRef} onSubmit={verifyCode} onClose={onClose} />
    </Overlay>
  );
}
