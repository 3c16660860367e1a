/** Schemas that several endpoints share. The app imports only types from `api/`. */
import { Type, type Static, type TSchema } from 'typebox';
import type { Translations } from '../languages';
import { MAX_LABEL_LENGTH, MAX_NAME_LENGTH } from '../text';

export const Uuid = Type.String({ format: 'uuid' });
export const Instant = Type.String({ format: 'date-time' });
export const LocalDate = Type.String({ format: 'date' });
export const Latitude = Type.Number({ minimum: -90, maximum: 90 });
export const Longitude = Type.Number({ minimum: -180, maximum: 180 });
export const Name = Type.String({ minLength: 1, maxLength: MAX_NAME_LENGTH, pattern: '\\S' });
export const IdParams = Type.Object({ id: Uuid });

export const TranslationsSchema = Type.Unsafe<Translations>({
  type: 'object',
  description: 'Text keyed by bare language tag, such as "sw".',
  propertyNames: { pattern: '^[a-z]{2,3}$' },
  additionalProperties: { type: 'string', maxLength: MAX_LABEL_LENGTH },
  maxProperties: 40,
});

export function allowNull<Schema extends TSchema>(schema: Schema) {
  return Type.Union([schema, Type.Null()]);
}

export const Problem = Type.Object(
  {
    status: Type.Integer(),
    code: Type.String({ description: 'Stable identifier of the kind of error.' }),
    title: Type.String(),
    detail: Type.Optional(Type.String()),
    field: Type.Optional(Type.String()),
    retryAfterSeconds: Type.Optional(Type.Integer({ description: 'With `rate_limited`.' })),
    shareNames: Type.Optional(Type.Array(Type.String(), { description: 'With `share_overlaps`.' })),
  },
  { additionalProperties: true },
);
export type Problem = Static<typeof Problem>;
