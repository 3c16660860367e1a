/** The edits that need more than a list operation. */
import { listPublishedChoices, type PublishedField } from '@catch/domain/forms/field-history';
import { isFixedKey } from '@catch/domain/forms/fixed-fields';
import {
  isNumberType,
  type Choice,
  type FieldDef,
  type FieldLevel,
  type FieldType,
} from '@catch/domain/forms/form';
import type { PictureName } from '@catch/domain/pictures';
import type { FormDraft } from './form-draft';
import { createChoiceValue, createFieldKey } from './identifiers';
import {
  insertItem,
  moveItem,
  omitUndefined,
  removeItem,
  restoreItem,
  subtractItems,
  updateItem,
} from './items';

const DEFAULT_ICONS: Record<FieldType, PictureName> = {
  text: 'note',
  integer: 'number',
  decimal: 'number',
  choice: 'question',
  multiChoice: 'question',
  species: 'species',
  'photoless-boolean': 'question',
};

export interface ItemName {
  name: string;
  language: string;
}

export function findField<Field extends FieldDef>(
  fields: Field[],
  key: string | undefined,
): Field | undefined {
  return fields.find((field) => field.key === key);
}

export function createNewField(
  { fields, history }: FormDraft,
  { name, language, type, level }: ItemName & Pick<FieldDef, 'type' | 'level'>,
): FieldDef {
  return {
    key: createFieldKey(name, [...fields, ...history]),
    type,
    level,
    required: false,
    icon: DEFAULT_ICONS[type],
    labels: { [language]: name.trim() },
    prompts: {},
  };
}

/** Inserts `field` after the others of its level. A repeated call adds nothing. */
export function addField(fields: FieldDef[], field: FieldDef): FieldDef[] {
  if (findField(fields, field.key)) return fields;
  return insertItem(fields, field, getInsertionIndex(fields, field));
}

function getInsertionIndex(fields: FieldDef[], { key, level }: FieldDef): number {
  const levels = fields.map((field) => field.level);
  const firstCatchIndex = levels.findIndex((fieldLevel) => fieldLevel !== 'trip');
  if (firstCatchIndex === -1) return fields.length;
  if (level === 'trip' || key === 'species') return firstCatchIndex;
  return Math.max(firstCatchIndex, levels.lastIndexOf('line') + 1, levels.lastIndexOf(level) + 1);
}

/** Choices stay in the draft, so that changing the type back loses none. */
export function changeFieldType(fields: FieldDef[], key: string, type: FieldType): FieldDef[] {
  const clearedProperties = isNumberType(type)
    ? {}
    : { min: undefined, max: undefined, unit: undefined };
  return updateItem(fields, key, { type, ...clearedProperties });
}

export function changeFieldLevel(
  fields: FieldDef[],
  field: FieldDef,
  level: FieldLevel,
): FieldDef[] {
  if (level === field.level) return fields;
  return addField(removeItem(fields, field.key), { ...field, level });
}

export function listRetiredFields({ history, fields }: FormDraft): FieldDef[] {
  return subtractItems(history, fields).map(omitRetiredChoices);
}

function omitRetiredChoices(field: PublishedField): FieldDef {
  return omitUndefined({ ...field, retiredChoices: undefined });
}

/** Every preset asks every fixed key, so the history has each one's wording. */
export function listReadyMadeFields(draft: FormDraft): FieldDef[] {
  return listRetiredFields(draft).filter((field) => isFixedKey(field.key));
}

export function restoreField({ fields, base }: FormDraft, field: FieldDef): FieldDef[] {
  if (findField(fields, field.key)) return fields;
  return restoreItem(fields, field, base.fields, getInsertionIndex(fields, field));
}

/** Returns the field's choices with a new one. */
export function addChoice(
  { history }: FormDraft,
  { key, choices = [] }: FieldDef,
  { name, language }: ItemName,
): Choice[] {
  const usedChoices = [...choices, ...listPublishedChoices(findField(history, key))];
  const choice = {
    value: createChoiceValue(name, usedChoices),
    icon: 'other',
    labels: { [language]: name.trim() },
  };
  return insertItem(choices, choice, getChoiceInsertionIndex(choices));
}

/** "Other" stays last. */
function getChoiceInsertionIndex(choices: Choice[]): number {
  return choices.at(-1)?.value === 'other' ? choices.length - 1 : choices.length;
}

export function listRetiredChoices(
  { history }: FormDraft,
  { key, choices = [] }: FieldDef,
): Choice[] {
  return subtractItems(listPublishedChoices(findField(history, key)), choices);
}

export function restoreChoice(
  { base }: FormDraft,
  { key, choices = [] }: FieldDef,
  choice: Choice,
): Choice[] {
  const baseChoices = findField(base.fields, key)?.choices ?? [];
  return restoreItem(choices, choice, baseChoices, getChoiceInsertionIndex(choices));
}

export function moveChoice(
  fields: FieldDef[],
  key: string,
  value: string,
  index: number,
): FieldDef[] {
  return updateItem(fields, key, {
    choices: moveItem(findField(fields, key)?.choices ?? [], value, index),
  });
}
