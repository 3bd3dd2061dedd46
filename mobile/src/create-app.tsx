import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import type { Device } from './platform/device.ts';
import { ServicesProvider } from './platform/services.tsx';
import { ColorSchemeContext } from './ui/theme.ts';

const routes = require.context('./routes', true, /\.tsx$/);

export function createApp(device: Device): () => ReactElement {
  return function App() {
    const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
    return (
      <ServicesProvider device={device}>
        <ColorSchemeContext value={colorScheme}>
          <ExpoRoot context={routes} />
        </ColorSchemeContext>
      </ServicesProvider>
    );
  };
}
