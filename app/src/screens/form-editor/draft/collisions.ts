/** Renames a draft's new keys and choice values where a newer version uses them for other things. */
import type { Comparison, Condition } from '@catch/domain/forms/condition';
import { listPublishedChoices, type PublishedField } from '@catch/domain/forms/field-history';
import { isFixedKey } from '@catch/domain/forms/fixed-fields';
import type { FieldDef } from '@catch/domain/forms/form';
import { normaliseText } from '@catch/domain/text';
import { createChoiceValue, createFieldKey } from './identifiers';
import { indexItems, subtractItems, updateItem, type FormItem } from './items';

/** `knownHistory` is what the draft was edited against, and `history` is the server's. */
export function resolveCollisions(
  fields: FieldDef[],
  knownHistory: PublishedField[],
  history: PublishedField[],
): FieldDef[] {
  const knownByKey = indexItems(knownHistory);
  const publishedByKey = new Map(history.map((field) => [field.key.toLowerCase(), field]));
  let resolved = fields;
  for (const field of fields) {
    const published = publishedByKey.get(field.key.toLowerCase());
    if (!published) continue;
    const known = knownByKey.get(field.key);
    const isSameField =
      isFixedKey(field.key) ||
      (hasSameMeaning(field, known ?? published) &&
        (known !== undefined || sharesLabel(field, published)));
    resolved = isSameField
      ? resolveChoiceCollisions(resolved, field, known, published)
      : renameKey(resolved, field.key, createFieldKey(field.key, [...resolved, ...history]));
  }
  return resolved;
}

function resolveChoiceCollisions(
  fields: FieldDef[],
  { key, choices = [] }: FieldDef,
  known: PublishedField | undefined,
  published: PublishedField,
): FieldDef[] {
  const publishedByValue = indexItems(listPublishedChoices(published));
  const usedChoices = [...choices, ...publishedByValue.values()];
  let resolved = fields;
  for (const choice of subtractItems(choices, listPublishedChoices(known))) {
    const publishedChoice = publishedByValue.get(choice.value);
    if (!publishedChoice || sharesLabel(choice, publishedChoice)) continue;
    const value = createChoiceValue(choice.value, usedChoices);
    usedChoices.push({ ...choice, value });
    resolved = renameChoiceValue(resolved, key, choice.value, value);
  }
  return resolved;
}

function hasSameMeaning(field: FieldDef, published: FieldDef): boolean {
  return (
    field.key === published.key &&
    field.type === published.type &&
    field.level === published.level &&
    (field.unit?.trim() ?? '') === (published.unit ?? '')
  );
}

function sharesLabel(item: FormItem, otherItem: FormItem): boolean {
  const otherLabels = Object.values(otherItem.labels).map(normaliseText);
  return Object.values(item.labels).some((label) => otherLabels.includes(normaliseText(label)));
}

function renameKey(fields: FieldDef[], oldKey: string, key: string): FieldDef[] {
  return mapComparisons(updateItem(fields, oldKey, { key }), (comparison) =>
    comparison.field === oldKey ? { ...comparison, field: key } : comparison,
  );
}

function renameChoiceValue(
  fields: FieldDef[],
  key: string,
  oldValue: string,
  value: string,
): FieldDef[] {
  const renamed = fields.map((field) =>
    field.key === key
      ? { ...field, choices: updateItem(field.choices ?? [], oldValue, { value }) }
      : field,
  );
  return mapComparisons(renamed, (comparison) =>
    comparison.field === key && comparison.value === oldValue
      ? { ...comparison, value }
      : comparison,
  );
}

function mapComparisons(
  fields: FieldDef[],
  transform: (comparison: Comparison) => Comparison,
): FieldDef[] {
  function mapCondition(condition: Condition): Condition {
    if ('all' in condition) return { all: condition.all.map(mapCondition) };
    if ('any' in condition) return { any: condition.any.map(mapCondition) };
    return transform(condition);
  }
  function mapItem<Item extends FormItem>(item: Item): Item {
    return item.showWhen ? { ...item, showWhen: mapCondition(item.showWhen) } : item;
  }
  return fields.map((field) =>
    mapItem(field.choices ? { ...field, choices: field.choices.map(mapItem) } : field),
  );
}
