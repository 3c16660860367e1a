/** Made from the route table, so a new route is covered without a change here. */
import { randomUUID } from 'node:crypto';
import {
  createApiSession,
  createEmailAddress,
  enrolByMail,
  enrolMonitor,
  TEST_PASSWORD,
  type ApiSession,
  type MemberSession,
} from '@catch/dev/testing/api-session';
import { populateOrganisation } from '@catch/dev/testing/populate-organisation';
import {
  buildRoutePath,
  createRequestArbitrary,
  listRoutes,
  type Route,
} from '@catch/dev/testing/route-requests';
import { listServerRecords } from '@catch/dev/testing/stored-records';
import { startTestServer } from '@catch/dev/testing/test-server';
import type { Tokens } from '@catch/domain/api/auth';
import type { Problem } from '@catch/domain/api/common';
import fc from 'fast-check';
import Fastify from 'fastify';
import { afterAll, describe, expect, test } from 'vitest';
import { enforceAccessRules, type AccessRule } from './access';

const PRIVATE_NAME = 'Confidential';
const REFUSALS = ['unauthenticated', 'no_organisation', 'member_deactivated', 'forbidden'];

const server = await startTestServer();
afterAll(server.stop);

const routes = await listRoutes(server.services);
const anonymous = createApiSession(server.url);
const owner = await populateOrganisation(server, PRIVATE_NAME);
const outsider = await populateOrganisation(server, 'Outsider');

const enrolAdmin = () => enrolByMail(owner.admin, server.sentMail, { role: 'admin' });

async function deactivateMember(session: MemberSession) {
  await owner.admin.fetchBody('PATCH', `/members/${session.member.id}`, { status: 'deactivated' });
  return session;
}

async function registerAccount() {
  const body = { email: createEmailAddress(), password: TEST_PASSWORD };
  const { accessToken } = await anonymous.fetchBody<Tokens>('POST', '/auth/register', body);
  return createApiSession(server.url, accessToken);
}

/** Returns the organisation's rows of every table that has an org_id, and its members' sessions. */
async function dumpOrganisation(orgId: string): Promise<string[]> {
  const { pool, queries } = server.database;
  const selections = (await queries.introspection.getTables())
    .filter(({ columns }) => columns.some(({ name }) => name === 'org_id'))
    .map(({ name }) => `SELECT ${name}::text AS content FROM ${name} WHERE org_id = $1`);
  selections.push(
    'SELECT organisations::text FROM organisations WHERE id = $1',
    'SELECT sessions.id::text FROM sessions JOIN members USING (account_id) WHERE org_id = $1',
  );
  const { rows } = await pool.query(`${selections.join(' UNION ALL ')} ORDER BY 1`, [orgId]);
  return rows.map(({ content }) => content);
}

/** The requests name the rows of `owner`. */
function generateRequests(route: Route) {
  const numRuns = route.url.includes('/:') ? 40 : 8;
  return fc.sample(createRequestArbitrary(route, owner.knownIds), { seed: 1, numRuns });
}

interface CallerCase {
  name: string;
  session: ApiSession;
  allowedRules: AccessRule[];
  refusal: string;
}

const CALLERS: CallerCase[] = [
  { name: 'nobody', session: anonymous, allowedRules: ['public'], refusal: 'unauthenticated' },
  {
    name: 'the holder of an author proof',
    session: createApiSession(server.url, owner.admin.authorProof),
    allowedRules: ['public'],
    refusal: 'unauthenticated',
  },
  {
    name: 'an account without an organisation',
    session: await registerAccount(),
    allowedRules: ['public', 'account'],
    refusal: 'no_organisation',
  },
  {
    name: 'a monitor',
    session: owner.monitor,
    allowedRules: ['public', 'account', 'member'],
    refusal: 'forbidden',
  },
  {
    name: 'a deactivated monitor',
    session: await deactivateMember(await enrolMonitor(owner.admin)),
    allowedRules: ['public', 'account'],
    refusal: 'member_deactivated',
  },
  {
    name: 'a deactivated admin',
    session: await deactivateMember(await enrolAdmin()),
    allowedRules: ['public', 'account'],
    refusal: 'member_deactivated',
  },
  {
    name: 'a read-only key',
    session: createApiSession(server.url, owner.readKey),
    allowedRules: ['public', 'reader'],
    refusal: 'forbidden',
  },
];

