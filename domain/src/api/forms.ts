import { Type, type Static, type TSchema } from 'typebox';
import { OPERATORS, SITE_FIELD, type Condition } from '../forms/condition';
import { FIELD_LEVELS, FIELD_TYPES } from '../forms/form';
import { MAX_LABEL_LENGTH, MAX_NAME_LENGTH } from '../text';
import { allowNull, Instant, TranslationsSchema, Uuid } from './common';

const ShortText = Type.String({ maxLength: MAX_NAME_LENGTH });

/** `validateForm` applies the real rules of keys and choice values, and names the field. */
const Identifier = Type.String({ maxLength: MAX_LABEL_LENGTH });

/** Not recursive, since a recursive schema cannot bound its depth. `validateForm` checks the rest. */
const ConditionSchema = Type.Unsafe<Condition>({
  type: 'object',
  additionalProperties: true,
  description:
    '{all: [conditions]}, {any: [conditions]} or {field, operator, value?}. ' +
    `field is an earlier field's key or "${SITE_FIELD}"; operator is one of ${OPERATORS.join(', ')}.`,
});

const ChoiceSchema = Type.Object({
  value: Type.String(),
  icon: Type.String(),
  labels: TranslationsSchema,
  faoCode: Type.Optional(Type.String()),
  showWhen: Type.Optional(ConditionSchema),
});

export const FieldDefSchema = Type.Object({
  key: Type.String(),
  type: Type.Enum(FIELD_TYPES),
  level: Type.Enum(FIELD_LEVELS),
  required: Type.Boolean(),
  icon: Type.String(),
  labels: TranslationsSchema,
  prompts: TranslationsSchema,
  choices: Type.Optional(Type.Array(ChoiceSchema)),
  min: Type.Optional(Type.Number()),
  max: Type.Optional(Type.Number()),
  unit: Type.Optional(Type.String()),
  showWhen: Type.Optional(ConditionSchema),
});

export const PublishedFieldSchema = Type.Object({
  ...FieldDefSchema.properties,
  retiredChoices: Type.Array(ChoiceSchema),
});

export const FormConfigSchema = Type.Object({
  id: Uuid,
  orgId: Uuid,
  version: Type.Integer(),
  publishedAt: Instant,
  fields: Type.Array(FieldDefSchema),
});

export const FormConfigQuery = Type.Object({
  since: allowMissing(Type.Integer({ description: 'The version that the caller holds.' })),
});

function allowMissing<Schema extends TSchema>(schema: Schema) {
  return Type.Optional(allowNull(schema));
}

const NewChoice = Type.Object({
  value: Identifier,
  icon: allowMissing(ShortText),
  labels: allowMissing(TranslationsSchema),
  faoCode: allowMissing(ShortText),
  showWhen: allowMissing(ConditionSchema),
});
export type NewChoice = Static<typeof NewChoice>;

export const NewField = Type.Object({
  key: Identifier,
  type: Type.Enum(FIELD_TYPES),
  level: allowMissing(Type.Enum(FIELD_LEVELS)),
  required: allowMissing(Type.Boolean()),
  icon: allowMissing(ShortText),
  labels: allowMissing(TranslationsSchema),
  prompts: allowMissing(TranslationsSchema),
  choices: allowMissing(Type.Array(NewChoice)),
  min: allowMissing(Type.Number()),
  max: allowMissing(Type.Number()),
  unit: allowMissing(ShortText),
  showWhen: allowMissing(ConditionSchema),
});
export type NewField = Static<typeof NewField>;

export const NewFormConfig = Type.Object({
  fields: Type.Array(NewField),
  basedOn: allowMissing(
    Type.Union([Type.Integer(), Uuid], {
      description: 'The version number, or the id, of the form that was edited.',
    }),
  ),
});
export type NewFormConfig = Static<typeof NewFormConfig>;
