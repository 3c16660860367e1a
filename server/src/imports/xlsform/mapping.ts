/** Suggests which questions are the site, species, weight and so on, and applies the admin's answer. */
import type { FormImportQuery, ImportedQuestion } from '@catch/domain/api/imports';
import { getFixedField } from '@catch/domain/forms/fixed-fields';
import { createNote, type ImportNote } from '@catch/domain/imports/notes';
import {
  QUESTION_ROLES,
  type QuestionMapping,
  type QuestionRole,
} from '@catch/domain/imports/roles';
import { findMaximum } from '../statistics';
import { getLevel, getRepeat, planRepeats, type RepeatPlan } from './levels';
import { compareUnit, fitsType, scoreMeaning } from './question-meaning';
import type { Question } from './survey';

export interface FormPlan extends RepeatPlan {
  roles: Map<Question, QuestionRole>;
}

export function suggestMapping(questions: Question[], currency: string) {
  const scoreSpecies = (question: Question) => scoreMeaning(question, 'species');
  const speciesQuestion =
    findMaximum(questions.filter(getRepeat), scoreSpecies) ?? findMaximum(questions, scoreSpecies);
  const plan = planRepeats(questions, speciesQuestion);
  const suggestedMapping: QuestionMapping = { species: speciesQuestion?.name };
  for (const role of QUESTION_ROLES) {
    const candidates = questions.filter(
      (question) =>
        fitsRole(question, role, plan) &&
        compareUnit(question, role, currency) !== 'different' &&
        !Object.values(suggestedMapping).includes(question.name),
    );
    suggestedMapping[role] ??= findMaximum(candidates, (question) =>
      scoreMeaning(question, role),
    )?.name;
  }
  return { suggestedMapping, questions: describeQuestions(questions, plan) };
}

function describeQuestions(questions: Question[], plan: RepeatPlan): ImportedQuestion[] {
  return questions.map((question) => ({
    name: question.name,
    labels: question.labels,
    roles: QUESTION_ROLES.filter((role) => fitsRole(question, role, plan)),
  }));
}

/** A question may move inwards to a level that no repeat fills, as in a form with one species. */
function fitsRole(question: Question, role: QuestionRole, plan: RepeatPlan): boolean {
  if (!fitsType(question, role)) return false;
  const level = getLevel(question, plan);
  const roleLevel = getFixedField(role)?.level ?? 'trip';
  if (level === roleLevel || role === 'species') return true;
  if (roleLevel === 'trip' || level === 'individual') return false;
  return level === 'line' ? !plan.individualRepeat : !plan.lineRepeat;
}

export function planForm(
  questions: Question[],
  query: FormImportQuery,
  currency: string,
  notes: ImportNote[],
): FormPlan {
  const findQuestion = (name: string | undefined) =>
    questions.find((question) => question.name === name);
  const speciesQuestion = questions.find(
    (question) => question.name === query.species && fitsType(question, 'species'),
  );
  const plan: FormPlan = { ...planRepeats(questions, speciesQuestion), roles: new Map() };
  const isConfirmed = query.confirmed || QUESTION_ROLES.some((role) => query[role]);
  const mapping = isConfirmed ? query : findFixedKeys(questions, plan);
  for (const role of QUESTION_ROLES) {
    const name = mapping[role];
    if (!name) continue;
    const question = findQuestion(name);
    if (question && !plan.roles.has(question) && fitsRole(question, role, plan))
      assignRole(question, role, plan, currency, notes);
    else notes.push(createNote('mapping_refused', { name, key: role }, question?.location));
  }
  return plan;
}

/** Maps the questions that already have a fixed key's name, type and level. */
function findFixedKeys(questions: Question[], plan: RepeatPlan): QuestionMapping {
  const matches = questions.filter((question) => {
    const fixedField = getFixedField(question.name);
    return (
      fixedField &&
      fixedField.type === question.type &&
      fixedField.level === getLevel(question, plan)
    );
  });
  return Object.fromEntries(matches.map(({ name }) => [name, name]));
}

function assignRole(
  question: Question,
  role: QuestionRole,
  plan: FormPlan,
  currency: string,
  notes: ImportNote[],
): void {
  const { name, location } = question;
  const unit = role === 'price' ? `${currency}/kg` : (getFixedField(role)?.unit ?? '');
  const unitComparison = compareUnit(question, role, currency);
  if (unitComparison === 'unstated')
    notes.push(createNote('unit_assumed', { name, unit }, location));
  if (unitComparison === 'different')
    notes.push(createNote('mapping_unit_conflict', { name, unit }, location));
  else plan.roles.set(question, role);
}
