import '@fontsource/barlow/latin-400.css';
import '@fontsource/barlow/latin-600.css';
import '@fontsource/barlow/latin-700.css';
import { createTokenStylesheet } from '@fuel-card/client/css-variables';
import { QueryClientProvider } from '@tanstack/react-query';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { queryClient } from './api.ts';
import { ConsolePage } from './console-page.tsx';
import './styles/controls.css';
import './styles/layout.css';

createRoot(document.getElementById('root') as HTMLElement).render(
  <StrictMode>
    <style>{createTokenStylesheet()}</style>
    <QueryClientProvider client={queryClient}>
      <ConsolePage />
    </QueryClientProvider>
  </StrictMode>,
);
