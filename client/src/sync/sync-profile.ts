/** One sync of one profile: uploads the outbox, then downloads each changed resource. */
import type { SyncManifest } from '@catch/domain/api/sync';
import { formatInstant, MINUTE_MS } from '@catch/domain/time';
import { ClientError, hasErrorCode, hasProblemCode } from '../errors';
import { isMembership, isRefreshedManifest, isSyncManifest } from '../http/reply-guards';
import type { SyncStatus } from '../model';
import { getProfile, getSyncState, updateProfile, updateSyncState } from '../store/profiles';
import { activateNewestConfig, downloadMembership, downloadResource } from './download-catalogue';
import { holdRejectedRecords, holdRecordsOfUnknownAuthor } from './held-records';
import { pullRecords } from './pull-records';
import { reconcileRecords, startReconciliation } from './reconcile';
import type { SyncContext } from './sync-context';
import { uploadOutbox } from './upload-outbox';

/** For this long after a sync, the link and the access token are assumed to work. */
const RECENT_CONTACT_MS = 15 * MINUTE_MS;

type SyncFailure = NonNullable<SyncStatus['failure']>;

interface SyncStep {
  direction: SyncFailure['step'];
  run: () => Promise<unknown>;
}

interface StepFailure extends Pick<SyncStep, 'direction'> {
  error: unknown;
}

/** Never rejects. Returns the first failure, if any step failed. */
export async function syncProfile(context: SyncContext): Promise<SyncFailure | undefined> {
  let failures = await runSteps(context, listSteps(context));
  if (failures.some(({ error }) => hasProblemCode(error, 'revision_unknown'))) {
    const restart: SyncStep = { direction: 'upload', run: () => startReconciliation(context) };
    failures = await runSteps(context, [restart, ...listSteps(context)]);
  }
  if (failures.some(({ error }) => hasErrorCode(error, 'session_expired'))) {
    // The expired session is the failure to report, and the next sync tries this again.
    await holdRecordsOfUnknownAuthor(context).catch(() => undefined);
  }
  const [failure] = failures;
  if (!failure) return undefined;
  const code = failure.error instanceof ClientError ? failure.error.code : 'problem';
  return { code, step: failure.direction };
}

function listSteps(context: SyncContext): SyncStep[] {
  let manifestReply: Promise<SyncManifest> | undefined;
  const getManifest = () => (manifestReply ??= fetchManifest(context));
  const upload = (run: (context: SyncContext) => unknown): SyncStep => ({
    direction: 'upload',
    run: async () => run(context),
  });
  const download = (run: (context: SyncContext, manifest: SyncManifest) => unknown): SyncStep => ({
    direction: 'download',
    async run() {
      const manifest = await getManifest();
      // A download that the disk cannot store would waste airtime.
      await context.store.flushDeferredWrites();
      return run(context, manifest);
    },
  });
  return [
    upload(() => sendOutbox(context, getManifest)),
    upload(holdRejectedRecords),
    download(downloadMembership),
    download((_, manifest) => downloadResource(context, manifest, 'sites')),
    download((_, manifest) => downloadResource(context, manifest, 'species')),
    download(activateNewestConfig),
    download(pullChangedRecords),
    download((_, manifest) => downloadResource(context, manifest, 'bounds')),
    download((_, manifest) => downloadResource(context, manifest, 'results')),
    upload(uploadLanguage),
  ];
}

/** After a failed step, later ones are skipped only if they would fail in the same way. */
async function runSteps(context: SyncContext, steps: SyncStep[]): Promise<StepFailure[]> {
  const failures: StepFailure[] = [];
  const finish: SyncStep = {
    direction: 'download',
    run: async () => failures.length === 0 && recordSuccess(context),
  };
  for (const { direction, run } of [...steps, finish]) {
    try {
      await run();
    } catch (error) {
      failures.push({ direction, error });
      if (affectsEveryRequest(error)) break;
    }
  }
  return failures;
}

