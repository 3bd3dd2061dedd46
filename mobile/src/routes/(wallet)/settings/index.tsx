import type { ReactElement } from 'react';
import { SettingsScreen } from '../../../features/settings/settings-screen.tsx';

export default function SettingsRoute(): ReactElement {
  return <SettingsScreen />;
}
