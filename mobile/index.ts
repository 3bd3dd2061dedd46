import { registerRootComponent } from 'expo';
import { createApp } from './src/create-app.tsx';
import { createNativeDevice } from './src/native/native-device.ts';

registerRootComponent(createApp(createNativeDevice()));
