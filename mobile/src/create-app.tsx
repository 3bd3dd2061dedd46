import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

const routes = require.context('./routes', true, /\.tsx$/);

export function createApp(): () => ReactElement {
  return function App() {
    return <ExpoRoot context={routes} />;
  };
}
