/** Fetches each cached resource whose revision differs from the manifest's. */
import type { SyncManifest } from '@catch/domain/api/sync';
import type { FormConfig } from '@catch/domain/forms/form';
import { ClientError } from '../errors';
import {
  isBounds,
  isFormConfig,
  isMembership,
  isSiteList,
  isSiteResults,
  isSpeciesList,
} from '../http/reply-guards';
import type { Documents } from '../store/documents';
import { getProfile, updateProfile } from '../store/profiles';
import type { SyncContext } from './sync-context';

type DownloadContext = Pick<SyncContext, 'store' | 'profileId' | 'sendRequest'>;
type ResourceName = 'sites' | 'species' | 'bounds' | 'results';
type Content<Name extends ResourceName> = Documents[Name]['content'];

interface Resource<Name extends ResourceName> {
  isReply: (body: unknown) => body is Content<Name>;
  mergeContent?: (fetched: Content<Name>, cached: Content<Name>) => Content<Name>;
}

const RESOURCES: { [Name in ResourceName]: Resource<Name> } = {
  sites: { isReply: isSiteList, mergeContent: retireMissingEntries },
  species: { isReply: isSpeciesList, mergeContent: retireMissingEntries },
  bounds: { isReply: isBounds },
  results: { isReply: isSiteResults },
};

/** Only a restored server lacks an entry. Records and drafts on this device may still use it. */
function retireMissingEntries<Entry extends { id: string; active: boolean }>(
  fetched: Entry[],
  cached: Entry[],
): Entry[] {
  const fetchedIds = new Set(fetched.map((entry) => entry.id));
  const missing = cached.filter((entry) => !fetchedIds.has(entry.id));
  return [...fetched, ...missing.map((entry) => ({ ...entry, active: false }))];
}

export async function downloadResource<Name extends ResourceName>(
  { store, profileId, sendRequest }: DownloadContext,
  manifest: SyncManifest,
  name: Name,
): Promise<void> {
  const revision = manifest.revisions[name];
  const getCached = (): Documents[Name] | undefined => store.getRow(name, { profileId });
  if (getCached()?.revision === revision) return;

  const { isReply, mergeContent } = RESOURCES[name];
  const fetched = await sendRequest({ method: 'GET', path: `/${name}`, isReply });
  await store.commit((transaction) => {
    const cached = getCached();
    const content = cached && mergeContent ? mergeContent(fetched, cached.content) : fetched;
    transaction.putDocument(name, { profileId }, { revision, content } as Documents[Name]);
  });
}

/** Forms are identified by id, because a restored server may use a version number again. */
export async function downloadConfig(
  { store, profileId, sendRequest }: DownloadContext,
  configId: string,
): Promise<void> {
  const key = { profileId, id: configId };
  if (store.getRow('config', key)) return;
  const config = await sendRequest({
    method: 'GET',
    path: `/configs/${encodeURIComponent(configId)}`,
    isReply: (body): body is FormConfig => isFormConfig(body) && body.id === configId,
  });
  await store.commit((transaction) => transaction.putDocument('config', key, config));
}

export async function activateNewestConfig(context: DownloadContext, { configId }: SyncManifest) {
  const { store, profileId } = context;
  await downloadConfig(context, configId);
  if (getProfile(store, profileId).configId === configId) return;
  await store.commit((transaction) => updateProfile(store, transaction, profileId, { configId }));
}

export async function downloadMembership(
  { store, profileId, sendRequest }: DownloadContext,
  manifest: SyncManifest,
): Promise<void> {
  const membershipRevision = manifest.revisions.membership;
  const profile = getProfile(store, profileId);
  if (profile.membershipRevision === membershipRevision) return;

  const membership = await sendRequest({ method: 'GET', path: '/me', isReply: isMembership });
  const { member, organisation, authorProof } = membership;
  if (member.id !== profile.member.id) {
    throw new ClientError(
      'foreign_reply',
      `GET /me names member ${member.id}, not this profile's.`,
    );
  }
  const changes = { member, organisation, authorProof, membershipRevision };
  await store.commit((transaction) => updateProfile(store, transaction, profileId, changes));
}
