import type { Draft } from '@catch/client/entry/draft';
import type { EntryForm } from '@catch/client/entry/entry-form';
import { resolveDraft } from '@catch/client/entry/questions';
import { getStepContent, type StepContent } from '@catch/client/entry/step-content';
import { useClient, useProfile } from '../../../state/app-context';
import type { LineSubject } from '../step-context';
import { useLineSubjectFinder } from '../use-line-subject-finder';

/** Plain data, compared by value to decide whether a mounted page must render again. */
export interface Page {
  /** One question has one page, whichever line it is asked for. */
  key: string;
  /** Counts the steps that were opened before this one. */
  visitIndex: number;
  visitKey: string;
  content: StepContent;
  lineSubject: LineSubject | undefined;
}

export function getStepKey({ id, step }: Draft): string {
  return JSON.stringify([id, step]);
}

export function usePageBuilder(form: EntryForm): (draft: Draft, visitIndex: number) => Page {
  const { device } = useClient();
  const { utcOffsetMinutes } = useProfile().organisation;
  const findLineSubject = useLineSubjectFinder(form);

  return (draft, visitIndex) => {
    const content = getStepContent(form, draft, { ...device.readClock(), utcOffsetMinutes });
    return {
      key: content.kind === 'field' ? `field:${content.question.field.key}` : content.kind,
      visitIndex,
      visitKey: `${visitIndex} ${getStepKey(draft)}`,
      content,
      lineSubject: findLineSubject(resolveDraft(form, draft), draft.step),
    };
  };
}
