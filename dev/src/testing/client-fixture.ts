/** Vitest set-up for the client's tests: one server and organisation a file, reset for each test. */
import type { Profile, RecordInput } from '@catch/client/model';
import { afterAll, beforeAll, beforeEach, onTestFinished } from 'vitest';
import {
  issueCard,
  registerOrganisation,
  type ApiSession,
  type MemberSession,
} from './api-session';
import { createServerReset } from './server-reset';
import { openTestClient, type TestClient, type TestClientOptions } from './test-client';
import { startTestServer, type TestServer } from './test-server';
import { buildLanding, publishWeightForm } from './weight-form';

const START_TIME = '2027-03-10T08:00:00Z';

export function createClientFixture() {
  let server: TestServer;
  let admin: MemberSession;
  let resetServer: () => Promise<void>;

  beforeAll(async () => {
    server = await startTestServer();
    server.clock.setTime(START_TIME);
    admin = await registerOrganisation(server.url);
    await publishWeightForm(admin);
    resetServer = await createServerReset(server);
  });
  beforeEach(() => resetServer());
  afterAll(() => server.stop());

  async function openPhone(options?: TestClientOptions): Promise<TestClient> {
    const phone = await openTestClient(server, options);
    onTestFinished(() => phone.close());
    return phone;
  }

  /** Returns a synced phone on which a new monitor is signed in. */
  async function setUpMonitor() {
    const phone = await openPhone();
    return { admin, phone, profile: await enrolOnPhone(admin, phone) };
  }

  return { getServer: () => server, getAdmin: () => admin, openPhone, setUpMonitor };
}

export async function enrolOnPhone(admin: ApiSession, phone: TestClient, displayName = 'Amina') {
  await phone.client.accounts.redeemCode({ code: await issueCard(admin, displayName) });
  await phone.client.sync.syncNow();
  return getProfile(phone);
}

export async function redeemNewCard(admin: ApiSession, phone: TestClient, { member }: Profile) {
  const { code } = await admin.fetchBody<{ code: string }>('POST', `/members/${member.id}/card`);
  await phone.client.accounts.redeemCode({ code });
  await phone.client.sync.syncNow();
}

export function getProfile(phone: TestClient) {
  const profile = phone.client.views.activeProfile.getSnapshot();
  if (!profile) throw new Error('No profile is active.');
  return profile;
}

export const getSyncStatus = (phone: TestClient) => phone.client.views.syncStatus.getSnapshot();
export const listRecords = (phone: TestClient) => phone.client.views.records.getSnapshot().records;
export const listStatuses = (phone: TestClient) => listRecords(phone).map(({ status }) => status);

export function listWeights(records: Pick<RecordInput, 'lines'>[]): number[] {
  const weights = records.map((record) => Number(record.lines[0]?.values.weight));
  return weights.sort((first, second) => first - second);
}

/** Saves a landing in airplane mode, which stays on. */
export async function saveOffline(
  phone: TestClient,
  weight: number,
  overrides: Partial<RecordInput> = {},
): Promise<RecordInput> {
  phone.link.setOnline(false);
  const input = { ...buildLanding(phone.client, weight), ...overrides };
  await phone.client.records.saveRecord(input);
  await phone.client.sync.syncNow();
  return input;
}

/** Saves landings of 1, 2, … `recordCount` kilograms in airplane mode. */
export async function saveManyOffline(phone: TestClient, recordCount: number) {
  const inputs: RecordInput[] = [];
  for (let weight = 1; weight <= recordCount; weight += 1) {
    inputs.push(await saveOffline(phone, weight));
  }
  return inputs;
}

/** Ends airplane mode, and waits for the one sync that this starts. */
export function reconnectPhone(phone: TestClient): Promise<void> {
  phone.link.setOnline(true);
  return phone.client.sync.syncNow();
}

/** Saves a landing, and then runs exactly one sync. */
export async function sendLanding(
  phone: TestClient,
  weight: number,
  overrides?: Partial<RecordInput>,
): Promise<RecordInput> {
  const input = await saveOffline(phone, weight, overrides);
  await reconnectPhone(phone);
  return input;
}
