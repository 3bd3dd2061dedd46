import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';
import type { Device } from './platform/device.ts';
import { ServicesProvider } from './platform/services.tsx';

const routes = require.context('./routes', true, /\.tsx$/);

export function createApp(device: Device): () => ReactElement {
  return function App() {
    return (
      <ServicesProvider device={device}>
        <ExpoRoot context={routes} />
      </ServicesProvider>
    );
  };
}
