import { parseRows } from '@catch/dev/testing/workbook';
import type { FormImportQuery } from '@catch/domain/api/imports';
import { validateForm, type FieldMeaning } from '@catch/domain/forms/validate-form';
import { QUESTION_ROLES } from '@catch/domain/imports/roles';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { readForm } from './read-form';

const CHOICES = `
  list_name | name  | label | zone
  zones     | north | North
  zones     | south | South
  reefs     | inner | Inner | north
  reefs     | outer | Outer | south
  reefs     | inner | Inner | south
  gears     | line  | Linha de mão`;
const EARLIER_FIELDS: FieldMeaning[] = [{ key: 'boat', type: 'choice', level: 'trip' }];

function importRows(survey: string, query: FormImportQuery = {}) {
  const sheets = [
    { name: 'survey', rows: parseRows(survey) },
    { name: 'choices', rows: parseRows(CHOICES) },
  ];
  return readForm(
    sheets,
    { language: 'en', ...query },
    { currency: 'KES', earlierFields: EARLIER_FIELDS },
  );
}

describe('questions', () => {
  it('have their languages as bare tags', () => {
    const { fields } = importRows(`
      type | name | label | label::Kiswahili | label::Português (pt-MZ) | Label:French
      text | sea  | Sea   | Bahari           | Mar                      | Mer`);
    expect(fields[0]?.labels).toEqual({ en: 'Sea', sw: 'Bahari', pt: 'Mar', fr: 'Mer' });
  });

  it.each([
    ['integer', '. > 0 and . < 10', { min: 1, max: 9 }],
    ['decimal', '(0.5 <= .) and (.<=20)', { min: 0.5, max: 20 }],
    ['decimal', '. > 0', { min: 0.0001, max: undefined }],
    ['range', '', { min: 1, max: 10 }],
  ])('of type %s take their range from "%s"', (type, constraint, range) => {
    expect(
      importRows(`type | name | constraint \n ${type} | depth | ${constraint}`).fields,
    ).toMatchObject([range]);
  });

  it('report a constraint that is not a range', () => {
    const { notes } = importRows(`type | name | constraint \n text | code | regex(., '[0-9]')`);
    expect(notes).toMatchObject([{ code: 'constraint_lost', row: 2 }]);
  });

  it.each([
    ['**Length** (cm) of ${fish_name} #${number}', 'Length (cm)'],
    ['Dhererka (cm) ${fish} #${number}', 'Dhererka (cm)'],
    ['Poids de **${fish_name}** (kg)', 'Poids (kg)'],
    ['${fish}: price (${unit})', 'price'],
    ['Fish ${number}: length', 'Fish: length'],
    ['Was the ${fish} sold?', 'Was the … sold?'],
  ])('labelled "%s" read "%s", with a note', (label, expectedLabel) => {
    expect(importRows(`type | name | label \n text | tag | ${label}`)).toMatchObject({
      fields: [{ labels: { en: expectedLabel } }],
      notes: [{ code: 'label_changed' }],
    });
  });

  it('report once a language that monitors cannot choose', () => {
    const { notes } = importRows(`
      type | name | label | label::Somali (so)
      text | sea  | Sea   | Bad
      text | wind | Wind  | Dabayl`);
    expect(notes).toMatchObject([
      { code: 'language_unavailable', params: { language: 'Soomaali' } },
    ]);
  });

  it('get pictures for choices that a preset has in the same language', () => {
    const { fields } = importRows('type | name \n select_one gears | arte');
    expect(fields[0]?.choices).toMatchObject([{ icon: 'handline' }]);
  });

  it('report a default, which is never preselected', () => {
    const { notes } = importRows('type | name | default \n integer | crew | 2');
    expect(notes).toMatchObject([{ code: 'settings_ignored', params: { columns: 'default' } }]);
  });

  it('gain a choice and a text question from or_other', () => {
    expect(importRows('type | name \n select_one zones or_other | zone').fields).toMatchObject([
      { choices: [{ value: 'north' }, { value: 'south' }, { value: 'other' }] },
      { key: 'zone_other', showWhen: { field: 'zone', operator: 'eq', value: 'other' } },
    ]);
  });

  it.each(['boat', 'weight', 'date', 'constructor'])('named %s get a free key', (name) => {
    expect(importRows(`type | name \n text | ${name}`)).toMatchObject({
      fields: [{ key: `${name}_2` }],
      notes: [{ code: 'key_renamed' }],
    });
  });
});

