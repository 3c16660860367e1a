import { createTemporaryDatabase, type TemporaryDatabase } from '@catch/dev/postgres';
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { connectDatabase, type Database } from './connect';

let temporaryDatabase: TemporaryDatabase;
let database: Database;

beforeAll(async () => {
  temporaryDatabase = await createTemporaryDatabase();
  database = connectDatabase(temporaryDatabase.url);
});
afterAll(async () => {
  await database.close();
  await temporaryDatabase.drop();
});

test.each(['00', '00.5', '00.05', '00.123', '00.123456'])(
  'an instant with the seconds %s is read as toISOString writes it',
  async (seconds) => {
    const text = `2027-03-10T01:30:${seconds}+03:00`;
    const { rows } = await sql`SELECT ${text}::timestamptz AS instant`.execute(database.queries);
    expect(rows).toEqual([{ instant: new Date(text).toISOString() }]);
  },
);

test('columns are renamed to camel case, but not the keys inside jsonb', async () => {
  const query = sql`SELECT '{"fuel_litres": 3}'::jsonb AS trip_answers`;
  const { rows } = await query.execute(database.queries);
  expect(rows).toEqual([{ tripAnswers: { fuel_litres: 3 } }]);
});
