import type { Choice, FieldDef } from './form';

/** A key's definition in the last version that had it, and the choices of earlier ones. */
export interface PublishedField extends FieldDef {
  retiredChoices: Choice[];
}

/** Returns `history` with the `fields` of a newer version first, then the keys that it retires. */
export function extendFieldHistory(
  history: PublishedField[],
  fields: FieldDef[],
): PublishedField[] {
  const historyByKey = new Map(history.map((field) => [field.key, field]));
  const currentKeys = new Set(fields.map((field) => field.key));
  const currentFields = fields.map((field) => {
    const currentValues = new Set(field.choices?.map((choice) => choice.value));
    const retiredChoices = listPublishedChoices(historyByKey.get(field.key)).filter(
      (choice) => !currentValues.has(choice.value),
    );
    return { ...field, retiredChoices };
  });
  return [...currentFields, ...history.filter((field) => !currentKeys.has(field.key))];
}

export function listPublishedChoices(field: PublishedField | undefined): Choice[] {
  return [...(field?.choices ?? []), ...(field?.retiredChoices ?? [])];
}
