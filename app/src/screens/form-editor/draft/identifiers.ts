/** Derives keys and choice values from names, so that exports are readable. */
import { isFixedKey } from '@catch/domain/forms/fixed-fields';
import type { Choice, FieldDef } from '@catch/domain/forms/form';
import { isReservedKey } from '@catch/domain/forms/validate-form';
import { normaliseText } from '@catch/domain/text';

const MAX_SLUG_LENGTH = 40;

/** `usedFields` must hold the draft's fields and those of every published version. */
export function createFieldKey(name: string, usedFields: FieldDef[]): string {
  const usedKeys = new Set(usedFields.map((field) => field.key.toLowerCase()));
  const slug = createSlug(name).replace(/^(?=\d)/, 'question_') || 'question';
  return appendFreeSuffix(
    slug,
    (key) => usedKeys.has(key) || isFixedKey(key) || isReservedKey(key),
  );
}

/** `usedChoices` must hold the field's choices in the draft and in every published version. */
export function createChoiceValue(name: string, usedChoices: Choice[]): string {
  const usedValues = new Set(usedChoices.map((choice) => choice.value.toLowerCase()));
  return appendFreeSuffix(createSlug(name) || 'choice', (value) => usedValues.has(value));
}

function createSlug(name: string): string {
  const words = normaliseText(name)
    .slice(0, MAX_SLUG_LENGTH)
    .match(/[a-z\d]+/g);
  return words?.join('_') ?? '';
}

function appendFreeSuffix(slug: string, isUsed: (identifier: string) => boolean): string {
  let identifier = slug;
  for (let suffix = 2; isUsed(identifier); suffix++) identifier = `${slug}_${suffix}`;
  return identifier;
}
