import { hasErrorCode } from '@catch/client/errors';
import { createRandom } from '@catch/dev/random';
import { registerOrganisation, TEST_PASSWORD } from '@catch/dev/testing/api-session';
import { openTestClient } from '@catch/dev/testing/test-client';
import { ANY_ROUTE, dropReply, UPLOAD_ROUTE } from '@catch/dev/testing/test-link';
import { startTestServer } from '@catch/dev/testing/test-server';
import { getMonth } from '@catch/domain/calendar';
import { expect, onTestFinished, test } from 'vitest';
import { groupRows } from './csv-rows';
import { createKenyanSurvey, readKenyanLandings } from './kenya';

const DROPPED_REPLY_SHARE = 0.25;
const MAX_SYNC_ATTEMPTS = 100;

function ignoreNetworkError(error: unknown): void {
  if (!hasErrorCode(error, 'network')) throw error;
}

test('the Kenyan landings reach PostgreSQL exactly once over a link that drops replies', async () => {
  const server = await startTestServer();
  onTestFinished(server.stop);
  const landings = readKenyanLandings();
  server.clock.setTime(landings[0]!.date);
  const survey = await createKenyanSurvey(await registerOrganisation(server.url), landings);
  const phone = await openTestClient(server);
  onTestFinished(() => phone.close());
  const { accounts, records, sync, views } = phone.client;
  const credentials = { email: survey.admin.member.email!, password: TEST_PASSWORD };
  await accounts.signIn(credentials);

  const random = createRandom(1);
  const droppedRoutes: string[] = [];
  phone.link.intercept('POST /auth/login', (_request, forward) => forward());
  phone.link.intercept(ANY_ROUTE, (request, forward) => {
    if (random.pickFraction() >= DROPPED_REPLY_SHARE) return forward();
    droppedRoutes.push(request.route);
    return dropReply(request, forward);
  });

  async function syncUntilSent() {
    for (let attempt = 0; attempt < MAX_SYNC_ATTEMPTS; attempt += 1) {
      // The survey has gaps that are longer than a session lasts.
      if (views.activeProfile.getSnapshot()?.sessionState === 'expired')
        await accounts.signIn(credentials).catch(ignoreNetworkError);
      await sync.syncNow();
      if (views.syncStatus.getSnapshot().pendingCount === 0) return;
    }
  }

  for (const monthLandings of groupRows(landings, ({ date }) => getMonth(date)).values()) {
    phone.link.setOnline(false);
    for (const upload of monthLandings.map(survey.buildUpload)) {
      const { capturedAt, updatedAt: _updatedAt, configVersion: _configVersion, ...input } = upload;
      server.clock.setTime(Math.max(server.clock.now(), Date.parse(capturedAt)));
      await records.saveRecord({ ...input, id: records.createRecordId() });
    }
    phone.link.setOnline(true);
    await syncUntilSent();
  }

  const { rows } = await server.database.pool.query(`
    SELECT (SELECT count(*) FROM records) AS "recordCount", count(*) AS "lineCount",
      sum((line -> 'values' ->> 'weight')::numeric)::text AS "weightKg"
    FROM records, jsonb_array_elements(lines) line`);
  expect(rows).toEqual([{ recordCount: 2728, lineCount: 7258, weightKg: '6607.6004' }]);
  expect(views.syncStatus.getSnapshot()).toMatchObject({ pendingCount: 0, rejectedCount: 0 });
  expect(droppedRoutes.filter((route) => route === UPLOAD_ROUTE).length).toBeGreaterThan(10);
});
