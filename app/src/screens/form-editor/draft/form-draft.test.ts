import {
  createChoices,
  createField,
  createFormConfig,
  GEAR_FIELD,
} from '@catch/dev/testing/entry-forms';
import type { FieldDef } from '@catch/domain/forms/form';
import { expect, test } from 'vitest';
import { createFormDraft, rebaseDraft } from './form-draft';
import { getItemId } from './items';

const FUEL = createField('fuel', { type: 'decimal', max: 50 });
const BAIT = createField('bait');
const BASE_FIELDS = [GEAR_FIELD, FUEL];

/** Rebases a draft of `localFields` on another admin's publication of `remoteFields`. */
function rebaseFields(localFields: FieldDef[], remoteFields: FieldDef[]) {
  const draft = { ...createFormDraft(createFormConfig(BASE_FIELDS)), fields: localFields };
  return rebaseDraft(draft, createFormConfig(remoteFields, 2), draft.history, 'KES');
}

test('an unchanged draft becomes the newer version, with nothing to review', () => {
  const draft = rebaseFields(BASE_FIELDS, [BAIT]);
  expect([draft.fields, draft.merge]).toEqual([[BAIT], undefined]);
});

test("both admins' new questions are kept", () => {
  const { fields } = rebaseFields([BAIT, ...BASE_FIELDS], [...BASE_FIELDS, createField('note')]);
  expect(fields.map(getItemId)).toEqual(['bait', 'gear', 'fuel', 'note']);
});

test("both admins' translations of one label are kept", () => {
  const { fields } = rebaseFields(
    [{ ...FUEL, labels: { en: 'Fuel', sw: 'Mafuta' } }],
    [{ ...FUEL, labels: { en: 'Petrol' } }],
  );
  expect(fields[0]?.labels).toEqual({ en: 'Petrol', sw: 'Mafuta' });
});

test("both admins' edits of one list of choices are kept", () => {
  const { fields } = rebaseFields(
    [{ ...GEAR_FIELD, choices: createChoices('handline', 'gillnet', 'spear') }],
    [{ ...GEAR_FIELD, choices: createChoices('trap', 'gillnet') }],
  );
  expect(fields[0]?.choices?.map(getItemId)).toEqual(['trap', 'gillnet', 'spear']);
});

test('a value that both admins changed keeps the local edit and is reported', () => {
  const draft = rebaseFields([{ ...FUEL, max: 60 }], [{ ...FUEL, max: 70 }]);
  expect(draft).toMatchObject({ fields: [{ max: 60 }], merge: { conflictKeys: ['fuel'] } });
});

test('a question that the other admin retired stays retired', () => {
  const { fields } = rebaseFields([...BASE_FIELDS, BAIT], [GEAR_FIELD]);
  expect(fields).toEqual([GEAR_FIELD, BAIT]);
});

test('an edited question that the other admin retired is kept and reported', () => {
  const localFields = [GEAR_FIELD, { ...FUEL, max: 60 }];
  const draft = rebaseFields(localFields, [GEAR_FIELD]);
  expect(draft).toMatchObject({ fields: localFields, merge: { conflictKeys: ['fuel'] } });
});

test('a limit that the other admin removed stays removed', () => {
  const unlimitedFuel = createField('fuel', { type: 'decimal' });
  const { fields } = rebaseFields([{ ...FUEL, required: false }], [unlimitedFuel]);
  expect(fields).toStrictEqual([{ ...unlimitedFuel, required: false }]);
});

test.each([
  ['local', [FUEL, GEAR_FIELD], [BAIT, ...BASE_FIELDS]],
  ['remote', [BAIT, ...BASE_FIELDS], [FUEL, GEAR_FIELD]],
])('a %s change of order is kept', (_, localFields, remoteFields) => {
  expect(rebaseFields(localFields, remoteFields).fields).toEqual([BAIT, FUEL, GEAR_FIELD]);
});

test('a new key that the other admin used for another type is renamed, in conditions too', () => {
  const note = createField('note', { showWhen: { field: 'bait', operator: 'answered' } });
  const remoteBait = createField('bait', { type: 'integer' });
  expect(rebaseFields([BAIT, note], [remoteBait]).fields).toMatchObject([
    { key: 'bait_2', type: 'text' },
    { key: 'note', showWhen: { field: 'bait_2' } },
    remoteBait,
  ]);
});

test('a new choice value that the other admin used for another name is renamed', () => {
  const createGear = (name: string) => ({
    ...GEAR_FIELD,
    choices: [{ value: 'mesh_5', icon: 'other', labels: { en: name } }],
  });
  const { fields } = rebaseFields([createGear('Mesh < 5')], [createGear('Mesh > 5')]);
  expect(fields[0]?.choices).toMatchObject([
    { value: 'mesh_5_2', labels: { en: 'Mesh < 5' } },
    { value: 'mesh_5', labels: { en: 'Mesh > 5' } },
  ]);
});
