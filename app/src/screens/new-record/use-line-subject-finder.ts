import type { Step } from '@catch/client/entry/draft';
import type { EntryForm } from '@catch/client/entry/entry-form';
import { findLine, type ResolvedDraft } from '@catch/client/entry/questions';
import { useRecordText } from '../../records/use-record-text';
import type { LineSubject } from './step-context';

/** The result gives the name and picture of the line that a question's step belongs to, if any. */
export function useLineSubjectFinder(form: EntryForm) {
  const { describeLine } = useRecordText();
  return (resolved: ResolvedDraft, step: Step): LineSubject | undefined => {
    const line = step.kind === 'field' ? findLine(resolved, step.lineId) : undefined;
    return line && describeLine(form.lineFields, line.values, resolved.lines.indexOf(line));
  };
}
