/** Reading and reviewing the records that the server holds. */
import { Type, type Static } from 'typebox';
import { MAX_QUEUE_COUNT, MAX_RECORDS_PER_DECISION, RECORD_FLAGS } from '../records/record';
import {
  CatchRecordSchema,
  Message,
  RawAnswers,
  RawLine,
  RecordVersionSchema,
} from './catch-record';
import { allowNull, Instant, LocalDate, Uuid } from './common';

const MAX_PAGE_SIZE = 250;

export const RecordFilters = Type.Object({
  from: Type.Optional(LocalDate),
  to: Type.Optional(LocalDate),
  siteId: Type.Optional(Uuid),
  memberId: Type.Optional(Uuid),
  speciesId: Type.Optional(Type.String({ maxLength: 64 })),
  flag: Type.Optional(Type.Enum(RECORD_FLAGS)),
  excluded: Type.Optional(Type.Boolean()),
  needsReview: Type.Optional(Type.Boolean()),
});
export type RecordFilters = Static<typeof RecordFilters>;

export const RecordQuery = Type.Object({
  ...RecordFilters.properties,
  limit: Type.Optional(Type.Integer({ minimum: 1, maximum: MAX_PAGE_SIZE })),
  cursor: Type.Optional(Type.String({ pattern: '^-?\\d{1,15}_[0-9a-f-]{36}$' })),
});
export type RecordQuery = Static<typeof RecordQuery>;

const ChangeCount = Type.Integer({
  minimum: 0,
  description: "The number of entries in the record's history.",
});

export const ListedRecord = Type.Object({
  ...CatchRecordSchema.properties,
  needsReview: Type.Boolean(),
  changeCount: ChangeCount,
  duplicatedRecord: Type.Optional(
    Type.Object(CatchRecordSchema.properties, {
      description: 'The record of which this one is a possible duplicate.',
    }),
  ),
});
export type ListedRecord = Static<typeof ListedRecord>;

export const RecordPage = Type.Object({
  records: Type.Array(ListedRecord),
  nextCursor: allowNull(Type.String()),
});
export type RecordPage = Static<typeof RecordPage>;

export const HistoryEntry = Type.Object({
  action: Type.Enum(
    [
      'amended',
      'withdrawn',
      'reported',
      'lateUpload',
      'lateWithdrawal',
      'corrected',
      'excluded',
      'included',
      'kept',
      'restored',
      'answered',
      'recovered',
      'correctionResent',
    ],
    { description: 'A late upload or withdrawal left the record as it was.' },
  ),
  actorId: Uuid,
  actorName: Type.String(),
  changedAt: Instant,
  reason: Type.Optional(Type.String({ description: 'Or the text of a report or its answer.' })),
  before: Type.Optional(RecordVersionSchema),
  after: Type.Optional(RecordVersionSchema),
});
export type HistoryEntry = Static<typeof HistoryEntry>;

export const RecordDetail = Type.Object({
  ...ListedRecord.properties,
  history: Type.Array(HistoryEntry, { description: 'Oldest first.' }),
});
export type RecordDetail = Static<typeof RecordDetail>;

const BasedOn = Type.Optional(
  Type.Integer({ description: 'The `changeCount` that the admin saw. 409 if it has changed.' }),
);

export const Correction = Type.Object(
  {
    reason: Message,
    basedOn: BasedOn,
    excluded: Type.Optional(Type.Boolean()),
    landingSiteId: Type.Optional(Uuid),
    occurredAt: Type.Optional(Instant),
    values: Type.Optional(RawAnswers),
    lines: Type.Optional(Type.Array(RawLine)),
  },
  { description: "Each property that is given replaces the record's as a whole." },
);
export type Correction = Static<typeof Correction>;

export const ReviewRequest = Type.Object({
  decision: Type.Enum(['keep', 'exclude', 'restore'], {
    description: '`keep` leaves a record as it is. `restore` undoes a withdrawal or an exclusion.',
  }),
  reason: Message,
  records: Type.Array(Type.Object({ id: Uuid, basedOn: BasedOn }), {
    minItems: 1,
    maxItems: MAX_RECORDS_PER_DECISION,
  }),
});
export type ReviewRequest = Static<typeof ReviewRequest>;

export const ReviewCounts = Type.Object({
  queueCount: Type.Integer({ description: `${MAX_QUEUE_COUNT} means that many or more.` }),
  heldCount: Type.Integer(),
});
export type ReviewCounts = Static<typeof ReviewCounts>;

export const ReportAnswer = Type.Object({ answer: Message });
