import { createServerReset } from '@catch/dev/testing/server-reset';
import type {
  RecordChanges,
  RecordCheckReply,
  RefreshedManifest,
  SyncManifest,
} from '@catch/domain/api/sync';
import type { RecordUpload } from '@catch/domain/records/record';
import { createApiSession, registerOrganisation } from '@catch/dev/testing/api-session';
import { createRecordFixture } from '@catch/dev/testing/record-fixture';
import { startTestServer } from '@catch/dev/testing/test-server';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { PULL_PAGE_SIZE } from './pull-changes';

const server = await startTestServer();
afterAll(server.stop);
server.clock.setTime('2027-03-20T09:00:00Z');
const fixture = await createRecordFixture(await registerOrganisation(server.url), server.clock);
beforeEach(await createServerReset(server));

const readManifest = () => fixture.monitor.fetchBody<SyncManifest>('GET', '/sync');
const pullChanges = (query = '') =>
  fixture.monitor.fetchBody<RecordChanges>('GET', `/sync/records?${query}`);

describe('GET /sync', () => {
  it("names the caller's role and the active form", async () => {
    const { id, version } = fixture.config;
    expect(await readManifest()).toMatchObject({
      role: 'monitor',
      configId: id,
      configVersion: version,
    });
  });

  it("keeps its revisions while only another member's records change", async () => {
    const { revisions } = await readManifest();
    await fixture.storeRecord({}, fixture.admin);
    expect((await readManifest()).revisions).toEqual(revisions);
  });

  it('renews the membership revision when the member changes', async () => {
    const { revisions } = await readManifest();
    const path = `/members/${fixture.monitor.member.id}`;
    await fixture.admin.fetchBody('PATCH', path, { displayName: 'Amina Said' });
    expect((await readManifest()).revisions.membership).not.toBe(revisions.membership);
  });

  it("has the revision of the device's own upload, which therefore needs no pull", async () => {
    const before = await readManifest();
    const reply = await fixture.sendBatch({ records: [fixture.buildUpload()] });
    expect(reply.previousRevision).toBe(before.revisions.records);
    expect(reply.revision).toBe((await readManifest()).revisions.records);
  });
});

describe('POST /sync', () => {
  const refreshManifest = (refreshToken = fixture.monitor.tokens.refreshToken, query = '') =>
    createApiSession(server.url).sendRequest<RefreshedManifest>('POST', `/sync?${query}`, {
      refreshToken,
    });

  it('returns the revisions that its new access token reads', async () => {
    const { accessToken, revisions } = (await refreshManifest()).body;
    const manifest = await createApiSession(server.url, accessToken).fetchBody('GET', '/sync');
    expect(manifest).toMatchObject({ revisions });
  });

  it('refuses an access token in place of the refresh token', async () => {
    const { body } = await refreshManifest(fixture.monitor.tokens.accessToken);
    expect(body).toMatchObject({ status: 401, code: 'unauthenticated' });
  });

  it('refuses a revision that the server lacks', async () => {
    const { body } = await refreshManifest(undefined, 'revision=7.unknown');
    expect(body).toMatchObject({ status: 409, code: 'revision_unknown' });
  });
});

describe('GET /sync/records', () => {
  it("returns only the caller's records that changed after since", async () => {
    const changed = await fixture.storeRecord();
    const { revision } = await fixture.sendBatch({ records: [fixture.buildUpload()] });
    await fixture.storeRecord({}, fixture.admin);
    await fixture.correctRecord(changed.id, { excluded: true });
    expect((await pullChanges(`since=${revision}`)).records).toMatchObject([{ id: changed.id }]);
  });

  it('misses no record that changes between pages', async () => {
    const records = Array.from({ length: PULL_PAGE_SIZE + 5 }, () => fixture.buildUpload());
    await fixture.sendBatch({ records });
    const firstPage = await pullChanges();
    const { id } = firstPage.records[0]!;
    await fixture.correctRecord(id, { excluded: true });
    const lastPage = await pullChanges(`cursor=${firstPage.nextCursor}`);
    expect(lastPage.records).toHaveLength(6);
    expect(lastPage.records.at(-1)).toMatchObject({ id, excluded: true });
  });

  it('returns again a corrected record whose withdrawal had no effect', async () => {
    const { id } = await fixture.storeRecord();
    await fixture.correctRecord(id, { lines: [] });
    const { revision } = await pullChanges();
    const reply = await fixture.sendBatch({ withdrawals: [id] });
    expect(reply.previousRevision).not.toBe(revision);
    expect((await pullChanges(`since=${revision}`)).records).toMatchObject([{ id, lines: [] }]);
  });
});

describe('after a restore from an older backup', () => {
  /** Uploads a record and then deletes all that the upload wrote. */
  async function createLostRevision() {
    const { revision } = await fixture.sendBatch({ records: [fixture.buildUpload()] });
    await server.database.pool.query('DELETE FROM records; DELETE FROM record_revisions');
    return revision;
  }

  it.each(['/sync?revision=', '/sync/records?revision=', '/sync/records?since='])(
    '%s refuses a lost revision, even once its sequence number is used again',
    async (path) => {
      const lostRevision = await createLostRevision();
      await fixture.storeRecord();
      await fixture.storeRecord();
      const response = await fixture.monitor.sendRequest('GET', path + lostRevision);
      expect(response.body).toMatchObject({ status: 409, code: 'revision_unknown' });
    },
  );

  it('a batch with a lost revision stores nothing', async () => {
    const path = `/records:batch?revision=${await createLostRevision()}`;
    const batch = { records: [fixture.buildUpload()] };
    expect((await fixture.monitor.sendRequest('POST', path, batch)).status).toBe(409);
    expect(await fixture.listIds()).toEqual([]);
  });
});

describe('POST /sync/check', () => {
  const findMissingIds = async (records: RecordUpload[]) =>
    (await fixture.monitor.fetchBody<RecordCheckReply>('POST', '/sync/check', { records })).missing;

  it('names the records and the edits that the server lacks', async () => {
    const stored = await fixture.storeRecord();
    const edited = fixture.buildEdit(await fixture.storeRecord(), 21);
    const absent = fixture.buildUpload();
    expect(await findMissingIds([stored, edited, absent])).toEqual([edited.id, absent.id]);
  });

  it('counts an edit that entered only the history as received', async () => {
    const edit = fixture.buildEdit(await fixture.storeRecord(), 21);
    await fixture.correctRecord(edit.id, { excluded: true });
    await fixture.sendRecord(edit);
    expect(await findMissingIds([edit])).toEqual([]);
  });
});
