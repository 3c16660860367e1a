import {
  registerOrganisation,
  TEST_PASSWORD,
  type MemberSession,
} from '@catch/dev/testing/api-session';
import { getProfile, createClientFixture } from '@catch/dev/testing/client-fixture';
import { createField } from '@catch/dev/testing/entry-forms';
import type { TestClient } from '@catch/dev/testing/test-client';
import { dropReply } from '@catch/dev/testing/test-link';
import type { FormConfig } from '@catch/domain/forms/form';
import { beforeEach, expect, test } from 'vitest';
import { openEditorSession, type EditorSession } from './editor-session';
import { getItemId, removeItem } from './items';

const PUBLISH_ROUTE = 'POST /config';

const fixture = createClientFixture();
let admin: MemberSession;
let phone: TestClient;
let session: EditorSession;

beforeEach(async () => {
  admin = await registerOrganisation(fixture.getServer().url);
  phone = await fixture.openPhone();
  await phone.client.accounts.signIn({ email: admin.member.email!, password: TEST_PASSWORD });
  await phone.client.sync.syncNow();
  session = await openSession();
});

function openSession() {
  const { api, views } = phone.client;
  return openEditorSession(api, getProfile(phone), views.catalogue.getSnapshot()!.config);
}

function addQuestion(key: string) {
  session.updateDraft((draft) => ({ ...draft, fields: [...draft.fields, createField(key)] }));
}

async function publishWithLostReply() {
  phone.link.intercept(PUBLISH_ROUTE, dropReply, 1);
  await expect(session.publishDraft()).rejects.toMatchObject({ code: 'network' });
}

async function publishAsOtherAdmin(key: string) {
  const { fields } = await fetchConfig();
  await admin.fetchBody('POST', '/config', { fields: [...fields, createField(key)] });
}

const fetchConfig = () => admin.fetchBody<FormConfig>('GET', '/config');
const listDraftKeys = () => session.getSnapshot().draft.fields.map(getItemId);

test('a draft made offline survives a restart', async () => {
  phone.link.setOnline(false);
  addQuestion('bait');
  await expect.poll(() => session.getSnapshot().isSaving).toBe(false);
  await phone.restartApp();
  session = await openSession();
  expect(listDraftKeys()).toContain('bait');
});

test('a full disk is reported, and the edit stays in the draft', async () => {
  phone.disk.isFull = true;
  addQuestion('bait');
  await expect
    .poll(() => session.getSnapshot().writeError)
    .toMatchObject({ code: 'storage_write_failed' });
  expect(listDraftKeys()).toContain('bait');
});

test("a draft of an older version does not overwrite the other admin's", async () => {
  addQuestion('bait');
  await publishAsOtherAdmin('buyer');
  expect(await session.publishDraft()).toBe('outdated');
  expect((await fetchConfig()).version).toBe(2);
});

test("publishing again after a conflict keeps both admins' work", async () => {
  addQuestion('bait');
  await publishAsOtherAdmin('buyer');
  await session.publishDraft();
  await session.publishDraft();
  expect((await fetchConfig()).fields.map(getItemId)).toEqual(
    expect.arrayContaining(['bait', 'buyer']),
  );
});

test('a version that arrives after Publish is pressed must still be reviewed', async () => {
  addQuestion('bait');
  await publishAsOtherAdmin('buyer');
  const [, outcome] = await Promise.all([session.refreshDraft(), session.publishDraft()]);
  expect(outcome).toBe('outdated');
});

test('a retry after a lost reply makes no second version', async () => {
  addQuestion('bait');
  await publishWithLostReply();
  expect(await session.publishDraft()).toBe('published');
  expect((await fetchConfig()).version).toBe(2);
});

test('pressing Publish three times makes one version', async () => {
  addQuestion('bait');
  await Promise.all([session.publishDraft(), session.publishDraft(), session.publishDraft()]);
  expect((await fetchConfig()).version).toBe(2);
});

test("a question deleted after a lost reply does not return as another admin's", async () => {
  addQuestion('bait');
  await publishWithLostReply();
  session.updateDraft((draft) => ({ ...draft, fields: removeItem(draft.fields, 'bait') }));
  await session.refreshDraft();
  expect(listDraftKeys()).not.toContain('bait');
  expect(session.getSnapshot().draft.merge).toBeUndefined();
});

test('an edit made while publishing stays in the draft', async () => {
  addQuestion('bait');
  const heldReply = phone.link.holdNextReply(PUBLISH_ROUTE);
  const publication = session.publishDraft();
  const { releaseReply } = await heldReply;
  addQuestion('buyer');
  releaseReply();
  await publication;
  expect(listDraftKeys().slice(-2)).toEqual(['bait', 'buyer']);
});
