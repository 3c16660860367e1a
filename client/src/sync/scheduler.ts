/** Decides when each profile syncs. Profiles sync concurrently, each with one run at a time. */
import { MINUTE_MS, SECOND_MS } from '@catch/domain/time';
import type { ClientContext } from '../context';
import { listSignedInProfiles } from '../store/profiles';
import { createBatchSizer } from './batch-sizer';
import type { SyncContext } from './sync-context';
import { syncProfile } from './sync-profile';

const SYNC_INTERVAL_MS = 15 * MINUTE_MS;
const MIN_BACKOFF_MS = 30 * SECOND_MS;
const MAX_BACKOFF_MS = 15 * MINUTE_MS;

export function createScheduler(context: ClientContext) {
  const runners = new Map<string, ReturnType<typeof createRunner>>();
  const lifecycle = { isForeground: true, isClosed: false };

  function requestSync(profileId: string): Promise<void> {
    const runner =
      runners.get(profileId) ?? createRunner(createSyncContext(context, profileId), lifecycle);
    runners.set(profileId, runner);
    return runner.requestRun();
  }

  async function syncNow(): Promise<void> {
    await Promise.all(listSignedInProfiles(context.store).map(({ id }) => requestSync(id)));
  }

  function setForeground(isForeground: boolean): void {
    if (isForeground === lifecycle.isForeground) return;
    lifecycle.isForeground = isForeground;
    context.clock.setForeground(isForeground);
    if (isForeground) void syncNow();
  }

  /** Connectivity starts a sync and never forbids one, because platforms misreport it. */
  function setOnline(isOnline: boolean): void {
    context.store.setTransient('connectivity', {}, { isOnline });
    if (!isOnline) return;
    // A link is often reported before it works, so a failure now must be retried soon.
    for (const runner of runners.values()) runner.resetBackoff();
    void syncNow();
  }

  async function close(): Promise<void> {
    lifecycle.isClosed = true;
    await Promise.all([...runners.values()].map((runner) => runner.stopRunning()));
  }

  return { requestSync, syncNow, setForeground, setOnline, close };
}

function createSyncContext(context: ClientContext, profileId: string): SyncContext {
  const sendRequest = context.sessions.createSender(profileId);
  return { ...context, profileId, sendRequest, batchSizer: createBatchSizer() };
}

function getNextDelay(failureCount: number): number {
  if (failureCount === 0) return SYNC_INTERVAL_MS;
  return Math.min(MIN_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
}

function createRunner(
  context: SyncContext,
  lifecycle: { readonly isForeground: boolean; readonly isClosed: boolean },
) {
  const { store, profileId, services } = context;
  let activeLoop: Promise<void> | undefined;
  let isRunRequested = false;
  let failureCount = 0;
  let cancelTimer: (() => void) | undefined;

  function canRun(): boolean {
    return !lifecycle.isClosed && store.getRow('profile', { profileId })?.isSignedOut === false;
  }

  function scheduleNextRun(): void {
    cancelTimer = services.clock.startTimer(getNextDelay(failureCount), () => {
      if (lifecycle.isForeground) void requestRun();
    });
  }

  async function runWhileRequested(): Promise<void> {
    let failure = store.getRow('syncActivity', { profileId })?.failure;
    do {
      isRunRequested = false;
      store.setTransient('syncActivity', { profileId }, { isSyncing: true, failure });
      failure = await syncProfile(context);
    } while (isRunRequested && canRun());

    activeLoop = undefined;
    failureCount = failure ? failureCount + 1 : 0;
    if (canRun()) scheduleNextRun();
    store.setTransient('syncActivity', { profileId }, { isSyncing: false, failure });
  }

  /** Resolves at the end of a run that started after this call. */
  async function requestRun(): Promise<void> {
    if (!canRun()) return;
    cancelTimer?.();
    isRunRequested = true;
    // Starting in a microtask lets requests of the same tick share one run.
    activeLoop ??= Promise.resolve().then(runWhileRequested);
    await activeLoop;
  }

  async function stopRunning(): Promise<void> {
    cancelTimer?.();
    await activeLoop;
  }

  return { requestRun, stopRunning, resetBackoff: () => (failureCount = 0) };
}
