/** Calls the HTTP API as an outside client would. */
import { randomUUID } from 'node:crypto';
import type { CountryPreset } from '@catch/domain/accounts';
import type { Tokens } from '@catch/domain/api/auth';
import type { Membership } from '@catch/domain/api/members';
import type { Mail } from '@catch/server/services';

export const TEST_PASSWORD = 'correct horse battery';

export interface ApiResponse<Body> {
  status: number;
  headers: Headers;
  /** Parsed if the reply is JSON, else its text. */
  body: Body;
}

export type ApiSession = ReturnType<typeof createApiSession>;
export type MemberSession = Awaited<ReturnType<typeof openMemberSession>>;

export function createApiSession(serverUrl: string, accessToken?: string) {
  async function sendRequest<Body>(
    method: string,
    path: string,
    payload?: unknown,
  ): Promise<ApiResponse<Body>> {
    const headers = new Headers(accessToken ? { authorization: `Bearer ${accessToken}` } : {});
    const isFile = payload instanceof Uint8Array;
    if (payload !== undefined)
      headers.set('content-type', isFile ? 'application/octet-stream' : 'application/json');
    const response = await fetch(serverUrl + path, {
      method,
      headers,
      body: isFile ? new Uint8Array(payload) : JSON.stringify(payload),
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    const body = (isJson ? await response.json() : await response.text()) as Body;
    return { status: response.status, headers: response.headers, body };
  }

  /** Returns the reply's body, and throws unless the status is 2xx. */
  async function fetchBody<Body>(method: string, path: string, payload?: unknown): Promise<Body> {
    const { status, body } = await sendRequest<Body>(method, path, payload);
    if (status >= 300)
      throw new Error(`${method} ${path} answered ${status}: ${JSON.stringify(body)}`);
    return body;
  }

  return { serverUrl, sendRequest, fetchBody };
}

export async function openMemberSession(serverUrl: string, tokens: Tokens) {
  const session = createApiSession(serverUrl, tokens.accessToken);
  return { ...session, tokens, ...(await session.fetchBody<Membership>('GET', '/me')) };
}

interface OrganisationOptions {
  name?: string;
  countryPreset?: CountryPreset;
  email?: string;
  password?: string;
}

/** Registers an account and an organisation, and returns the session of its admin. */
export async function registerOrganisation(
  serverUrl: string,
  options: OrganisationOptions = {},
): Promise<MemberSession> {
  const {
    name = 'Test Fisheries',
    countryPreset = 'KE',
    email = `admin-${randomUUID()}@example.org`,
    password = TEST_PASSWORD,
  } = options;
  const tokens = await createApiSession(serverUrl).fetchBody<Tokens>('POST', '/auth/register', {
    email,
    password,
  });
  await createApiSession(serverUrl, tokens.accessToken).fetchBody('POST', '/orgs', {
    name,
    countryPreset,
  });
  return openMemberSession(serverUrl, tokens);
}

/** Adds a monitor without an email, and returns the code on their card. */
export async function issueCard(admin: ApiSession, displayName: string): Promise<string> {
  const { code } = await admin.fetchBody<{ code: string }>('POST', '/members', {
    displayName,
    role: 'monitor',
  });
  return code;
}

export async function enrolMonitor(
  admin: ApiSession,
  displayName = 'Amina',
): Promise<MemberSession> {
  const code = await issueCard(admin, displayName);
  const tokens = await createApiSession(admin.serverUrl).fetchBody<Tokens>('POST', '/auth/redeem', {
    code,
  });
  return openMemberSession(admin.serverUrl, tokens);
}

/** Returns the code in the newest of `messages` that was sent to `email`. */
export function findMailedCode(messages: Mail[], email: string): string {
  const message = messages.findLast(({ to }) => to === email);
  const code = /code=([\w-]+)/.exec(message?.text ?? '')?.[1];
  if (!code) throw new Error(`No mail to ${email} holds a code.`);
  return code;
}

export function createEmailAddress(): string {
  return `member-${randomUUID()}@example.org`;
}

/** Invites a member, and redeems the code that arrives in `messages`. */
export async function enrolByMail(
  admin: ApiSession,
  messages: Mail[],
  { email = createEmailAddress(), role = 'monitor' } = {},
): Promise<MemberSession> {
  await admin.fetchBody('POST', '/members', { email, role });
  const tokens = await createApiSession(admin.serverUrl).fetchBody<Tokens>('POST', '/auth/redeem', {
    code: findMailedCode(messages, email),
    password: TEST_PASSWORD,
  });
  return openMemberSession(admin.serverUrl, tokens);
}
