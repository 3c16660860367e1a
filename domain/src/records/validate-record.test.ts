import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { NewField } from '../api/forms';
import type { Answer, Answers } from '../forms/answers';
import { applyFieldDefaults } from '../forms/field-defaults';
import type { CatchLine } from './record';
import { describeRejection } from './rejection';
import { MAX_TEXT_LENGTH } from './validate-answer';
import { createRecordValidator, MAX_INDIVIDUALS, MAX_LINES } from './validate-record';

const PROPERTY_OPTIONS = { seed: 20_270_108, numRuns: 1000 };
const TUNA = '127027';

const NEW_FIELDS: NewField[] = [
  {
    key: 'gear',
    type: 'choice',
    required: true,
    choices: [
      { value: 'trap' },
      { value: 'net' },
      { value: 'weir', showWhen: { field: '$site', operator: 'eq', value: 'creek' } },
    ],
  },
  {
    key: 'mesh',
    type: 'decimal',
    required: true,
    showWhen: { field: 'gear', operator: 'eq', value: 'net' },
  },
  { key: 'bait', type: 'multiChoice', choices: [{ value: 'worm' }, { value: 'weed' }] },
  { key: 'engine', type: 'photoless-boolean' },
  { key: 'note', type: 'text' },
  { key: 'species', type: 'species', required: true },
  { key: 'count', type: 'integer' },
  { key: 'weight', type: 'decimal' },
  { key: 'length', type: 'decimal' },
];

function createValidator(newFields: NewField[]) {
  const validate = createRecordValidator(
    newFields.map((field) => applyFieldDefaults(field, 'KES')),
  );
  return (values: Answers, lines: CatchLine[] = []) =>
    validate({ landingSiteId: 'beach', values, lines }, (id) => id === TUNA);
}

const validateRecord = createValidator(NEW_FIELDS);
const validateTrip = (values: Answers) => validateRecord({ gear: 'trap', ...values });
const validateLines = (lines: CatchLine[]) => validateRecord({ gear: 'trap' }, lines);
const validateLine = (values: Answers) => validateLines([{ values: { species: TUNA, ...values } }]);

describe('trip answers', () => {
  it('may come with no lines, for a trip that caught nothing', () => {
    expect(validateLines([])).toBeUndefined();
  });

  it.each<[Answers, string, string]>([
    [{ gear: ' ' }, 'required', 'gear'],
    [{ gear: 'net' }, 'required', 'mesh'],
    [{ mesh: 2 }, 'not_applicable', 'mesh'],
    [{ gear: 'dynamite' }, 'unknown_choice', 'gear'],
    [{ gear: 'weir' }, 'unknown_choice', 'gear'],
    [{ bait: ['worm', 'worm'] }, 'unknown_choice', 'bait'],
    [{ bait: 'worm' }, 'wrong_type', 'bait'],
    [{ engine: 'true' }, 'wrong_type', 'engine'],
    [{ note: '\ud800' }, 'invalid_text', 'note'],
    [{ weight: 1 }, 'unknown_field', 'weight'],
  ])('%j are rejected as %s', (values, code, field) => {
    expect(validateTrip(values)).toMatchObject({ code, field });
  });

  it('hold text up to the length limit', () => {
    const note = 'a'.repeat(MAX_TEXT_LENGTH);
    expect(validateTrip({ note })).toBeUndefined();
    expect(validateTrip({ note: `${note}a` })?.code).toBe('text_too_long');
  });

  it.each<[NewField['type'], Answer, string | undefined]>([
    ['integer', 0, undefined],
    ['photoless-boolean', false, undefined],
    ['multiChoice', [], 'required'],
  ])('to a required %s of %j give the rejection %s', (type, answer, code) => {
    const validate = createValidator([
      { key: 'answer', type, required: true, choices: [{ value: 'a' }] },
    ]);
    expect(validate({ answer })?.code).toBe(code);
  });
});

describe('lines', () => {
  it.each<[Answers, string | undefined]>([
    [{ weight: 5000, count: 100_000 }, undefined],
    [{ weight: 5000.0001 }, 'out_of_range'],
    [{ weight: -1 }, 'out_of_range'],
    [{ weight: '1 5' }, 'wrong_type'],
    [{ weight: 0.12345 }, 'too_many_decimals'],
    [{ count: 1.5 }, 'wrong_type'],
    [{ count: 100_001 }, 'out_of_range'],
    [{ species: '1' }, 'unknown_species'],
  ])('with %j give the rejection %s', (values, code) => {
    expect(validateLine(values)?.code).toBe(code);
  });

  it('are rejected with the index of the line and individual at fault', () => {
    const values = { species: TUNA };
    const lines = [{ values }, { values, individuals: [{ length: 40 }, {}, { length: -1 }] }];
    expect(validateLines(lines)).toMatchObject({ lineIndex: 1, individualIndex: 2 });
  });

  it('are limited in number', () => {
    const lines = Array.from({ length: MAX_LINES + 1 }, () => ({ values: { species: TUNA } }));
    expect(validateLines(lines.slice(1))).toBeUndefined();
    expect(validateLines(lines)?.code).toBe('too_many_lines');
  });

  it('share one limit on individuals', () => {
    const individuals = Array.from({ length: MAX_INDIVIDUALS }, () => ({ length: 40 }));
    const line = { values: { species: TUNA }, individuals };
    expect(validateLines([line])).toBeUndefined();
    expect(validateLines([line, line])?.code).toBe('too_many_individuals');
  });
});

describe('for any input', () => {
  it('a weight in range with at most four decimal places is valid', () => {
    const property = fc.property(fc.integer({ min: 0, max: 50_000_000 }), (tenThousandths) => {
      expect(validateLine({ weight: tenThousandths / 10_000 })).toBeUndefined();
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('validation returns, and a rejection has a whole sentence', () => {
    const keys = fc.constantFrom('constructor', ...NEW_FIELDS.map(({ key }) => key));
    const property = fc.property(keys, fc.jsonValue(), (key, value) => {
      const answers = { [key]: value } as Answers;
      const rejections = [validateTrip(answers), validateLine(answers)];
      const sentences = rejections.map((rejection) =>
        rejection ? describeRejection(rejection) : '',
      );
      expect(sentences.join()).not.toMatch(/undefined|[{}]/);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
