import { buildServer, type ServerOptions } from '@catch/server/build-server';
import { connectDatabase } from '@catch/server/database/connect';
import { migrateDatabase } from '@catch/server/database/migrate';
import type { Mail, ServerServices } from '@catch/server/services';
import { createTemporaryDatabase } from '../postgres';
import { createAdjustableClock } from './adjustable-clock';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

export const TEST_SETTINGS = {
  authSecret: 'test-secret-of-at-least-32-characters',
  publicUrl: 'https://catch.example.org',
  rateLimitFactor: 1_000_000,
};

interface TestServerOptions {
  /** Fills the empty database before the server migrates it. */
  prepareDatabase?: (databaseUrl: string) => Promise<unknown>;
  mailer?: ServerServices['mailer'];
  settings?: Partial<ServerServices['settings']>;
  serverOptions?: ServerOptions;
}

/** Starts the real server on a loopback port, with a database of its own that `stop` drops. */
export async function startTestServer(options: TestServerOptions = {}) {
  const temporaryDatabase = await createTemporaryDatabase();
  await options.prepareDatabase?.(temporaryDatabase.url);
  const database = connectDatabase(temporaryDatabase.url);
  await migrateDatabase(database);

  const clock = createAdjustableClock();
  const sentMail: Mail[] = [];
  const services: ServerServices = {
    database,
    clock,
    mailer: options.mailer ?? { sendMail: async (mail) => void sentMail.push(mail) },
    settings: { ...TEST_SETTINGS, ...options.settings },
  };
  const server = await buildServer(services, options.serverOptions);
  const url = await server.listen({ host: '127.0.0.1', port: 0 });

  async function stop() {
    await server.close();
    await database.close();
    await temporaryDatabase.drop();
  }
  return { url, databaseUrl: temporaryDatabase.url, services, database, clock, sentMail, stop };
}
