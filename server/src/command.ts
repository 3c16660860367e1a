/** What the server's entry points share. */
import { connectDatabase, type Database } from './database/connect';
import { migrateDatabase } from './database/migrate';

/** Runs `command`. If it fails, prints one line and exits with status 1. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(error instanceof Error ? error.message : String(error));
    process.exit(1);
  }
}

/** Connects and applies pending migrations. */
export async function openDatabase(databaseUrl: string): Promise<Database> {
  const database = connectDatabase(databaseUrl);
  await migrateDatabase(database).catch((cause: NodeJS.ErrnoException) => {
    throw new Error(`Cannot use the database of DATABASE_URL: ${cause.message || cause.code}`, {
      cause,
    });
  });
  return database;
}
