import { buildServer } from '@catch/server/build-server';
import { connectDatabase, type Database } from '@catch/server/database/connect';
import { migrateDatabase } from '@catch/server/database/migrate';
import { issueNewCard } from '@catch/server/members/cards';
import type { ServerServices } from '@catch/server/services';
import { getDatabaseUrl, queryServer } from '../postgres';
import { DEMO_ADMIN, seedDemo } from './seed-demo';

export const DEV_DATABASE_NAME = 'catch_dev';

/** The database outlives `npm run dev`, as the browser's own store does. */
export async function openDevDatabase(): Promise<Database> {
  const { rowCount } = await queryServer('SELECT FROM pg_database WHERE datname = $1', [
    DEV_DATABASE_NAME,
  ]);
  if (rowCount === 0) await queryServer(`CREATE DATABASE ${DEV_DATABASE_NAME}`);
  const database = connectDatabase(getDatabaseUrl(DEV_DATABASE_NAME));
  await migrateDatabase(database);
  return database;
}

function selectDemoOrganisation({ database }: ServerServices) {
  return database.queries
    .selectFrom('members')
    .select('orgId')
    .where('email', '=', DEMO_ADMIN.email);
}

export async function seedDemoOnce(services: ServerServices): Promise<void> {
  if (await selectDemoOrganisation(services).executeTakeFirst()) return;
  const server = await buildServer(services);
  await seedDemo(await server.listen({ host: '127.0.0.1', port: 0 }));
  await server.close();
}

/** A card works once, so every start issues new ones. Returns their codes by label. */
export async function issueDemoCards(services: ServerServices): Promise<Record<string, string>> {
  const monitors = await services.database.queries
    .selectFrom('members')
    .select(['orgId', 'id as memberId'])
    .where('orgId', 'in', selectDemoOrganisation(services))
    .where('email', 'is', null)
    .where('status', '=', 'active')
    .orderBy('createdAt')
    .limit(2)
    .execute();
  const cards = await Promise.all(monitors.map((monitor) => issueNewCard(services, monitor)));
  return Object.fromEntries(cards.map(({ displayName, code }) => [`${displayName}'s card`, code]));
}
