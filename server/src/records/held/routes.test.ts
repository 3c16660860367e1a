import { randomUUID } from 'node:crypto';
import { createServerReset } from '@catch/dev/testing/server-reset';
import type { Tokens } from '@catch/domain/api/auth';
import type { HeldRecordsRequest } from '@catch/domain/api/sync';
import {
  createApiSession,
  openMemberSession,
  registerOrganisation,
} from '@catch/dev/testing/api-session';
import { createRecordFixture } from '@catch/dev/testing/record-fixture';
import { startTestServer } from '@catch/dev/testing/test-server';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { signAuthorProof } from '../../auth/author-proof';
import { MAX_HELD_BYTES_PER_AUTHOR } from './hold-records';

const server = await startTestServer();
afterAll(server.stop);
server.clock.setTime('2027-03-20T09:00:00Z');
const fixture = await createRecordFixture(await registerOrganisation(server.url), server.clock);
beforeEach(await createServerReset(server));

/** A record whose author, form, site and species are all missing from the server. */
async function buildOrphan() {
  const memberId = randomUUID();
  const config = { ...fixture.config, id: randomUUID() };
  const site = { ...fixture.site, id: randomUUID(), name: 'Lost beach' };
  const species = { ...fixture.species, id: randomUUID(), localNames: { en: 'Lost mix' } };
  const upload = fixture.buildUpload({
    configId: config.id,
    landingSiteId: site.id,
    lines: [{ values: { species: species.id, weight: 3 } }],
  });
  const author = { orgId: config.orgId, memberId, displayName: 'Baraka' };
  const request: HeldRecordsRequest = {
    authorProof: await signAuthorProof(server.services, author),
    records: [upload],
    configs: [config],
    sites: [site],
    species: [species],
  };
  return { memberId, config, site, upload, request };
}

const holdRecords = (request: object, session = createApiSession(server.url)) =>
  session.sendRequest('POST', '/held-records', request);
const listHeldGroups = () => fixture.admin.fetchBody('GET', '/held-records');
const acceptRecords = (memberId: string) =>
  fixture.admin.fetchBody('POST', `/held-records/${memberId}/accept`);

describe('holding records', () => {
  it('needs only the proof of an author whom the server lacks', async () => {
    const { request, upload } = await buildOrphan();
    expect((await holdRecords(request)).body).toEqual({ held: [upload.id], isAuthorKnown: false });
  });

  it('lists a repeated request once, with what the server lacks', async () => {
    const { request, config } = await buildOrphan();
    await holdRecords(request);
    await holdRecords(request);
    expect(await listHeldGroups()).toMatchObject([
      {
        authorName: 'Baraka',
        recordCount: 1,
        missingFormVersions: [config.version],
        missingSiteNames: ['Lost beach'],
        missingSpeciesNames: ['Lost mix'],
      },
    ]);
  });

  it('refuses an invalid proof', async () => {
    const { request } = await buildOrphan();
    expect((await holdRecords({ ...request, authorProof: 'a.b.c' })).status).toBe(401);
  });

  it("needs a known author's own token", async () => {
    const request = { ...(await buildOrphan()).request, authorProof: fixture.monitor.authorProof };
    expect((await holdRecords(request)).status).toBe(401);
    expect((await holdRecords(request, fixture.admin)).status).toBe(403);
    expect((await holdRecords(request, fixture.monitor)).status).toBe(200);
  });

  it("renews a known author's revision, so that a further restore is noticed", async () => {
    const { monitor } = fixture;
    const request = { ...(await buildOrphan()).request, authorProof: monitor.authorProof };
    const before = await fixture.sendBatch({});
    const { body } = await holdRecords(request, monitor);
    const { revision } = await fixture.sendBatch({});
    expect(revision).not.toBe(before.revision);
    expect(body).toMatchObject({ revision });
  });

  it('refuses a lost revision, which a new one would otherwise hide', async () => {
    const { monitor } = fixture;
    const request = { ...(await buildOrphan()).request, authorProof: monitor.authorProof };
    const response = await monitor.sendRequest('POST', '/held-records?revision=1.lost', request);
    expect(response.body).toMatchObject({ code: 'revision_unknown' });
  });

  it('refuses a deactivated author', async () => {
    const { monitor, admin } = fixture;
    const request = { ...(await buildOrphan()).request, authorProof: monitor.authorProof };
    await admin.fetchBody('PATCH', `/members/${monitor.member.id}`, { status: 'deactivated' });
    expect((await holdRecords(request, monitor)).body).toMatchObject({
      code: 'member_deactivated',
    });
  });

  it('tells a device without a session that its author is known', async () => {
    const { authorProof } = fixture.monitor;
    const { body } = await holdRecords({
      authorProof,
      records: [],
      configs: [],
      sites: [],
      species: [],
    });
    expect(body).toEqual({ held: [], isAuthorKnown: true });
  });

  it('leaves out a malformed record', async () => {
    const { request, upload } = await buildOrphan();
    const { body } = await holdRecords({ ...request, records: [{ id: randomUUID() }, upload] });
    expect(body).toMatchObject({ held: [upload.id] });
  });

  it("stores nothing past the author's quota", async () => {
    const { request, upload } = await buildOrphan();
    await holdRecords(request);
    await server.database.queries
      .updateTable('heldRecords')
      .set({ sizeBytes: MAX_HELD_BYTES_PER_AUTHOR })
      .execute();
    const response = await holdRecords({ ...request, records: [{ ...upload, id: randomUUID() }] });
    expect(response.status).toBe(413);
    expect(await listHeldGroups()).toMatchObject([{ recordCount: 1 }]);
  });
});

