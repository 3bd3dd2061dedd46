import { createTokenStylesheet } from '@fuel-card/client/css-variables';
import { PALETTES } from '@fuel-card/client/design-tokens';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';

const TOKENS_MODULE_ID = 'virtual:design-tokens.css';
const RESOLVED_TOKENS_MODULE_ID = `\0${TOKENS_MODULE_ID}`;

// Bundled as a file, since the content security policy allows no inline stylesheet.
const designTokens: Plugin = {
  name: 'design-tokens',
  resolveId: (id) => (id === TOKENS_MODULE_ID ? RESOLVED_TOKENS_MODULE_ID : null),
  load: (id) => (id === RESOLVED_TOKENS_MODULE_ID ? createTokenStylesheet() : null),
};

export default defineConfig({
  base: '/terminal/',
  // The content security policy allows no data: URL either.
  build: { assetsInlineLimit: 0 },
  plugins: [
    react(),
    designTokens,
    VitePWA({
      // A new version takes effect at the next load. It never reloads the page in mid-sale.
      registerType: 'autoUpdate',
      workbox: {
        globPatterns: ['**/*.{html,js,css,woff2,wasm}'],
        // The API's paths also start with /terminal/.
        navigateFallback: null,
      },
      manifest: {
        name: 'Fuel Card Terminal',
        short_name: 'Terminal',
        lang: 'fr',
        theme_color: PALETTES.light.brand,
        background_color: PALETTES.light.brand,
        icons: [
          { src: 'icon-192.png', sizes: '192x192', type: 'image/png' },
          { src: 'icon-512.png', sizes: '512x512', type: 'image/png' },
          { src: 'icon-512.png', sizes: '512x512', type: 'image/png', purpose: 'maskable' },
        ],
      },
    }),
  ],
});
