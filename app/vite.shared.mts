import react from '@vitejs/plugin-react';
import type { UserConfig } from 'vite';

/** Libraries ship their browser code in `.web` files. The app itself has none. */
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

/** What the production build and the development server both need to run React Native's code. */
export const SHARED_CONFIG: UserConfig = {
  base: '/app/',
  plugins: [react()],
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  optimizeDeps: {
    exclude: ['@sqlite.org/sqlite-wasm'],
    rolldownOptions: { resolve: { extensions } },
  },
  worker: { format: 'es' },
};
