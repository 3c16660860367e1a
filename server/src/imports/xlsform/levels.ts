/** Decides which repeats become the lines and the individuals. A record has one of each. */
import type { FieldLevel } from '@catch/domain/forms/form';
import type { QuestionRole } from '@catch/domain/imports/roles';
import { scoreMeaning } from './question-meaning';
import type { Group, Question } from './survey';

export interface RepeatPlan {
  lineRepeat: Group | undefined;
  individualRepeat: Group | undefined;
}

/**
 * The lines are the repeat of `speciesQuestion`. If that is in no repeat, mapping moves it to the
 * lines, and a repeat of lengths becomes the individuals.
 */
export function planRepeats(
  allQuestions: Question[],
  speciesQuestion: Question | undefined,
): RepeatPlan {
  const questions = allQuestions.filter((question) => question.type && getRepeat(question));
  const lineRepeat = getRepeat(
    speciesQuestion ?? findByMeaning(questions, 'species') ?? findLineQuestion(questions),
  );
  const innerQuestions = questions.filter(
    (question) =>
      !lineRepeat || (question.groups.includes(lineRepeat) && getRepeat(question) !== lineRepeat),
  );
  const individualQuestion =
    findByMeaning(innerQuestions, 'length') ?? (lineRepeat && innerQuestions[0]);
  return { lineRepeat, individualRepeat: getRepeat(individualQuestion) };
}

function findLineQuestion(questions: Question[]): Question | undefined {
  const outerQuestions = questions.filter(
    ({ groups }) => groups.filter(({ isRepeat }) => isRepeat).length === 1,
  );
  return findByMeaning(outerQuestions, 'weight') ?? outerQuestions[0] ?? questions[0];
}

function findByMeaning(questions: Question[], role: QuestionRole): Question | undefined {
  return questions.find((question) => scoreMeaning(question, role) > 0);
}

export function getRepeat(question: Question | undefined): Group | undefined {
  return question?.groups.findLast(({ isRepeat }) => isRepeat);
}

export function getLevel(
  { groups }: Question,
  { lineRepeat, individualRepeat }: RepeatPlan,
): FieldLevel {
  if (individualRepeat && groups.includes(individualRepeat)) return 'individual';
  return lineRepeat && groups.includes(lineRepeat) ? 'line' : 'trip';
}
