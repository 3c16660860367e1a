import { enrolMonitor, registerOrganisation } from '@catch/dev/testing/api-session';
import { startTestServer } from '@catch/dev/testing/test-server';
import { afterAll, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(server.stop);

test("a card enrols a monitor in the admin's organisation", async () => {
  const admin = await registerOrganisation(server.url);
  const { member } = await enrolMonitor(admin);
  expect(member).toMatchObject({ orgId: admin.organisation.id, role: 'monitor', status: 'active' });
});
