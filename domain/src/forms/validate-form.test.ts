import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import type { NewField } from '../api/forms';
import { createAnswerValidator } from '../records/validate-answer';
import { evaluateCondition, OPERATORS, SITE_FIELD, type Condition } from './condition';
import { applyFieldDefaults } from './field-defaults';
import type { FormProblemCode } from './form-problem';
import { MAX_CONDITION_COMPARISONS, MAX_CONDITION_DEPTH } from './validate-condition';
import { MAX_CHOICES, MAX_FIELDS, validateForm } from './validate-form';

const SEEDED = { seed: 20_270_108, numRuns: 150 };
const GEAR: NewField = { key: 'gear', type: 'choice', choices: [{ value: 'net' }] };
const NOTE: NewField = { key: 'note', type: 'text' };
const COUNT: NewField = { key: 'count', type: 'integer' };
const GEAR_IS_NET: Condition = { field: 'gear', operator: 'eq', value: 'net' };

function completeFields(fields: NewField[]) {
  return fields.map((field) => applyFieldDefaults(field, 'KES'));
}

function findProblems(fields: NewField[], ...earlierVersions: NewField[][]) {
  const versions = earlierVersions.map((version) => ({ fields: completeFields(version) }));
  return validateForm(completeFields(fields), versions, { siteIds: ['gazi'], currency: 'KES' });
}

function nestCondition(depth: number): Condition {
  return Array.from({ length: depth }).reduce<Condition>(
    (inner) => ({ all: [inner] }),
    GEAR_IS_NET,
  );
}

describe('a field', () => {
  test.each<[string, NewField, FormProblemCode]>([
    ['a required choice with no options', { ...GEAR, required: true, choices: [] }, 'no_choices'],
    [
      'a repeated choice',
      { ...GEAR, choices: [{ value: 'a' }, { value: 'a' }] },
      'choice_duplicate',
    ],
    ['a blank choice', { ...GEAR, choices: [{ value: ' ' }] }, 'choice_invalid'],
    ['min 10 with max 5', { key: 'depth', type: 'decimal', min: 10, max: 5 }, 'range_empty'],
    ['no integer in range', { key: 'nets', type: 'integer', min: 1.2, max: 1.8 }, 'range_empty'],
    ['a min above the fixed max', { key: 'weight', type: 'decimal', min: 6000 }, 'range_empty'],
    ['weight as text', { key: 'weight', type: 'text' }, 'fixed_type'],
    ['weight for the trip', { key: 'weight', type: 'decimal', level: 'trip' }, 'fixed_level'],
    ['weight in grams', { key: 'weight', type: 'decimal', unit: 'g' }, 'fixed_unit'],
    ['price in another currency', { key: 'price', type: 'decimal', unit: 'USD' }, 'fixed_unit'],
    ['a negative count', { ...COUNT, min: -1 }, 'fixed_min'],
    ['weight up to 6000', { key: 'weight', type: 'decimal', max: 6000 }, 'fixed_max'],
    ['a price that overflows totals', { key: 'price', type: 'decimal', max: 1e308 }, 'fixed_max'],
    ['a length without a line', { key: 'length', type: 'decimal' }, 'no_line_field'],
  ])('is refused for %s', (_, field, code) => {
    expect(findProblems([field])).toMatchObject([{ field: field.key, code }]);
  });

  test.each(['', 'two words', '=1+1', '1st', SITE_FIELD, "a'b", 'k'.repeat(101)])(
    'cannot have the key %j',
    (key) => {
      expect(findProblems([{ ...NOTE, key }])).toMatchObject([{ code: 'key_invalid' }]);
    },
  );

  test.each([
    'record_id',
    'occurred_at',
    'Date',
    'landing_site',
    'lat',
    'lon',
    '__proto__',
    'toString',
  ])('cannot have the reserved key %s', (key) => {
    expect(findProblems([{ ...NOTE, key }])).toMatchObject([{ code: 'key_reserved' }]);
  });

  test('can have an accented key', () => {
    expect(findProblems([{ ...NOTE, key: 'observação' }])).toEqual([]);
  });

  test('can narrow a fixed range', () => {
    expect(findProblems([{ key: 'weight', type: 'decimal', min: 0.1, max: 30 }])).toEqual([]);
  });

  test.each([
    ['hours', 'hours'],
    ['weight', 'Kg'],
    ['price', 'KES/kg'],
  ])('%s can spell its unit "%s"', (key, unit) => {
    expect(findProblems([{ key, type: 'decimal', unit }])).toEqual([]);
  });
});

describe('a form', () => {
  test('reports the problems of every field, each as a sentence', () => {
    const problems = findProblems([
      { ...GEAR, choices: [] },
      { ...COUNT, min: 10, max: 5 },
    ]);
    expect(problems.map((problem) => problem.message)).toEqual([
      '"gear" has no choices.',
      'No answer to "count" can lie between min 10 and max 5.',
    ]);
  });

  test('cannot have two keys that differ only in case', () => {
    expect(findProblems([NOTE, { ...NOTE, key: 'Note', level: 'line' }])).toMatchObject([
      { field: 'note', code: 'key_duplicate' },
      { field: 'Note', code: 'key_duplicate' },
    ]);
  });

  test('cannot be empty', () => {
    expect(findProblems([])).toMatchObject([{ field: '', code: 'no_fields' }]);
  });

  test('cannot exceed the limit of fields', () => {
    const fields = Array.from({ length: MAX_FIELDS + 1 }, () => NOTE);
    expect(findProblems(fields)).toMatchObject([{ code: 'too_many_fields' }]);
  });

  test('cannot exceed the limit of choices', () => {
    const choices = Array.from({ length: MAX_CHOICES + 1 }, (_, index) => ({ value: `c${index}` }));
    expect(findProblems([{ ...GEAR, choices }])).toMatchObject([{ code: 'too_many_choices' }]);
  });
});

