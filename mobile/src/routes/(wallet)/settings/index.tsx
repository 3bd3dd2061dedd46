import type { ReactElement } from 'react';
import { SettingsScreen } from '../../../features/settings/settings-screen.tsx';
import {
  ChangePhoneRow,
  FreezeRow,
  RecoveryCodeRow,
} from '../../../features/support/settings-rows.tsx';

export default function SettingsRoute(): ReactElement {
  return (
    <SettingsScreen
      securityRows={[<RecoveryCodeRow key="recovery-code" />, <FreezeRow key="freeze" />]}
      accountRows={<ChangePhoneRow />}
    />
  );
}
