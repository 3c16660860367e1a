import { mergeConfig } from 'vite';
import { compression } from 'vite-plugin-compression2';
import { VitePWA } from 'vite-plugin-pwa';
import { colours } from './src/ui/theme.ts';
import { SHARED_CONFIG } from './vite.shared.mts';

export default mergeConfig(SHARED_CONFIG, {
  build: { chunkSizeWarningLimit: 1500, reportCompressedSize: false },
  plugins: [
    // A new version waits until every tab of the old one has closed, so it never interrupts entry.
    VitePWA({
      injectRegister: 'script-defer',
      workbox: { globPatterns: ['**/*.{js,css,html,wasm,png}'], clientsClaim: true },
      manifest: {
        name: 'Small Scale Fisheries Catch',
        short_name: 'SSF Catch',
        description: "Record fishers' catches at the beach, with or without a signal.",
        theme_color: colours.sea,
        background_color: colours.sea,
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
