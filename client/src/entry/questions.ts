/** Applies a form's conditions to a draft: which questions are asked, and which answers count. */
import { getAnswer, isAnswered, type Answer, type Answers } from '@catch/domain/forms/answers';
import { isShown, type ConditionScope } from '@catch/domain/forms/condition';
import { hasChoices, isFieldAsked, type Choice, type FieldDef } from '@catch/domain/forms/form';
import type { AnswerGroup, Draft, DraftLine, FieldStep, GroupPath } from './draft';
import type { EntryForm } from './entry-form';

export interface Question {
  step: FieldStep;
  field: FieldDef;
  scope: ConditionScope;
  /** Without any choice that is no longer offered. */
  answer: Answer | undefined;
  isSkipped: boolean;
}

export interface ResolvedGroup {
  questions: Question[];
  /** The answers of `questions` alone. */
  values: Answers;
  scope: ConditionScope;
}

export interface ResolvedLine extends ResolvedGroup {
  id: number;
  individuals: (ResolvedGroup & { id: number })[];
}

export interface ResolvedDraft extends ResolvedGroup {
  asksCatch: boolean;
  /** A new line's first question, if one tap answers it. The catch step shows its tiles. */
  gridQuestion: Question | undefined;
  lines: ResolvedLine[];
}

export const EMPTY_GROUP: AnswerGroup = { values: {}, skippedKeys: [] };

/** Drafts are immutable, and each is resolved for its page, its progress and its next step. */
const resolutionCache = new WeakMap<Draft, { form: EntryForm; resolved: ResolvedDraft }>();

export function resolveDraft(form: EntryForm, draft: Draft): ResolvedDraft {
  const cached = resolutionCache.get(draft);
  if (cached?.form === form) return cached.resolved;
  const resolved = applyConditions(form, draft);
  resolutionCache.set(draft, { form, resolved });
  return resolved;
}

function applyConditions(form: EntryForm, draft: Draft): ResolvedDraft {
  const siteScope = { landingSiteId: draft.landingSiteId, answerSets: [] };
  const trip = resolveGroup(form.tripFields, draft, {}, siteScope);
  const [firstLineQuestion] = resolveGroup(form.lineFields, EMPTY_GROUP, {}, trip.scope).questions;
  const firstType = firstLineQuestion?.field.type;
  return {
    ...trip,
    asksCatch: firstLineQuestion !== undefined,
    gridQuestion: firstType === 'species' || firstType === 'choice' ? firstLineQuestion : undefined,
    lines: firstLineQuestion ? draft.lines.map((line) => resolveLine(form, line, trip.scope)) : [],
  };
}

export function findLine(resolved: ResolvedDraft, lineId: number | undefined) {
  return resolved.lines.find(({ id }) => id === lineId);
}

export function findGroup(
  resolved: ResolvedDraft,
  { lineId, individualId }: GroupPath,
): ResolvedGroup | undefined {
  if (lineId === undefined) return resolved;
  const line = findLine(resolved, lineId);
  return individualId === undefined
    ? line
    : line?.individuals.find(({ id }) => id === individualId);
}

export function findQuestion(resolved: ResolvedDraft, step: FieldStep): Question | undefined {
  return findGroup(resolved, step)?.questions.find(({ field }) => field.key === step.key);
}

export function listOfferedChoices({ field, scope }: Pick<Question, 'field' | 'scope'>): Choice[] {
  return (field.choices ?? []).filter((choice) => isShown(choice, scope));
}

/** Returns the field that a new individual of `line` starts with, if any is asked. */
export function findFirstIndividualField(
  form: EntryForm,
  line: ResolvedLine,
): FieldDef | undefined {
  return form.individualFields.find((field) => isFieldAsked(field, line.scope));
}

function resolveLine(form: EntryForm, line: DraftLine, tripScope: ConditionScope): ResolvedLine {
  const group = resolveGroup(form.lineFields, line, { lineId: line.id }, tripScope);
  const individuals = line.individuals.map((individual) => {
    const path = { lineId: line.id, individualId: individual.id };
    return {
      id: individual.id,
      ...resolveGroup(form.individualFields, individual, path, group.scope),
    };
  });
  return {
    id: line.id,
    ...group,
    individuals: individuals.filter(({ questions }) => questions.length > 0),
  };
}

/** Conditions see only the answers that count, so hiding a question hides its dependants too. */
function resolveGroup(
  fields: FieldDef[],
  group: AnswerGroup,
  path: GroupPath,
  outerScope: ConditionScope,
): ResolvedGroup {
  const values: Answers = {};
  const scope = { ...outerScope, answerSets: [...outerScope.answerSets, values] };
  const questions: Question[] = [];
  for (const field of fields) {
    if (!isFieldAsked(field, scope)) continue;
    const { key } = field;
    const answer = pruneAnswer(field, getAnswer(group.values, key), scope);
    if (answer !== undefined) values[key] = answer;
    const isSkipped = group.skippedKeys.includes(key);
    questions.push({ step: { kind: 'field', key, ...path }, field, scope, answer, isSkipped });
  }
  return { questions, values, scope };
}

function pruneAnswer(field: FieldDef, answer: Answer | undefined, scope: ConditionScope) {
  if (!isAnswered(answer)) return undefined;
  if (!hasChoices(field)) return answer;
  const isOffered = (value: Answer) =>
    field.choices?.some((choice) => choice.value === value && isShown(choice, scope));
  if (!Array.isArray(answer)) return isOffered(answer) ? answer : undefined;
  const offeredValues = answer.filter(isOffered);
  return offeredValues.length > 0 ? offeredValues : undefined;
}
