/** Brings the answers of an upload or a correction into the one shape that is validated and stored. */
import type { RawAnswers, RawLine, RawUpload } from '../api/catch-record';
import { isAnswered, type Answers } from '../forms/answers';
import type { FieldDef, FieldLevel } from '../forms/form';
import { fitsDecimalPlaces, roundDecimal } from './decimal';
import type { CatchLine, RecordAnswers } from './record';

export function normaliseAnswers(
  { values, lines }: Pick<RawUpload, 'values' | 'lines'>,
  fields: FieldDef[],
): Pick<RecordAnswers, 'values' | 'lines'> {
  const answers = normaliseAnswerSet(values);
  return lines
    ? { values: answers, lines: lines.map(normaliseLine) }
    : splitFlatAnswers(answers, fields);
}

function normaliseLine({ values, individuals }: RawLine): CatchLine {
  const line: CatchLine = { values: normaliseAnswerSet(values) };
  if (individuals?.length) line.individuals = individuals.map(normaliseAnswerSet);
  return line;
}

/** Drops unanswered keys, and floating-point error from the weight. */
function normaliseAnswerSet(rawAnswers: RawAnswers): Answers {
  const answers: Answers = {};
  for (const key of Object.keys(rawAnswers)) {
    const answer = rawAnswers[key] ?? undefined;
    if (isAnswered(answer)) answers[key] = answer;
  }
  if (typeof answers.weight === 'number' && fitsDecimalPlaces(answers.weight)) {
    answers.weight = roundDecimal(answers.weight);
  }
  return answers;
}

/** A flat record has a line even if it answers nothing there: only `lines: []` means no catch. */
function splitFlatAnswers(answers: Answers, fields: FieldDef[]) {
  if (!fields.some((field) => field.level === 'line')) return { values: answers, lines: [] };

  const levelsByKey = new Map(fields.map((field) => [field.key, field.level]));
  const answersByLevel: Record<FieldLevel, Answers> = { trip: {}, line: {}, individual: {} };
  for (const [key, answer] of Object.entries(answers)) {
    answersByLevel[levelsByKey.get(key) ?? 'trip'][key] = answer;
  }
  const { trip, line, individual } = answersByLevel;
  const individuals = Object.keys(individual).length > 0 ? [individual] : [];
  return { values: trip, lines: [normaliseLine({ values: line, individuals })] };
}
