/** The shapes of a record on the wire. `records/record.ts` derives its types from them. */
import { Type, type Static } from 'typebox';
import type { Answer, Answers } from '../forms/answers';
import { GPS_STATUSES, MAX_MESSAGE_LENGTH, RECORD_FLAGS } from '../records/record';
import { allowNull, Instant, Latitude, Longitude, Uuid } from './common';

export const Message = Type.String({ maxLength: MAX_MESSAGE_LENGTH, pattern: '\\S' });

const AnswersSchema = Type.Unsafe<Answers>({
  type: 'object',
  description: 'Answers by field key. An unanswered field has no entry.',
  additionalProperties: true,
});

const AccuracyMetres = Type.Number({ minimum: 0 });

export const CatchLineSchema = Type.Object({
  values: AnswersSchema,
  individuals: Type.Optional(
    Type.Array(AnswersSchema, {
      description: "A measured sample of the line. Its weights never add to the line's.",
    }),
  ),
});

export const RecordVersionSchema = Type.Object({
  id: Uuid,
  configId: Uuid,
  configVersion: Type.Integer(),
  landingSiteId: Uuid,
  occurredAt: Instant,
  capturedAt: Type.String({ format: 'date-time', description: 'The time of the first Save.' }),
  updatedAt: Type.String({
    format: 'date-time',
    description: "Rises with each of its author's edits, and orders the versions of a record.",
  }),
  gpsStatus: Type.Enum(GPS_STATUSES),
  lat: Type.Optional(Latitude),
  lon: Type.Optional(Longitude),
  gpsAccuracyM: Type.Optional(AccuracyMetres),
  values: AnswersSchema,
  lines: Type.Array(CatchLineSchema, { description: 'Empty for a trip that caught nothing.' }),
});

export const CorrectionProofSchema = Type.Object(
  {
    correctedAt: Instant,
    excluded: Type.Boolean(),
    withdrawn: Type.Boolean(),
    signature: Type.String({ pattern: '^[\\w-]{43}$' }),
  },
  {
    description:
      "Uploading a corrected record with it returns an admin's decision to a restored server.",
  },
);

export const RecordUploadSchema = Type.Object({
  ...RecordVersionSchema.properties,
  clockSuspect: Type.Optional(
    Type.Boolean({ description: 'The device had reason to doubt its clock.' }),
  ),
  unusual: Type.Optional(
    Type.Boolean({ description: 'The monitor confirmed a value outside the usual bounds.' }),
  ),
  correctionProof: Type.Optional(CorrectionProofSchema),
});

export const RawAnswers = Type.Unsafe<Record<string, Answer | null>>({
  type: 'object',
  description: 'Answers by field key. Null, blank text and an empty list mean unanswered.',
  additionalProperties: {
    type: ['string', 'number', 'boolean', 'array', 'null'],
    items: { type: 'string' },
  },
});
export type RawAnswers = Static<typeof RawAnswers>;

export const RawLine = Type.Object({
  values: RawAnswers,
  individuals: Type.Optional(allowNull(Type.Array(RawAnswers))),
});
export type RawLine = Static<typeof RawLine>;

/** Every form in which the server accepts an upload. */
export const RawUpload = Type.Object(
  {
    ...RecordUploadSchema.properties,
    lat: Type.Optional(allowNull(Latitude)),
    lon: Type.Optional(allowNull(Longitude)),
    gpsAccuracyM: Type.Optional(allowNull(AccuracyMetres)),
    values: RawAnswers,
    lines: Type.Optional(allowNull(Type.Array(RawLine))),
  },
  { description: "A record without `lines` has one line, whose answers are in the trip's values." },
);
export type RawUpload = Static<typeof RawUpload>;

export const MistakeReportSchema = Type.Object({
  id: Uuid,
  recordId: Uuid,
  message: Message,
  reportedAt: Instant,
  answer: Type.Optional(Type.String({ description: "The admin's reply." })),
});

export const CatchRecordSchema = Type.Object({
  ...RecordVersionSchema.properties,
  orgId: Uuid,
  memberId: Uuid,
  status: Type.Literal('sent'),
  serverReceivedAt: Instant,
  flags: Type.Array(Type.Enum(RECORD_FLAGS)),
  excluded: Type.Boolean(),
  corrected: Type.Boolean({
    description: "An admin has corrected or excluded it: its author's changes only enter history.",
  }),
  correctionProof: Type.Optional(CorrectionProofSchema),
  reports: Type.Optional(Type.Array(MistakeReportSchema)),
});
