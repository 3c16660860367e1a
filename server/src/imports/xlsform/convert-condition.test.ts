import type { Answers } from '@catch/domain/forms/answers';
import { evaluateCondition } from '@catch/domain/forms/condition';
import type { FieldType } from '@catch/domain/forms/form';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { convertCondition, type ConditionTarget } from './convert-condition';
import { parseExpression, UnsupportedExpressionError } from './expression';

function createTarget(key: string, type: FieldType, names: string[] = []): ConditionTarget {
  return { key, type, valuesByName: new Map(names.map((name) => [name, [name]])) };
}

const TARGETS = [
  createTarget('crew', 'integer'),
  createTarget('wind', 'choice', ['1', '2', '3']),
  createTarget('gears', 'multiChoice', ['net', 'line']),
];

function convertText(text: string) {
  return convertCondition(parseExpression(text), {
    findTarget: (name) => TARGETS.find(({ key }) => key === name),
    reportChoice: () => {},
  });
}

/** An expression with its XPath meaning. In XPath every answer is text, and a missing one is empty. */
type Model = [text: string, evaluate: (node: Record<'crew' | 'wind' | 'gears', string>) => boolean];

const COMPARISONS: Model[] = [
  ['${crew} > 2', ({ crew }) => parseFloat(crew) > 2],
  ['2 >= ${crew}', ({ crew }) => parseFloat(crew) <= 2],
  ["${crew}!='3'", ({ crew }) => crew !== '3'],
  ["${crew} = ''", ({ crew }) => crew === ''],
  ['${wind} = 2', ({ wind }) => wind === '2'],
  ['${wind} < 3', ({ wind }) => parseFloat(wind) < 3],
  ['${wind} != ‘9’', () => true],
  ["selected('1 3', ${wind})", ({ wind }) => ['1', '3'].includes(wind)],
  ['selected(${gears}, "net")', ({ gears }) => gears.split(' ').includes('net')],
  ["${gears} = 'net'", ({ gears }) => gears === 'net'],
  ['count-selected(${gears}) > 0', ({ gears }) => gears !== ''],
];

const { model } = fc.letrec<{ model: Model }>((tie) => ({
  model: fc.oneof(
    { maxDepth: 4 },
    fc.constantFrom(...COMPARISONS),
    tie('model').map(([text, evaluate]): Model => [`not(${text})`, (node) => !evaluate(node)]),
    fc
      .tuple(tie('model'), tie('model'), tie('model'))
      .map(([first, second, third]): Model => [
        `(${first[0]} or ${second[0]} and ${third[0]})`,
        (node) => first[1](node) || (second[1](node) && third[1](node)),
      ]),
  ),
}));

const answers = fc.record(
  { crew: fc.nat(4), wind: fc.constantFrom('1', '2', '3'), gears: fc.subarray(['net', 'line']) },
  { requiredKeys: [] },
);

it("gives a condition with the expression's XPath meaning, also for missing answers", () => {
  const property = fc.property(model, answers, ([text, evaluate], values) => {
    const predicate = convertText(text);
    const scope = { landingSiteId: undefined, answerSets: [values as Answers] };
    const actual = typeof predicate === 'boolean' ? predicate : evaluateCondition(predicate, scope);
    const { crew = '', wind = '', gears = [] } = values;
    expect(actual).toBe(evaluate({ crew: String(crew), wind, gears: gears.join(' ') }));
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});

it.each([
  '${crew} + 1 > 2',
  '${crew} > ${wind}',
  "regex(${wind}, '1')",
  '${missing} = 1',
  "../wind = '1'",
  "${wind} = '1",
  `${'('.repeat(60)}1${')'.repeat(60)}`,
])('refuses to approximate %s', (text) => {
  expect(() => convertText(text)).toThrow(UnsupportedExpressionError);
});
