/** Checks the shape of each reply that the client stores. Unknown properties are allowed. */
import type { Tokens } from '@catch/domain/api/auth';
import type { Problem } from '@catch/domain/api/common';
import type { Membership, Organisation } from '@catch/domain/api/members';
import type { LandingSite } from '@catch/domain/api/sites';
import type { Species, Taxon } from '@catch/domain/api/species';
import type { SiteResults } from '@catch/domain/api/summary';
import type {
  BatchReply,
  HeldRecordsReply,
  RecordChanges,
  RecordCheckReply,
  RefreshedManifest,
  SyncManifest,
} from '@catch/domain/api/sync';
import type { FormConfig } from '@catch/domain/forms/form';
import type { PlausibilityBounds } from '@catch/domain/plausibility/bounds';
import { array, boolean, mixed, number, object, string, type Schema } from 'yup';
import { isInstant } from '../json';
import { hasRecordShape } from '../store/stored-record';

export type ReplyGuard<Reply> = (body: unknown) => body is Reply;

function createGuard<Reply>(schema: Schema): ReplyGuard<Reply> {
  return (body): body is Reply => body !== undefined && schema.isValidSync(body, { strict: true });
}

const text = string().defined();
const numeric = number().required();
const instant = mixed(isInstant).required();
const anyObject = object().required();

const organisation = object({ id: text, name: text, utcOffsetMinutes: numeric, currency: text });
const site = object({ id: text, name: text, active: boolean().required() });
const catchRecord = object({
  flags: array(text).required(),
  reports: array(object({ id: text, message: text })),
}).test((record) => record === undefined || hasRecordShape(record));

export const isProblem = createGuard<Problem>(object({ status: numeric, code: text, title: text }));

export const isTokens = createGuard<Tokens>(
  object({ accessToken: text, accessTokenExpiresAt: instant, refreshToken: text }),
);

export const isOrganisation = createGuard<Organisation>(organisation);

export const isMembership = createGuard<Membership>(
  object({
    member: object({ id: text, displayName: text, role: text, language: text }).required(),
    organisation: organisation.required(),
    authorProof: text,
  }),
);

export const isSyncManifest = createGuard<SyncManifest>(
  object({
    serverTime: instant,
    configId: text,
    revisions: object({
      membership: text,
      sites: text,
      species: text,
      bounds: text,
      results: text,
      records: text,
    }).required(),
  }),
);

export function isRefreshedManifest(body: unknown): body is RefreshedManifest {
  return isSyncManifest(body) && isTokens(body);
}

export const isFormConfig = createGuard<FormConfig>(
  object({
    id: text,
    version: numeric,
    fields: array(
      object({ key: text, type: text, level: text, labels: anyObject, prompts: anyObject }),
    ).required(),
  }),
);

export const isSite = createGuard<LandingSite>(site);

export const isSiteList = createGuard<LandingSite[]>(array(site));

export const isSpeciesList = createGuard<Species[]>(
  array(object({ id: text, localNames: anyObject, active: boolean().required() })),
);

export const isTaxonList = createGuard<Taxon[]>(
  array(object({ valid_AphiaID: numeric, valid_name: text, commonNames: anyObject })),
);

export const isBounds = createGuard<PlausibilityBounds>(
  object({ sites: anyObject, organisation: anyObject, groups: anyObject }),
);

export const isSiteResults = createGuard<SiteResults>(
  object({ sites: array(object({ landingSiteId: text })).required() }),
);

export const isBatchReply = createGuard<BatchReply>(
  object({
    results: array(
      object({ id: text, status: text.oneOf(['sent', 'rejected']), record: catchRecord }),
    ).required(),
    withdrawn: array(text),
    reported: array(text),
    serverTime: instant,
    previousRevision: text,
    revision: text,
  }),
);

export const isRecordChanges = createGuard<RecordChanges>(
  object({ records: array(catchRecord).required(), nextCursor: text.nullable(), revision: text }),
);

export const isRecordCheckReply = createGuard<RecordCheckReply>(
  object({ missing: array(text).required(), revision: text }),
);

export const isHeldRecordsReply = createGuard<HeldRecordsReply>(
  object({ held: array(text).required(), isAuthorKnown: boolean().required() }),
);