function affectsEveryRequest(error: unknown): boolean {
  return (
    hasErrorCode(error, 'network', 'timeout', 'session_expired') ||
    ['unauthenticated', 'member_deactivated', 'revision_unknown', 'rate_limited'].some((code) =>
      hasProblemCode(error, code),
    )
  );
}

async function sendOutbox(context: SyncContext, probeServer: () => Promise<unknown>) {
  const { store, profileId } = context;
  if (getSyncState(store, profileId).isReconciling) await reconcileRecords(context);
  if (countOutbox(context) === 0) return;
  // A small request goes first where a batch would probably fail. That saves airtime, and leaves
  // the records unattempted, so that deleting one needs no withdrawal.
  if (!isServerLikelyToAccept(context)) await probeServer();
  await uploadOutbox(context);
}

function isServerLikelyToAccept({ store, clock, profileId }: SyncContext): boolean {
  const { lastConfigCheckAt } = getSyncState(store, profileId);
  return (
    store.getRow('connectivity')?.isOnline === true &&
    getProfile(store, profileId).sessionState === 'active' &&
    store.getRow('syncActivity', { profileId })?.failure?.code !== 'timeout' &&
    lastConfigCheckAt !== undefined &&
    clock.readClock().nowMs - Date.parse(lastConfigCheckAt) < RECENT_CONTACT_MS
  );
}

async function fetchManifest(context: SyncContext): Promise<SyncManifest> {
  const { store, clock, profileId } = context;
  const manifest = await clock.learnOffset(() => requestManifest(context));
  await store.commitOrDefer((transaction) => {
    if (getProfile(store, profileId).sessionState !== 'active') {
      updateProfile(store, transaction, profileId, { sessionState: 'active' });
    }
    updateSyncState(store, transaction, profileId, {
      lastConfigCheckAt: manifest.serverTime,
      knownRevision: manifest.revisions.records,
    });
  });
  return manifest;
}

/** An expired access token is replaced in the same request, which saves two round trips. */
async function requestManifest(context: SyncContext): Promise<SyncManifest> {
  const { store, clock, sessions, profileId, sendRequest } = context;
  const query = { revision: getSyncState(store, profileId).knownRevision };
  const refresh = { method: 'POST', path: '/sync', query, isReply: isRefreshedManifest };
  return (
    (await sessions.refreshIfExpired(profileId, clock.readClock().nowMs, refresh)) ??
    sendRequest({ method: 'GET', path: '/sync', query, isReply: isSyncManifest })
  );
}

async function pullChangedRecords(context: SyncContext): Promise<void> {
  const syncState = getSyncState(context.store, context.profileId);
  // A restored server's older copies must not replace records that have yet to be sent again.
  if (syncState.isReconciling) return;
  if (syncState.pulledRevision === syncState.knownRevision) return;
  const initialOutboxCount = countOutbox(context);
  await pullRecords(context);
  // A pull can queue a withdrawal, or a report whose held record has been accepted.
  if (countOutbox(context) > initialOutboxCount) await uploadOutbox(context);
}

function countOutbox({ store, profileId }: SyncContext): number {
  return store.countRows('record', { profileId, category: 'outbox' });
}

async function uploadLanguage({ store, profileId, sendRequest }: SyncContext): Promise<void> {
  const { language, isLanguageUnsent } = getProfile(store, profileId);
  if (!isLanguageUnsent) return;
  await sendRequest({ method: 'PATCH', path: '/me', body: { language }, isReply: isMembership });
  await store.commit((transaction) => {
    if (getProfile(store, profileId).language !== language) return;
    updateProfile(store, transaction, profileId, { isLanguageUnsent: false });
  });
}

function recordSuccess({ store, clock, profileId }: SyncContext): Promise<void> {
  const lastSyncAt = formatInstant(clock.readClock().nowMs);
  return store.commit((transaction) =>
    updateSyncState(store, transaction, profileId, { lastSyncAt }),
  );
}
