import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { BrowserApp } from './src/browser-app.tsx';
import { answerQrCodeRequests } from './src/console-bridge.ts';
import { forwardDigitKeys } from './src/digit-keys.ts';

answerQrCodeRequests();
forwardDigitKeys();
registerRootComponent(BrowserApp);
