/** Converts questions to fields in order, so that a condition can refer only to earlier ones. */
import { SITE_FIELD } from '@catch/domain/forms/condition';
import { getFixedField, type FixedField } from '@catch/domain/forms/fixed-fields';
import {
  FIELD_LEVELS,
  hasChoices,
  type FieldDef,
  type FieldLevel,
  type FieldType,
} from '@catch/domain/forms/form';
import type { FieldMeaning } from '@catch/domain/forms/validate-form';
import type { ImportNote } from '@catch/domain/imports/notes';
import { convertChoices } from './convert-choices';
import { convertCondition, type ConditionTarget, type ExpressionScope } from './convert-condition';
import { convertRange } from './convert-range';
import { convertQuestionTexts } from './convert-texts';
import { parseExpression, tryConversion } from './expression';
import { createKeyAllocator } from './field-keys';
import { getLevel, getRepeat } from './levels';
import type { FormPlan } from './mapping';
import { fitsConditionLimits, getShowWhen, joinAll, type Predicate } from './predicate';
import { createReporter, reportIgnoredColumns, type ReportNote } from './question-notes';
import { parseBoolean, TEXT_FALLBACK_TYPES, type Question } from './survey';

/** What a form's import needs to know about the organisation. */
export interface OrganisationContext {
  currency: string;
  earlierFields: FieldMeaning[];
  /** The ids of the organisation's sites and species, by choice name. */
  choiceIds?: Record<'site' | 'species', Map<string, string | undefined>>;
}

interface Conversion extends OrganisationContext {
  plan: FormPlan;
  allocateKey: ReturnType<typeof createKeyAllocator>;
  targets: Map<string, ConditionTarget & { level: FieldLevel }>;
}

const USED_COLUMNS = ['type', 'name', 'required', 'relevant', 'constraint'];
const ICONS: Partial<Record<FieldType, string>> = {
  text: 'note',
  integer: 'number',
  decimal: 'number',
};

export function convertQuestions(
  questions: Question[],
  plan: FormPlan,
  context: OrganisationContext,
  notes: ImportNote[],
): FieldDef[] {
  const allocateKey = createKeyAllocator(context.earlierFields);
  const conversion: Conversion = { ...context, plan, allocateKey, targets: new Map() };
  const results = questions.flatMap((question) => {
    const report = createReporter(question, notes);
    const field = convertQuestion(question, conversion, report);
    return field ? [{ field, report }] : [];
  });
  const fields = results.map(({ field }) => field);
  for (const { field, report } of results) {
    if (isAskedEarlier(field, fields)) report('order_changed');
  }
  return fields;
}

/** The stepper asks each level as a block. Only trip fields after the whole catch stay behind it. */
function isAskedEarlier(field: FieldDef, fields: FieldDef[]): boolean {
  const index = fields.indexOf(field);
  const isDeeperField = ({ level }: FieldDef) => isDeeper(level, field.level);
  const isClosing = field.level === 'trip' && !fields.slice(index).some(isDeeperField);
  return !isClosing && fields.slice(0, index).some(isDeeperField);
}

function convertQuestion(
  question: Question,
  conversion: Conversion,
  report: ReportNote,
): FieldDef | undefined {
  const role = conversion.plan.roles.get(question);
  const fixedField = role && getFixedField(role, conversion.currency);
  if (role === 'site') {
    const valuesByName = mapChoicesToIds(question, conversion.choiceIds?.site);
    conversion.targets.set(question.name, {
      key: SITE_FIELD,
      type: 'choice',
      level: 'trip',
      valuesByName,
    });
  }
  if (role && question.listName && question.choices.length === 0)
    report('list_missing', { list: question.listName });
  if (role && !fixedField) report('replaced_by_step');
  else if (!question.type) report('type_unsupported', { type: question.sourceType });
  else {
    const shape = fixedField ?? { type: question.type, level: chooseLevel(question, conversion) };
    return createField(question, shape, conversion, report);
  }
  return undefined;
}