describe('accepting held records', () => {
  async function recoverOrphan() {
    const orphan = await buildOrphan();
    await holdRecords(orphan.request);
    await acceptRecords(orphan.memberId);
    return orphan;
  }

  it('moves them, unaltered, into the records of their author', async () => {
    const { upload, memberId } = await recoverOrphan();
    expect(await fixture.readRecord(upload.id)).toMatchObject({
      ...upload,
      memberId,
      history: [{ action: 'recovered', actorId: fixture.admin.member.id }],
    });
    expect(await listHeldGroups()).toEqual([]);
  });

  it('leaves the active form alone, although the recovered one has its version number', async () => {
    await recoverOrphan();
    expect(await fixture.admin.fetchBody('GET', '/config')).toEqual(fixture.config);
  });

  it('lets a new card resume the outbox without doubling them', async () => {
    const { upload, memberId } = await recoverOrphan();
    const { admin } = fixture;
    const { code } = await admin.fetchBody<{ code: string }>('POST', `/members/${memberId}/card`);
    const tokens = await admin.fetchBody<Tokens>('POST', '/auth/redeem', { code });
    const author = await openMemberSession(server.url, tokens);
    expect(await fixture.sendRecord(upload, author)).toEqual({ id: upload.id, status: 'sent' });
    expect(await fixture.listIds()).toEqual([upload.id]);
  });

  it('keeps an invalid record held, with the reason', async () => {
    const { request, upload, memberId } = await buildOrphan();
    await holdRecords({
      ...request,
      records: [upload, { ...upload, id: randomUUID(), values: {} }],
    });
    expect(await acceptRecords(memberId)).toEqual({ acceptedCount: 1, rejectedCount: 1 });
    expect(await listHeldGroups()).toMatchObject([{ rejectReason: '"fishers" is required.' }]);
  });

  it('recreates no form that widens a fixed range', async () => {
    const { request, config, memberId } = await buildOrphan();
    const fields = config.fields.map((field) => ({ ...field, max: 1_000_000 }));
    await holdRecords({ ...request, configs: [{ ...config, fields }] });
    expect(await acceptRecords(memberId)).toEqual({ acceptedCount: 0, rejectedCount: 1 });
  });

  it('retires a recovered site whose name has been added again', async () => {
    await fixture.addSite('Lost beach');
    const { site } = await recoverOrphan();
    expect(await fixture.admin.fetchBody('GET', '/sites')).toContainEqual({
      ...site,
      active: false,
    });
  });
});

it('stores nothing of dismissed records', async () => {
  const { request, memberId } = await buildOrphan();
  await holdRecords(request);
  await fixture.admin.fetchBody('DELETE', `/held-records/${memberId}`);
  expect(await listHeldGroups()).toEqual([]);
  expect(await fixture.listIds()).toEqual([]);
});
