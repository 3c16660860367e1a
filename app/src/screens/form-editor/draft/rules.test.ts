import { createField, GEAR_FIELD } from '@catch/dev/testing/entry-forms';
import { SITE_FIELD, type Comparison, type Condition } from '@catch/domain/forms/condition';
import { expect, test } from 'vitest';
import { getItemId } from './items';
import {
  buildRuleCondition,
  extendCondition,
  joinConditions,
  listConditionTargets,
  parseCondition,
} from './rules';

const NOTE = createField('note');
const FIELDS = [
  GEAR_FIELD,
  createField('fishers'),
  createField('species'),
  NOTE,
  createField('buyer'),
];
const HANDLINE: Comparison = { field: 'gear', operator: 'eq', value: 'handline' };
const GILLNET: Comparison = { field: 'gear', operator: 'eq', value: 'gillnet' };
const NO_FISHERS: Comparison = { field: 'fishers', operator: 'eq', value: 0 };

function rebuildCondition(condition: Condition): Condition | undefined {
  const node = parseCondition(condition, FIELDS);
  return 'rule' in node
    ? buildRuleCondition(node.rule)
    : joinConditions(node.junction, node.members.map(rebuildCondition));
}

test('several sites are read as one rule', () => {
  const rule = { field: SITE_FIELD, operator: 'eq' as const, values: ['gazi', 'vanga'] };
  expect(parseCondition(buildRuleCondition(rule)!, FIELDS)).toEqual({ rule });
});

test('"is not" with several values excludes all of them', () => {
  const condition = buildRuleCondition({
    field: 'gear',
    operator: 'ne',
    values: ['handline', 'gillnet'],
  });
  expect(condition).toEqual({
    all: [
      { ...HANDLINE, operator: 'ne' },
      { ...GILLNET, operator: 'ne' },
    ],
  });
});

test('alternative numbers stay separate rules, since a rule has one number field', () => {
  const members = [NO_FISHERS, { ...NO_FISHERS, value: 1 }];
  expect(parseCondition({ any: members }, FIELDS)).toEqual({ junction: 'any', members });
});

test('saving every rule of a nested imported condition leaves it unchanged', () => {
  const condition: Condition = {
    all: [
      { any: [HANDLINE, GILLNET] },
      {
        any: [NO_FISHERS, { all: [HANDLINE, GILLNET] }, { field: 'note', operator: 'unanswered' }],
      },
      { field: 'sold', operator: 'eq', value: false },
    ],
  };
  expect(rebuildCondition(condition)).toStrictEqual(condition);
});

test('a rule without its value makes no condition', () => {
  expect(buildRuleCondition({ field: 'gear', operator: 'eq', values: [] })).toBeUndefined();
});

test('removing one of two rules leaves no group', () => {
  expect(joinConditions('any', [undefined, HANDLINE])).toEqual(HANDLINE);
});

test('a rule added to a list of choices must hold as well', () => {
  const gears = { any: [HANDLINE, GILLNET] };
  expect(extendCondition(gears, NO_FISHERS, FIELDS)).toEqual({ all: [gears, NO_FISHERS] });
});

test('a trip question can depend only on earlier trip questions', () => {
  expect(listConditionTargets(FIELDS, NOTE).map(getItemId)).toEqual(['gear', 'fishers']);
});
