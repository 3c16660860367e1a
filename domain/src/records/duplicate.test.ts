import fc from 'fast-check';
import { expect, it } from 'vitest';
import type { Answers } from '../forms/answers';
import { getContentKey } from './duplicate';
import type { CatchLine } from './record';

const getKey = (values: Answers, lines: CatchLine[]) =>
  getContentKey({ landingSiteId: 'beach', values, lines });

function reverseAnswers(answers: Answers): Answers {
  const entries = Object.entries(answers).reverse();
  return Object.fromEntries(
    entries.map(([key, answer]) => [key, Array.isArray(answer) ? [...answer].reverse() : answer]),
  );
}

it('ignores the order of keys, selections, lines and individuals', () => {
  const answer = fc.oneof(fc.string(), fc.integer(), fc.boolean(), fc.array(fc.string()));
  const answers = fc.dictionary(fc.constantFrom('a', 'b', 'c'), answer);
  const line = fc.record({ values: answers, individuals: fc.array(answers) });
  const property = fc.property(answers, fc.array(line), (values, lines) => {
    const reversedLines = [...lines].reverse().map((original) => ({
      values: reverseAnswers(original.values),
      individuals: original.individuals.map(reverseAnswers).reverse(),
    }));
    expect(getKey(reverseAnswers(values), reversedLines)).toBe(getKey(values, lines));
  });
  fc.assert(property, { seed: 20_270_108 });
});

it('tells a repeated line from a single one', () => {
  const line = { values: { weight: 1 } };
  expect(getKey({}, [line, line])).not.toBe(getKey({}, [line]));
});

it('tells which line an individual belongs to', () => {
  const [light, heavy] = [{ values: { weight: 1 } }, { values: { weight: 2 } }];
  const individuals = [{ length: 30 }];
  expect(getKey({}, [{ ...light, individuals }, heavy])).not.toBe(
    getKey({}, [light, { ...heavy, individuals }]),
  );
});