describe.each(routes)('$method $url', (route) => {
  test('states an access rule', () => {
    expect(route.access).toBeDefined();
  });

  test.each(CALLERS)('applies its rule to $name', async ({ session, allowedRules, refusal }) => {
    const path = buildRoutePath(route, [randomUUID()]);
    const { body } = await session.sendRequest<Problem>(route.method, path);
    const outcome = REFUSALS.includes(body.code) ? body.code : 'allowed';
    expect(outcome).toBe(allowedRules.includes(route.access!) ? 'allowed' : refusal);
  });

  test("neither shows nor changes anything for another organisation's admin", async () => {
    const orgId = owner.admin.organisation.id;
    const rowsBefore = await dumpOrganisation(orgId);
    for (const { path, body } of generateRequests(route)) {
      const response = await outsider.admin.sendRequest(route.method, path, body);
      expect(JSON.stringify(response.body)).not.toMatch(new RegExp(`${PRIVATE_NAME}|${orgId}`));
    }
    expect(await dumpOrganisation(orgId)).toEqual(rowsBefore);
  });
});

describe.each(routes.filter(({ access }) => access === 'member'))('$method $url', (route) => {
  test("neither shows nor changes a monitor's records for another monitor", async () => {
    const colleague = await enrolMonitor(owner.admin);
    const recordsBefore = await listServerRecords(owner.monitor);
    for (const { path, body } of generateRequests(route)) {
      const response = await colleague.sendRequest(route.method, path, body);
      expect(JSON.stringify(response.body)).not.toContain(recordsBefore[0]!.occurredAt);
    }
    expect(await listServerRecords(owner.monitor)).toEqual(recordsBefore);
  });
});

test('only the listed routes are open to callers other than admins', () => {
  const openRoutes = routes
    .filter(({ access }) => access !== 'admin')
    .map(({ access, method, url }) => `${access}: ${method} ${url}`);
  expect(openRoutes.sort()).toMatchInlineSnapshot(`
    [
      "account: POST /orgs",
      "member: DELETE /records/:id",
      "member: GET /bounds",
      "member: GET /config",
      "member: GET /configs/:id",
      "member: GET /me",
      "member: GET /records",
      "member: GET /records/:id",
      "member: GET /results",
      "member: GET /sites",
      "member: GET /species",
      "member: GET /species/search",
      "member: GET /sync",
      "member: GET /sync/records",
      "member: PATCH /me",
      "member: POST /records::batch",
      "member: POST /sync/check",
      "public: GET /downloads",
      "public: GET /health",
      "public: GET /join",
      "public: GET /openapi.json",
      "public: POST /auth/login",
      "public: POST /auth/logout",
      "public: POST /auth/password-reset",
      "public: POST /auth/redeem",
      "public: POST /auth/refresh",
      "public: POST /auth/register",
      "public: POST /held-records",
      "public: POST /shared-report",
      "public: POST /sync",
      "reader: GET /aggregates",
      "reader: GET /exports/:name",
      "reader: GET /feed",
      "reader: GET /reports",
    ]
  `);
});

test('a read-only key reaches only GET routes', () => {
  const methods = routes.filter(({ access }) => access === 'reader').map(({ method }) => method);
  expect(new Set(methods)).toEqual(new Set(['GET']));
});

test('a route that states no rule cannot be registered', () => {
  const api = Fastify();
  enforceAccessRules(api, server.services);
  expect(() => api.get('/open', () => 'secret')).toThrow('GET /open declares no config.access');
});

test('a demotion holds from the next request, and is not reported as a deactivation', async () => {
  const secondAdmin = await enrolAdmin();
  await secondAdmin.fetchBody('GET', '/members');
  await owner.admin.fetchBody('PATCH', `/members/${secondAdmin.member.id}`, { role: 'monitor' });
  const { body } = await secondAdmin.sendRequest('GET', '/members');
  expect(body).toMatchObject({ status: 403, code: 'forbidden' });
});
