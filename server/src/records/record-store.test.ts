import { randomUUID } from 'node:crypto';
import { registerOrganisation } from '@catch/dev/testing/api-session';
import { createRecordFixture } from '@catch/dev/testing/record-fixture';
import { startTestServer } from '@catch/dev/testing/test-server';
import { sql } from 'kysely';
import { afterAll, describe, expect, test } from 'vitest';
import { lockAuthor } from './record-store';

const server = await startTestServer();
afterAll(server.stop);
const { queries } = server.database;

describe("an author's lock", () => {
  test("does not block another organisation's member who has the same id", async () => {
    const fixture = await createRecordFixture(await registerOrganisation(server.url), server.clock);
    const receipt = await queries.transaction().execute(async (transaction) => {
      await lockAuthor(transaction, { orgId: randomUUID(), memberId: fixture.monitor.member.id });
      return fixture.sendRecord(fixture.buildUpload());
    });
    expect(receipt?.status).toBe('sent');
  });

  test('has an idle timeout, so that a frozen server cannot keep it', async () => {
    const { rows } = await sql`SHOW idle_in_transaction_session_timeout`.execute(queries);
    expect(rows).toEqual([{ idleInTransactionSessionTimeout: '1min' }]);
  });
});