/** Without a repeat of lines, a question follows a mapped one that its condition depends on. */
function chooseLevel(question: Question, { plan, targets }: Conversion): FieldLevel {
  const level = getLevel(question, plan);
  if (level !== 'trip' || plan.lineRepeat) return level;
  const references = [...question.groups, question].flatMap(
    ({ cells }) => cells.get('relevant')?.match(/(?<=\$\{)[^{}]+/g) ?? [],
  );
  return references.some((name) => targets.get(name)?.level === 'line') ? 'line' : level;
}

function createField(
  question: Question,
  shape: FixedField,
  conversion: Conversion,
  report: ReportNote,
): FieldDef | undefined {
  const { plan, targets } = conversion;
  const { type, level } = shape;
  const scope = createScope(level, conversion, report);
  const relevance = convertRelevance(question, scope, report);
  if (relevance.predicate === false) {
    report('never_asked');
    return undefined;
  }
  const role = plan.roles.get(question);
  const key = role ?? conversion.allocateKey(question.name, shape);
  const choiceList = hasChoices(shape) ? convertChoices(question, scope, report) : undefined;
  const valuesByName =
    choiceList?.valuesByName ?? mapChoicesToIds(question, conversion.choiceIds?.species);
  targets.set(question.name, { key, type, level, valuesByName });

  // A question that may now be asked where it does not apply must not block the record.
  const mayNotApply =
    relevance.isLost || choiceList?.isFilterLost || isInFlattenedRepeat(question, plan);
  const field: FieldDef = {
    key,
    ...shape,
    required: readRequired(question, report) && !mayNotApply,
    icon: role ?? ICONS[type] ?? 'question',
    ...convertQuestionTexts(question, report),
    choices: choiceList?.choices,
    ...convertRange(question, shape, report),
    showWhen: getShowWhen(relevance.predicate),
  };
  reportDifferences(question, field, plan, report);
  return field;
}

function createScope(
  level: FieldLevel,
  { targets }: Conversion,
  report: ReportNote,
): ExpressionScope {
  return {
    findTarget(name) {
      const target = targets.get(name);
      return target && !isDeeper(target.level, level) ? target : undefined;
    },
    reportChoice: (code, value) => report(code, { value }),
  };
}

/** A question is relevant when its own condition and those of all its groups hold. */
function convertRelevance(question: Question, scope: ExpressionScope, report: ReportNote) {
  let predicate: Predicate = true;
  let isLost = false;
  for (const { cells } of [...question.groups, question]) {
    const expression = cells.get('relevant');
    if (!expression) continue;
    const own =
      parseBoolean(expression) ??
      tryConversion(() => convertCondition(parseExpression(expression), scope));
    const joined: Predicate = joinAll([predicate, own ?? true]);
    if (own !== undefined && fitsConditionLimits(joined)) predicate = joined;
    else {
      isLost = true;
      report('condition_lost', { expression });
    }
  }
  return { predicate, isLost };
}

function readRequired({ cells }: Question, report: ReportNote): boolean {
  const expression = cells.get('required');
  const isRequired = parseBoolean(expression);
  if (expression && isRequired === undefined) report('required_lost', { expression });
  return isRequired ?? false;
}

function isInFlattenedRepeat(
  question: Question,
  { lineRepeat, individualRepeat }: FormPlan,
): boolean {
  return ![undefined, lineRepeat, individualRepeat].includes(getRepeat(question));
}

function mapChoicesToIds(
  { choices }: Question,
  idsByName: Map<string, string | undefined> | undefined,
): Map<string, string[]> {
  return new Map(
    choices.map(({ name }) => {
      const id = idsByName?.get(name);
      return [name, id ? [id] : []];
    }),
  );
}

function reportDifferences(
  question: Question,
  field: FieldDef,
  plan: FormPlan,
  report: ReportNote,
): void {
  const { sourceType, listName } = question;
  const { key, type, level } = field;
  if (plan.roles.has(question)) report('fixed_key', { key });
  else if (key !== question.name) report('key_renamed', { key });
  if (type !== question.type) report('type_changed', { type: sourceType, newType: type });
  if (level !== getLevel(question, plan))
    report(level === 'line' ? 'moved_to_lines' : 'moved_to_individuals');
  if (TEXT_FALLBACK_TYPES.has(sourceType)) report('asked_as_text', { type: sourceType });
  if (listName && type === 'text') report('choices_missing', { list: listName });
  reportIgnoredColumns(
    question,
    hasChoices(field) ? [...USED_COLUMNS, 'choice_filter'] : USED_COLUMNS,
    report,
  );
}

function isDeeper(level: FieldLevel, otherLevel: FieldLevel): boolean {
  return FIELD_LEVELS.indexOf(level) > FIELD_LEVELS.indexOf(otherLevel);
}
