/**
 * Starts the worker when the server runs from its TypeScript source: a worker thread inherits no
 * loader. The build emits worker-main.ts under this name instead.
 */
import { register } from 'tsx/esm/api';

register();
await import('./worker-main.ts');
