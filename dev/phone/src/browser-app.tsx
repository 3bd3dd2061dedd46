import { createApp } from '@fuel-card/mobile/create-app.tsx';
import { Toaster } from 'burnt/web';
import type { ReactElement } from 'react';
import './browser-app.css';
import { browserDevice } from './browser-device.ts';

const App = createApp(browserDevice);

export function BrowserApp(): ReactElement {
  return (
    <>
      <App />
      <Toaster position="top-center" theme="system" />
    </>
  );
}
