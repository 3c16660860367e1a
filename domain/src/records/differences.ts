/** Compares two versions of a record's answers, for showing its history. */
import { getAnswer, type Answers } from '../forms/answers';
import { serialiseLine } from './duplicate';
import type { CatchLine } from './record';

/** A line was added if it has no `before`, and removed if it has no `after`. */
export interface LineDifference {
  before?: CatchLine;
  after?: CatchLine;
}

export function listChangedKeys(before: Answers, after: Answers): string[] {
  return Object.keys({ ...before, ...after }).filter(
    (key) => JSON.stringify(getAnswer(before, key)) !== JSON.stringify(getAnswer(after, key)),
  );
}

/** Lines have no ids and may move, so they are paired by content, and failing that by species. */
export function listLineDifferences(before: CatchLine[], after: CatchLine[]): LineDifference[] {
  const unpaired = before.map((line) => ({ line, key: serialiseLine(line) }));
  function takeMatch(isMatch: (candidate: (typeof unpaired)[number]) => boolean) {
    const index = unpaired.findIndex(isMatch);
    return index === -1 ? undefined : unpaired.splice(index, 1)[0]?.line;
  }

  const changedLines = after.filter((line) => {
    const key = serialiseLine(line);
    return takeMatch((candidate) => candidate.key === key) === undefined;
  });
  const differences = changedLines.map((line) => ({
    before: takeMatch((candidate) => candidate.line.values.species === line.values.species),
    after: line,
  }));
  return [...differences, ...unpaired.map(({ line }) => ({ before: line }))];
}