describe('conditions', () => {
  it("join a group's relevance to the question's", () => {
    const { fields } = importRows(`
      type        | name   | relevant
      integer     | crew
      begin group | large  | \${crew} > 5
      text        | leader | \${crew} < 9
      end group`);
    expect(fields[1]?.showWhen).toEqual({
      all: [
        { field: 'crew', operator: 'gt', value: 5 },
        { field: 'crew', operator: 'lt', value: 9 },
      ],
    });
  });

  it('offer a repeated choice under each of its filter values', () => {
    const { fields } = importRows(`
      type             | name | choice_filter
      select_one zones | area
      select_one reefs | reef | zone = \${area}`);
    const [north, south] = ['north', 'south'].map((value) => ({
      field: 'area',
      operator: 'eq',
      value,
    }));
    expect(fields[1]?.choices).toMatchObject([
      { value: 'inner', showWhen: { any: [north, south] } },
      { value: 'outer', showWhen: south },
    ]);
  });

  it('leave a question optional when they are lost', () => {
    expect(
      importRows('type | name | required | relevant \n text | remark | yes | today() > 1'),
    ).toMatchObject({
      fields: [{ required: false, showWhen: undefined }],
      notes: [{ code: 'condition_lost', row: 2 }],
    });
  });
});

describe('repeats', () => {
  const SURVEY = `
    type         | name      | label       | required
    begin_repeat | people
    text         | person    | Person      | yes
    end_repeat
    begin_repeat | catch
    text         | fish_name | Species
    decimal      | mass      | Weight (kg)
    begin_repeat | sample
    decimal      | size      | Length (mm)
    end_repeat
    end_repeat`;

  it('become lines and individuals where they hold the catch', () => {
    expect(importRows(SURVEY).fields.map(({ level }) => level)).toEqual([
      'trip',
      'line',
      'line',
      'individual',
    ]);
  });

  it('are otherwise asked once and optional', () => {
    const { fields, notes } = importRows(SURVEY);
    expect(fields[0]?.required).toBe(false);
    expect(notes[0]).toMatchObject({ code: 'repeat_flattened', row: 2 });
  });

  it('are refused by row when left open', () => {
    expect(() => importRows('type | name \n begin_repeat | catch \n text | fish')).toThrow(
      'Row 2 of survey',
    );
  });

  it('give no suggestion for a length in another unit', () => {
    expect(importRows(SURVEY).suggestedMapping).toEqual({ species: 'fish_name', weight: 'mass' });
  });

  it('keep a length in millimetres under its own key although it is mapped', () => {
    const { fields, notes } = importRows(SURVEY, { length: 'size' });
    expect(fields.at(-1)?.key).toBe('size');
    expect(notes[0]).toMatchObject({ code: 'mapping_unit_conflict', params: { unit: 'cm' } });
  });
});

describe("Kobo's own types", () => {
  it.each([
    ['score', 'score__row', 'kobo--score-choices'],
    ['rank', 'rank__level', 'kobo--rank-items'],
  ])('give a single choice for each row of a %s', (groupType, rowType, listColumn) => {
    const { fields } = importRows(`
      type | name | ${listColumn}
      begin_${groupType} | grounds | zones
      ${rowType} | best
      end_${groupType}`);
    expect(fields).toMatchObject([
      { key: 'best', choices: [{ value: 'north' }, { value: 'south' }] },
    ]);
  });

  it('leave out each question of a matrix, with a note', () => {
    const form = importRows(`
      type             | name
      begin_kobomatrix | effort
      integer          | days
      end_kobomatrix
      text             | remark`);
    expect(form).toMatchObject({ fields: [{ key: 'remark' }], notes: [{ row: 2 }, { row: 3 }] });
  });
});

