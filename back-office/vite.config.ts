import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/back-office/',
  plugins: [react()],
  build: {
    // The content security policy refuses fonts that are inlined as data: URLs.
    assetsInlineLimit: 0,
    // react-admin and Material UI alone exceed the default of 500 kB.
    chunkSizeWarningLimit: 2_000,
  },
});