describe('a key that was retired two versions ago', () => {
  const depth: NewField = { key: 'depth', type: 'decimal', unit: 'm' };

  test.each<[Partial<NewField>, FormProblemCode, string]>([
    [{ type: 'text' }, 'type_changed', 'decimal'],
    [{ level: 'line' }, 'level_changed', 'trip'],
    [{ unit: 'fathoms' }, 'unit_changed', 'm'],
  ])('cannot return with %j', (changes, code, expected) => {
    const problems = findProblems([{ ...depth, ...changes }], [depth], [NOTE]);
    expect(problems).toMatchObject([{ field: 'depth', code, params: { expected } }]);
  });

  test('can return with a new range', () => {
    expect(findProblems([{ ...depth, max: 40 }], [depth], [NOTE])).toEqual([]);
  });
});

describe('a condition', () => {
  function findConditionProblems(condition: unknown) {
    const sold: NewField = { key: 'sold', type: 'text', showWhen: condition as Condition };
    return findProblems([GEAR, COUNT, sold, NOTE]);
  }

  test.each<[string, unknown, FormProblemCode]>([
    ['an unknown field', { field: 'bait', operator: 'answered' }, 'condition_unknown_field'],
    ['a later field', { field: 'note', operator: 'answered' }, 'condition_later_field'],
    ['its own field', { field: 'sold', operator: 'answered' }, 'condition_later_field'],
    ['a deeper field', { field: 'count', operator: 'answered' }, 'condition_deeper_field'],
    ['an unknown choice', { ...GEAR_IS_NET, value: 'spear' }, 'condition_unknown_choice'],
    ['an unknown site', { ...GEAR_IS_NET, field: SITE_FIELD }, 'condition_unknown_site'],
    ['an ordering of choices', { ...GEAR_IS_NET, operator: 'gt' }, 'condition_wrong_type'],
    ['no value', { field: 'gear', operator: 'eq' }, 'condition_wrong_type'],
    ['an unknown operator', { ...GEAR_IS_NET, operator: 'like' }, 'condition_malformed'],
    ['an empty group', { any: [] }, 'condition_malformed'],
    ['both kinds of group', { all: [GEAR_IS_NET], any: [GEAR_IS_NET] }, 'condition_malformed'],
    ['one level too many', nestCondition(MAX_CONDITION_DEPTH + 1), 'condition_too_large'],
    [
      'too many comparisons',
      { any: Array.from({ length: MAX_CONDITION_COMPARISONS + 1 }, () => GEAR_IS_NET) },
      'condition_too_large',
    ],
  ])('is refused for %s', (_, condition, code) => {
    expect(findConditionProblems(condition)).toMatchObject([{ field: 'sold', code }]);
  });

  test('can be nested up to the limit', () => {
    expect(findConditionProblems(nestCondition(MAX_CONDITION_DEPTH))).toEqual([]);
  });

  test('can name a known site', () => {
    expect(findConditionProblems({ field: SITE_FIELD, operator: 'eq', value: 'gazi' })).toEqual([]);
  });

  test("of a line can use the trip's answers", () => {
    expect(findProblems([GEAR, { ...COUNT, showWhen: GEAR_IS_NET }])).toEqual([]);
  });

  test('of a choice is checked too', () => {
    const choices = [{ value: 'worm', showWhen: GEAR_IS_NET }];
    expect(findProblems([{ key: 'bait', type: 'choice', choices }])).toMatchObject([
      { field: 'bait', code: 'condition_unknown_field' },
    ]);
  });

  test('of any shape is either refused or can be evaluated', () => {
    const { node } = fc.letrec((tie) => ({
      node: fc.oneof(
        { maxDepth: 3 },
        fc.record({
          field: fc.constantFrom('gear', SITE_FIELD),
          operator: fc.constantFrom(...OPERATORS),
          value: fc.oneof(fc.constantFrom('net', 'gazi'), fc.jsonValue()),
        }),
        fc.jsonValue().filter((value) => value !== null),
        fc.dictionary(fc.constantFrom('all', 'any'), fc.array(tie('node'), { maxLength: 2 })),
      ),
    }));
    const scope = { landingSiteId: 'gazi', answerSets: [{ gear: 'net' }] };
    const property = fc.property(node, (condition) => {
      fc.pre(findConditionProblems(condition).length === 0);
      expect(evaluateCondition(condition as Condition, scope)).toBeTypeOf('boolean');
    });
    fc.assert(property, SEEDED);
  });
});

test('a range is accepted exactly if some answer passes record validation', () => {
  const quarters = Array.from({ length: 17 }, (_, index) => index / 4 - 2);
  const anyNumberField = fc.record({
    key: fc.constant('depth'),
    type: fc.constantFrom('integer', 'decimal'),
    min: fc.option(fc.constantFrom(...quarters)),
    max: fc.option(fc.constantFrom(...quarters)),
  });
  const property = fc.property(anyNumberField, (field) => {
    const validateAnswer = createAnswerValidator(applyFieldDefaults(field, 'KES'));
    const isAnswerable = quarters.some((answer) => validateAnswer(answer) === undefined);
    expect(findProblems([field]).length === 0).toBe(isAnswerable);
  });
  fc.assert(property, SEEDED);
});
