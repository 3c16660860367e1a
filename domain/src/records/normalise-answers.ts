/** Brings the answers of an upload or a correction into the one shape that is validated and stored. */
import type { RawAnswers, RawLine, RawUpload } from '../api/catch-record';
import { isAnswered, type Answer, type Answers } from '../forms/answers';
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
  const answers = dropUnanswered(rawAnswers);
  const { weight } = answers;
  if (typeof weight !== 'number' || !fitsDecimalPlaces(weight)) return answers;
  return weight === roundDecimal(weight) ? answers : { ...answers, weight: roundDecimal(weight) };
}

/** Returns `rawAnswers` itself if there is nothing to drop, as in every upload from the app. */
function dropUnanswered(rawAnswers: RawAnswers): Answers {
  if (Object.values(rawAnswers).every(isRawAnswered)) return rawAnswers as Answers;
  const entries = Object.entries(rawAnswers).filter(([, answer]) => isRawAnswered(answer));
  return Object.fromEntries(entries) as Answers;
}

function isRawAnswered(answer: Answer | null): boolean {
  return isAnswered(answer ?? undefined);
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
