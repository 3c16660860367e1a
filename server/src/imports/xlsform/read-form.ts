/** Reads an XLSForm as the fields of a draft, with a note for everything that differs. */
import type { FormImportQuery } from '@catch/domain/api/imports';
import { MAX_CHOICES, MAX_FIELDS, MAX_FORM_BYTES } from '@catch/domain/forms/validate-form';
import { createNote, type ImportNote } from '@catch/domain/imports/notes';
import type { QuestionRole } from '@catch/domain/imports/roles';
import { ImportError } from '../import-error';
import { listLanguageNotes } from '../language-names';
import type { Sheet } from '../sheet';
import { readSiteChoices, readSpeciesChoices } from './choice-lists';
import { convertQuestions, type OrganisationContext } from './convert-questions';
import { readFormSheets } from './form-sheets';
import { convertKoboGroups } from './kobo-groups';
import { planForm, suggestMapping, type FormPlan } from './mapping';
import { createReporter, reportIgnoredColumns } from './question-notes';
import { readSurvey, type Group, type Question } from './survey';

export function readForm(sheets: Sheet[], query: FormImportQuery, context: OrganisationContext) {
  const notes: ImportNote[] = [];
  const { surveyRows, choiceRows } = readFormSheets(sheets, query.language, notes);
  notes.push(...listLanguageNotes([...surveyRows, ...choiceRows].map(({ labels }) => labels)));
  const { questions, groups } = readSurvey(convertKoboGroups(surveyRows, notes), choiceRows, notes);
  assertSize(questions);
  const plan = removeUnreachableIndividuals(
    questions,
    planForm(questions, query, context.currency, notes),
    context,
    notes,
  );
  for (const group of groups) reportGroup(group, questions, plan, notes);
  const fields = convertQuestions(questions, plan, context, notes);
  if (fields.length === 0) throw new ImportError('no_questions');
  if (Buffer.byteLength(JSON.stringify({ fields })) > MAX_FORM_BYTES)
    throw new ImportError('file_too_complex');

  const listMapped = (role: QuestionRole) =>
    questions.filter((question) => plan.roles.get(question) === role);
  return {
    fields,
    notes,
    ...suggestMapping(questions, context.currency),
    siteCandidates: listMapped('site').flatMap(readSiteChoices),
    speciesCandidates: listMapped('species').flatMap(readSpeciesChoices),
  };
}

/** Individuals belong to a line, so a plan that leaves no field on the lines can have none. */
function removeUnreachableIndividuals(
  questions: Question[],
  plan: FormPlan,
  context: OrganisationContext,
  notes: ImportNote[],
): FormPlan {
  const levels = convertQuestions(questions, plan, context, []).map(({ level }) => level);
  if (levels.includes('line') || !levels.includes('individual')) return plan;
  const roles = new Map([...plan.roles].filter(([, role]) => role !== 'length'));
  for (const [{ name, location }, key] of plan.roles) {
    if (key === 'length') notes.push(createNote('mapping_refused', { name, key }, location));
  }
  return { ...plan, individualRepeat: undefined, roles };
}

function assertSize(questions: Question[]): void {
  if (questions.length > MAX_FIELDS)
    throw new ImportError('too_many_questions', { max: MAX_FIELDS });
  const choiceCount = questions.reduce((total, { choices }) => total + choices.length, 0);
  if (choiceCount > MAX_CHOICES) throw new ImportError('too_many_choices', { max: MAX_CHOICES });
}

function reportGroup(
  group: Group,
  questions: Question[],
  plan: FormPlan,
  notes: ImportNote[],
): void {
  const report = createReporter(group, notes);
  const isEmpty = !questions.some(({ type, groups }) => type && groups.includes(group));
  if (isEmpty) report('group_empty');
  else if (group === plan.lineRepeat) report('repeat_as_lines');
  else if (group === plan.individualRepeat) report('repeat_as_individuals');
  else if (group.isRepeat) report('repeat_flattened');
  else if (Object.keys(group.labels).length > 0) report('group_title_skipped');
  reportIgnoredColumns(group, ['type', 'name', 'relevant'], report);
}
