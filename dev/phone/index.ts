import { createApp } from '@fuel-card/mobile/create-app.tsx';
import { registerRootComponent } from 'expo';

registerRootComponent(createApp());
