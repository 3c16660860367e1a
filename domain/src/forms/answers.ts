export type Answer = string | number | boolean | string[];

/** Answers by field key. An unanswered field has no entry. */
export type Answers = Record<string, Answer>;

/** Reads own properties only, so that a key such as "constructor" starts unanswered. */
export function getAnswer(answers: Answers, key: string): Answer | undefined {
  return Object.hasOwn(answers, key) ? answers[key] : undefined;
}

/** Blank text and an empty selection are unanswered; `0` and `false` are answers. */
export function isAnswered(answer: Answer | undefined): answer is Answer {
  if (typeof answer === 'string') return answer.trim() !== '';
  if (Array.isArray(answer)) return answer.length > 0;
  return answer !== undefined;
}
