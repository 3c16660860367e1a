import type { IncomingMessage, ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { SHARED_CONFIG } from '@catch/app/vite.shared.mts';
import { createServer, mergeConfig, type Plugin } from 'vite';
import { PANEL_STATE_PATH, type PanelState } from './panel/panel-state';

const DEV_DIRECTORY = join(import.meta.dirname, '..');

interface AppServerOptions {
  /** The next free port is used if this one is taken. */
  port: number;
  panelState: PanelState;
  handleApiRequest: (request: IncomingMessage, response: ServerResponse) => void;
}

/** Serves the panel at /, the app at /app/ and the API everywhere else, on one origin. */
export async function startAppServer({ port, panelState, handleApiRequest }: AppServerOptions) {
  const routingPlugin: Plugin = {
    name: 'dev-routing',
    configureServer({ middlewares }) {
      middlewares.use((request, response, next) => {
        if (request.url === '/') request.url = '/app/panel.html';
        if (request.url?.startsWith('/app/')) next();
        else if (request.url === PANEL_STATE_PATH) response.end(JSON.stringify(panelState));
        else handleApiRequest(request, response);
      });
    },
  };
  const vite = await createServer(
    mergeConfig(SHARED_CONFIG, {
      configFile: false,
      root: DEV_DIRECTORY,
      publicDir: join(DEV_DIRECTORY, '..', 'app', 'public'),
      logLevel: 'warn',
      server: { host: 'localhost', port },
      plugins: [routingPlugin],
    }),
  );
  await vite.listen();
  const address = vite.httpServer?.address() as AddressInfo;
  return `http://localhost:${address.port}`;
}
