/** Converts a question's choices, and evaluates its `choice_filter` for each of them. */
import type { Choice } from '@catch/domain/forms/form';
import { MAX_CHOICE_VALUE_LENGTH } from '@catch/domain/forms/validate-form';
import { convertCondition, type ExpressionScope } from './convert-condition';
import { addEnglishText, guessChoicePicture } from './convert-texts';
import { parseExpression, tryConversion } from './expression';
import { findFreeName } from './field-keys';
import { normaliseColumnName } from './form-sheets';
import { fitsConditionLimits, getShowWhen, joinAny, type Predicate } from './predicate';
import type { ReportNote } from './question-notes';
import type { ChoiceRow, Question } from './survey';

/** Rows with the same name and labels: one choice that is listed under several filter values. */
type ChoiceGroup = [ChoiceRow, ...ChoiceRow[]];

const MEDIA_COLUMN = /^(media|image|big-image|audio|video)\b/;

export function convertChoices(question: Question, scope: ExpressionScope, report: ReportNote) {
  const groups = groupRepeatedChoices(question.choices, report);
  const filter = question.cells.get('choice_filter');
  const predicates = filter ? convertFilter(filter, groups, scope) : [];
  if (filter && !predicates) report('filter_lost', { expression: filter });

  const choicesByValue = new Map<string, Choice>();
  const valuesByName = new Map<string, string[]>();
  for (const [index, [row]] of groups.entries()) {
    const { name, location } = row;
    const predicate = predicates?.[index] ?? true;
    if (predicate === false) {
      report('choice_never_offered', { value: name }, location);
      continue;
    }
    const value = findFreeName(
      name,
      MAX_CHOICE_VALUE_LENGTH,
      (candidate) => !choicesByValue.has(candidate),
    );
    if (value !== name) report('choice_renamed', { value: name, key: value }, location);
    choicesByValue.set(value, {
      value,
      ...convertAppearance(row, report),
      showWhen: getShowWhen(predicate),
    });
    valuesByName.set(name, [...(valuesByName.get(name) ?? []), value]);
  }
  return { choices: [...choicesByValue.values()], valuesByName, isFilterLost: !predicates };
}

function convertAppearance(row: ChoiceRow, report: ReportNote): Pick<Choice, 'icon' | 'labels'> {
  const { name, location } = row;
  const mediaColumns = [...row.cells.keys()].filter((column) => MEDIA_COLUMN.test(column));
  if (mediaColumns.length > 0)
    report('settings_ignored', { name, columns: mediaColumns.join(', ') }, location);
  if (row.isTextChanged) report('label_changed', { name }, location);
  return {
    icon: guessChoicePicture(row) ?? 'other',
    labels: addEnglishText(row.labels, name, report),
  };
}

function groupRepeatedChoices(rows: ChoiceRow[], report: ReportNote): ChoiceGroup[] {
  const groups = new Map<string, ChoiceGroup>();
  for (const row of rows) {
    const identity = JSON.stringify([row.name, row.labels]);
    const group = groups.get(identity);
    if (group) {
      group.push(row);
      report('choice_merged', { value: row.name }, row.location);
    } else groups.set(identity, [row]);
  }
  return [...groups.values()];
}

/** Returns a predicate for each group, or undefined if the filter is unsupported or offers nothing. */
function convertFilter(
  filter: string,
  groups: ChoiceGroup[],
  scope: ExpressionScope,
): Predicate[] | undefined {
  const columns = new Set(groups.flat().flatMap(({ cells }) => [...cells.keys()]));
  const predicates = tryConversion(() => {
    const expression = parseExpression(filter);
    function convertRow({ cells, isOther }: ChoiceRow): Predicate {
      function findCell(heading: string) {
        const column = normaliseColumnName(heading);
        return columns.has(column) ? (cells.get(column) ?? '') : undefined;
      }
      return isOther || convertCondition(expression, { ...scope, findCell });
    }
    return groups.map((group) => joinAny(group.map(convertRow)));
  });
  return predicates?.some(Boolean) && predicates.every(fitsConditionLimits)
    ? predicates
    : undefined;
}
