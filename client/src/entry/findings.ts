/** Decides when to ask "Are you sure?", and remembers what was confirmed. */
import type { UnusualValue } from '@catch/domain/plausibility/find-unusual-values';
import type { MeasureKind } from '@catch/domain/plausibility/measurements';
import type { RecordAnswers } from '@catch/domain/records/record';
import type { Draft, Step } from './draft';
import type { ResolvedDraft } from './questions';

export interface Finding extends Pick<UnusualValue, 'kind' | 'value' | 'direction'> {
  /** Changes with the value, so that a changed value is questioned again. */
  id: string;
  /** Where the value can be changed. */
  step: Step;
}

/** The keys of the fields that each measure is computed from. */
const SOURCE_KEYS: Record<MeasureKind, string[]> = {
  unitWeight: ['weight', 'count'],
  price: ['price'],
  length: ['length'],
  catchPerFisher: ['weight', 'fishers'],
};

/** `findUnusualValues` is the domain's rule, bound to the organisation's bounds. */
export function listFindings(
  resolved: ResolvedDraft,
  findUnusualValues: (answers: Partial<RecordAnswers>) => UnusualValue[],
): Finding[] {
  const lines = resolved.lines.map(({ values, individuals }) => ({
    values,
    individuals: individuals.map((individual) => individual.values),
  }));
  const { landingSiteId } = resolved.scope;
  return findUnusualValues({ landingSiteId, values: resolved.values, lines }).map((unusualValue) =>
    createFinding(resolved, unusualValue),
  );
}

/** Selects the findings to ask about on leaving the draft's step. Save asks about all that remain. */
export function selectDueFindings(
  { step, confirmedFindingIds }: Draft,
  findings: Finding[],
): Finding[] {
  return findings.filter(
    (finding) => !confirmedFindingIds.includes(finding.id) && isDueAt(step, finding),
  );
}

export function confirmFindings(draft: Draft, findings: Finding[]): Draft {
  const findingIds = findings.map(({ id }) => id);
  return { ...draft, confirmedFindingIds: [...draft.confirmedFindingIds, ...findingIds] };
}

function createFinding(resolved: ResolvedDraft, unusualValue: UnusualValue): Finding {
  const { kind, value, direction, field, lineIndex = -1, individualIndex = -1 } = unusualValue;
  const line = resolved.lines[lineIndex];
  // A trip's total grows with each line, so one confirmation covers all its later values.
  if (!line) return { kind, value, direction, id: `${kind}:${direction}`, step: { kind: 'catch' } };

  const individual = line.individuals[individualIndex];
  const path = individual ? { lineId: line.id, individualId: individual.id } : { lineId: line.id };
  const id = `${kind}:${(individual ?? line).id}:${value}`;
  return { kind, value, direction, id, step: { kind: 'field', key: field, ...path } };
}

function isDueAt(step: Step, finding: Finding): boolean {
  if (step.kind === 'review') return true;
  if (step.kind !== 'field' || !SOURCE_KEYS[finding.kind].includes(step.key)) return false;
  // A total can be judged too low only once every line is entered.
  if (finding.step.kind !== 'field') return finding.direction === 'high';
  return finding.step.lineId === step.lineId && finding.step.individualId === step.individualId;
}