describe('a suggestion', () => {
  it.each(['Number of men fishers', 'Number of buckets', 'Weight of one bucket (kg)'])(
    'is not made for "%s"',
    (label) => {
      expect(importRows(`type | name | label \n integer | q1 | ${label}`).suggestedMapping).toEqual(
        {},
      );
    },
  );

  it('prefers the total weight to a part of it', () => {
    const { suggestedMapping } = importRows(`
      type    | name | label
      decimal | q1   | Weight sold (kg)
      decimal | q2   | Total weight of the catch (kg)`);
    expect(suggestedMapping).toEqual({ weight: 'q2' });
  });
});

describe('a mapping', () => {
  it('reports a list of sites that is in another file', () => {
    const { notes } = importRows(
      'type | name \n select_one_from_file bmus.csv | bmu \n text | remark',
      { site: 'bmu' },
    );
    expect(notes[0]).toMatchObject({ code: 'list_missing', params: { list: 'bmus.csv' } });
  });

  it('rewrites conditions to the fixed key', () => {
    const { fields } = importRows(
      'type | name | relevant \n integer | crew \n text | leader | ${crew} > 5',
      { fishers: 'crew' },
    );
    expect(fields).toMatchObject([{ key: 'fishers' }, { showWhen: { field: 'fishers' } }]);
  });

  it("narrows a range to the fixed key's and says so", () => {
    const { fields, notes } = importRows('type | name | constraint \n decimal | kg | . <= 9000', {
      weight: 'kg',
    });
    expect(fields).toMatchObject([{ key: 'weight', level: 'line', min: 0, max: 5000, unit: 'kg' }]);
    expect(notes[0]).toMatchObject({ code: 'bound_changed', params: { value: 9000, limit: 5000 } });
  });

  it('moves a question to the lines with the answer that it depends on', () => {
    const { fields } = importRows(
      'type | name | relevant \n decimal | kg \n text | buyer | ${kg} > 50',
      { weight: 'kg' },
    );
    expect(fields[1]).toMatchObject({ level: 'line', showWhen: { field: 'weight' } });
  });

  it('is not needed for a question that is already a fixed key', () => {
    expect(importRows('type | name \n integer | fishers').fields).toMatchObject([
      { key: 'fishers', max: 500 },
    ]);
  });

  it('gives no fixed key to a question that the admin left unmapped', () => {
    expect(importRows('type | name \n integer | fishers', { confirmed: true }).fields[0]?.key).toBe(
      'fishers_2',
    );
  });
});

it('gives fields that can be published, for any survey and mapping', () => {
  const name = fc.constantFrom(
    'area',
    'Area',
    'boat',
    'weight',
    'length',
    'species',
    'gear',
    '1 ç?',
  );
  const question = fc
    .tuple(
      fc.constantFrom(
        'text',
        'integer',
        'decimal',
        'date',
        'note',
        'acknowledge',
        'select_one zones',
        'select_multiple reefs or_other',
        'select_one absent',
      ),
      name,
      fc.constantFrom(
        '',
        "${area} = 'north'",
        'not(${weight} > 1)',
        "selected(${gear}, 'inner')",
        "${species} != ''",
        '${length} = 2',
      ),
      fc.constantFrom('', '. > 6000', '. > 1 and . < 2', '. >= -5'),
      fc.constantFrom('', 'zone = ${area}', "zone = 'west'"),
    )
    .map((cells) => cells.join('|'));
  const { block } = fc.letrec<{ block: string }>((tie) => ({
    block: fc.oneof(
      { maxDepth: 3 },
      { arbitrary: question, weight: 3 },
      {
        arbitrary: fc
          .array(tie('block'), { maxLength: 3 })
          .map((rows) => ['begin_repeat|items', ...rows, 'end_repeat'].join('\n')),
        weight: 1,
      },
    ),
  }));
  const mapping = fc.dictionary(fc.constantFrom(...QUESTION_ROLES), name);
  const property = fc.property(fc.array(block), mapping, (rows, query) => {
    const survey = ['type|name|relevant|constraint|choice_filter', ...rows, 'text|remark'].join(
      '\n',
    );
    const { fields } = importRows(survey, query);
    expect(
      validateForm(fields, [{ fields: EARLIER_FIELDS }], { currency: 'KES', siteIds: [] }),
    ).toEqual([]);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
