/** The production server: `npm start`. */
import { fileURLToPath } from 'node:url';
import { SECOND_MS } from '@catch/domain/time';
import { buildServer } from './build-server';
import { openDatabase, runCommand } from './command';
import { createSmtpMailer } from './mail/smtp-mailer';
import type { ServerServices } from './services';
import { readSettings } from './settings';
import { startAggregationSchedule } from './summary/schedule';

/** Above the app's 20 s request timeout. Connections still open after it are closed. */
const SHUTDOWN_TIMEOUT_MS = 25 * SECOND_MS;
const APP_DIRECTORY = fileURLToPath(new URL('../../app/dist', import.meta.url));

async function runServer(): Promise<void> {
  const settings = readSettings(process.env);
  const { host, port, trustProxy } = settings;
  const services: ServerServices = {
    database: await openDatabase(settings.databaseUrl),
    mailer: createSmtpMailer(settings),
    clock: { now: Date.now },
    settings: { ...settings, appDirectory: APP_DIRECTORY },
  };
  const server = await buildServer(services, { logger: { level: 'info' }, trustProxy });
  const stopSignal = waitForStopSignal();
  await server.listen({ host, port }).catch((cause: Error) => {
    throw new Error(`Cannot listen on HOST and PORT: ${cause.message}`, { cause });
  });
  const stopSchedule = startAggregationSchedule(services, server.log);

  server.log.info({ signal: await stopSignal }, 'Finishing open requests');
  setTimeout(() => server.server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
  await Promise.all([server.close(), stopSchedule()]);
  await services.database.close();
}

/** The listeners stay, because npm forwards a signal that the process group has already received. */
function waitForStopSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}

await runCommand(runServer);
