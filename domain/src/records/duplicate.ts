/** Two records of one member are possible duplicates if their content and time both match. */
import type { Answer, Answers } from '../forms/answers';
import { MINUTE_MS } from '../time';
import type { CatchLine, RecordAnswers } from './record';

export const DUPLICATE_WINDOW_MS = 2 * MINUTE_MS;

export function isWithinDuplicateWindow(firstInstant: string, secondInstant: string): boolean {
  return Math.abs(Date.parse(firstInstant) - Date.parse(secondInstant)) <= DUPLICATE_WINDOW_MS;
}

/** Equal for the same site and answers, in any order of keys, selections, lines and individuals. */
export function getContentKey({ landingSiteId, values, lines }: RecordAnswers): string {
  return landingSiteId + serialiseAnswers(values) + lines.map(serialiseLine).sort().join('');
}

export function serialiseLine({ values, individuals }: CatchLine): string {
  return `(${serialiseAnswers(values)}${individuals?.map(serialiseAnswers).sort().join('') ?? ''})`;
}

function serialiseAnswers(answers: Answers): string {
  let text = '';
  for (const key of Object.keys(answers).sort()) text += `${key}=${serialiseAnswer(answers[key])},`;
  return `{${text}}`;
}

/** Text starts with its length, so nothing in it can pass for a separator. */
function serialiseAnswer(answer: Answer | undefined): string {
  if (Array.isArray(answer)) return JSON.stringify([...answer].sort());
  return typeof answer === 'string' ? `${answer.length}:${answer}` : String(answer);
}
