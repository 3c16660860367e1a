import { registerOrganisation } from '@catch/dev/testing/api-session';
import { createSurvey } from '@catch/dev/testing/survey';
import { test } from '@catch/dev/testing/survey-test';
import type { TestServer } from '@catch/dev/testing/test-server';
import { expect, vi } from 'vitest';
import { createAggregationTrigger, startAggregationSchedule } from './schedule';

function createScheduler({ database }: TestServer) {
  let nowMs = 0;
  const logger = { error: vi.fn<() => void>() };
  const runIfDue = createAggregationTrigger({ database, clock: { now: () => nowMs } }, logger);
  function triggerAt(instant: string) {
    nowMs = Date.parse(instant);
    return runIfDue();
  }
  return { logger, triggerAt };
}

/** Makes the job fail for one organisation during `action`. */
async function runWithFailure(
  { database: { pool } }: TestServer,
  orgId: string,
  action: () => Promise<void>,
) {
  await pool.query(
    `ALTER TABLE aggregation_runs ADD CONSTRAINT fault CHECK (org_id <> '${orgId}')`,
  );
  await action();
  await pool.query('ALTER TABLE aggregation_runs DROP CONSTRAINT fault');
}

test('catches up when the server starts', async ({
  server: { database },
  survey,
  onTestFinished,
}) => {
  const clock = { now: () => Date.parse('2024-03-11T09:00Z') };
  onTestFinished(startAggregationSchedule({ database, clock }, console));
  await expect
    .poll(survey.readAggregates, { timeout: 30_000 })
    .toMatchObject({ asOf: '2024-03-10' });
});

test('runs next at 00:30 UTC', async ({ server, survey }) => {
  const { triggerAt } = createScheduler(server);
  await triggerAt('2024-03-11T09:00Z');
  await triggerAt('2024-03-12T00:29Z');
  expect(await survey.readAggregates()).toMatchObject({ asOf: '2024-03-10' });
  await triggerAt('2024-03-12T00:30Z');
  expect(await survey.readAggregates()).toMatchObject({ asOf: '2024-03-11' });
});

test('logs a failure and retries five minutes later', async ({ server, survey }) => {
  const { logger, triggerAt } = createScheduler(server);
  await runWithFailure(server, survey.admin.organisation.id, () => triggerAt('2024-03-11T00:30Z'));
  expect(logger.error).toHaveBeenCalledOnce();
  await triggerAt('2024-03-11T00:35Z');
  expect(await survey.readAggregates()).toMatchObject({ asOf: '2024-03-10' });
});

test("one organisation's failure does not stop the next", async ({ server, survey }) => {
  const nextSurvey = await createSurvey(await registerOrganisation(server.url));
  const { triggerAt } = createScheduler(server);
  await runWithFailure(server, survey.admin.organisation.id, () => triggerAt('2024-03-11T00:30Z'));
  expect(await nextSurvey.readAggregates()).toMatchObject({ asOf: '2024-03-10' });
});
