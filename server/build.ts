/** Bundles the server's entry points and domain/ into dist/. Dependencies stay in node_modules. */
import { rm } from 'node:fs/promises';
import { build } from 'esbuild';
import manifest from './package.json';

const OUTPUT_DIRECTORY = 'dist';

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
await build({
  entryPoints: {
    main: 'src/main.ts',
    aggregate: 'src/aggregate.ts',
    'finish-restore': 'src/finish-restore.ts',
    'load-taxa': 'src/load-taxa.ts',
    'import-worker': 'src/imports/worker-main.ts',
  },
  outdir: OUTPUT_DIRECTORY,
  bundle: true,
  sourcemap: true,
  external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@catch/')),
  platform: 'node',
  format: 'esm',
  target: 'node20.19',
  logLevel: 'warning',
});
