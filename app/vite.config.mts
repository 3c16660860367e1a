import { mergeConfig } from 'vite';
import { compression } from 'vite-plugin-compression2';
import { VitePWA } from 'vite-plugin-pwa';
import { SHARED_CONFIG } from './vite.shared.mts';

/** The header's colour, as in index.html. */
const THEME_COLOUR = '#06424A';

export default mergeConfig(SHARED_CONFIG, {
  build: {
    chunkSizeWarningLimit: 1500,
    reportCompressedSize: false,
    rolldownOptions: { checks: { bundlerTimings: false } },
  },
  plugins: [
    // A new version waits until every tab of the old one has closed, so it never interrupts entry.
    VitePWA({
      injectRegister: 'script-defer',
      workbox: { globPatterns: ['**/*.{js,css,html,wasm,png}'], clientsClaim: true },
      manifest: {
        name: 'Small Scale Fisheries Catch',
        short_name: 'SSF Catch',
        description: "Record fishers' catches at the beach, with or without a signal.",
        theme_color: THEME_COLOUR,
        background_color: THEME_COLOUR,
        icons: [
          { src: 'icon-192.png', sizes: '192x192', type: 'image/png' },
          { src: 'icon-512.png', sizes: '512x512', type: 'image/png' },
          { src: 'icon-512.png', sizes: '512x512', type: 'image/png', purpose: 'maskable' },
        ],
      },
    }),
    compression({ include: /\.(js|css|wasm)$/, algorithms: ['gzip'] }),
  ],
});
