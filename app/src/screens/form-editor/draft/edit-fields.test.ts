import {
  CATCH_FIELDS,
  createChoices,
  createField,
  createFormConfig,
  GEAR_FIELD,
} from '@catch/dev/testing/entry-forms';
import { extendFieldHistory } from '@catch/domain/forms/field-history';
import { FIXED_FIELDS } from '@catch/domain/forms/fixed-fields';
import type { FieldDef } from '@catch/domain/forms/form';
import { validateForm } from '@catch/domain/forms/validate-form';
import { PRESETS } from '@catch/domain/presets/presets';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  addChoice,
  addField,
  changeFieldType,
  createNewField,
  listReadyMadeFields,
  listRetiredChoices,
  listRetiredFields,
  restoreField,
} from './edit-fields';
import { createFormDraft, prepareFields } from './form-draft';
import { createFieldKey } from './identifiers';
import { getItemId, moveItem, removeItem } from './items';

const FIELDS = [GEAR_FIELD, ...CATCH_FIELDS, createField('length'), createField('note')];

function createDraft(fields: FieldDef[], earlierFields: FieldDef[] = []) {
  return createFormDraft(createFormConfig(fields), extendFieldHistory([], earlierFields));
}

test.each([
  ['Fuel used?', 'fuel_used'],
  ['Preço do gelo', 'preco_do_gelo'],
  ['2nd gear', 'question_2nd_gear'],
  ['سمك', 'question'],
  ['Weight', 'weight_2'],
  ['Date', 'date_2'],
  ['Constructor', 'constructor_2'],
])('the name "%s" gives the key %s', (name, expectedKey) => {
  expect(createFieldKey(name, [])).toBe(expectedKey);
});

test('any list of names gives keys that can be published', () => {
  const names = fc.array(fc.oneof(fc.string(), fc.string({ unit: 'grapheme' })), { minLength: 1 });
  const property = fc.property(names, (fieldNames) => {
    const fields: FieldDef[] = [];
    for (const name of fieldNames) fields.push(createField(createFieldKey(name, fields)));
    expect(validateForm(fields, [])).toEqual([]);
  });
  fc.assert(property, { seed: 1 });
});

test('a new question never takes the key of a retired one, in any letter case', () => {
  const draft = createDraft(FIELDS, [createField('Bait')]);
  const field = createNewField(draft, {
    name: 'bait',
    language: 'en',
    type: 'text',
    level: 'trip',
  });
  expect(field.key).toBe('bait_2');
});

test('a new choice never takes the value of a retired one', () => {
  const draft = createDraft(FIELDS, [createField('gear', { choices: createChoices('spear') })]);
  const choices = addChoice(draft, GEAR_FIELD, { name: 'Spear', language: 'en' });
  expect(choices.map(getItemId)).toEqual(['handline', 'gillnet', 'spear_2']);
});

test('a new choice goes before Other', () => {
  const field = createField('boat', { choices: createChoices('dhow', 'other') });
  const choices = addChoice(createDraft([field]), field, { name: 'Raft', language: 'en' });
  expect(choices.map(getItemId)).toEqual(['dhow', 'raft', 'other']);
});

test.each([
  ['trip', 1],
  ['line', 4],
  ['individual', 5],
] as const)('a new question of level %s joins the others of its level', (level, expectedIndex) => {
  const field = createField('extra', { level });
  expect(addField(FIELDS, field).indexOf(field)).toBe(expectedIndex);
});

test('a question moves to the given index', () => {
  expect(moveItem(CATCH_FIELDS, 'species', 2).map(getItemId)).toEqual([
    'count',
    'weight',
    'species',
  ]);
});

test('retiring a question and bringing it back changes nothing', () => {
  const draft = { ...createDraft(FIELDS), fields: removeItem(FIELDS, 'count') };
  const [retiredField] = listRetiredFields(draft);
  expect(restoreField(draft, retiredField!)).toStrictEqual(FIELDS);
});

test('a choice that an earlier version retired can be brought back', () => {
  const draft = createDraft(FIELDS, [createField('gear', { choices: createChoices('spear') })]);
  expect(listRetiredChoices(draft, GEAR_FIELD)).toEqual(createChoices('spear'));
});

test.each(Object.entries(PRESETS))(
  'an emptied %s form offers every fixed key ready-made',
  (_, preset) => {
    const readyMadeFields = listReadyMadeFields(createDraft([], preset.fields));
    expect(readyMadeFields.map(getItemId)).toEqual(Object.keys(FIXED_FIELDS));
  },
);

test('a number question that becomes text loses its range and unit', () => {
  const fields = [createField('fuel', { type: 'decimal', min: 0, max: 9, unit: 'l' })];
  expect(changeFieldType(fields, 'fuel', 'text')).toStrictEqual([createField('fuel')]);
});

test('a choice question that becomes text is published without its choices', () => {
  const fields = changeFieldType(
    [createField('bait', { choices: createChoices('worm') })],
    'bait',
    'text',
  );
  expect(prepareFields(fields, 'KES')).toEqual([createField('bait')]);
});
