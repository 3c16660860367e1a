import type { Draft } from '@catch/client/entry/draft';
import type { EntryForm } from '@catch/client/entry/entry-form';
import { resolveDraft } from '@catch/client/entry/questions';
import { getProgress } from '@catch/client/entry/steps';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressBar } from '../../ui/ProgressBar';
import { ScreenFrame } from '../../ui/Screen';
import { useIsCompact } from '../../ui/text-scale';
import { useLineSubjectFinder } from './use-line-subject-finder';

interface StepperFrameProps {
  title: string;
  form: EntryForm;
  draft: Draft;
  headerAccessory: ReactNode;
  children: ReactNode;
}

/** The header and progress bar, which stay mounted from step to step. */
export function StepperFrame({ title, form, draft, headerAccessory, children }: StepperFrameProps) {
  const { t } = useTranslation();
  const findLineSubject = useLineSubjectFinder(form);
  const isCompact = useIsCompact();
  const resolved = resolveDraft(form, draft);
  const lineSubject = findLineSubject(resolved, draft.step);
  const { stepNumber, stepCount } = getProgress(form, draft, resolved);

  return (
    <ScreenFrame
      kind="root"
      // In large text, a title beside the header's buttons would take a third of the screen.
      title={isCompact ? `${stepNumber}/${stepCount}` : (lineSubject?.title ?? title)}
      headerAccessory={headerAccessory}
      banner={<ProgressBar label={t('entry.progress')} fraction={stepNumber / stepCount} />}
    >
      {children}
    </ScreenFrame>
  );
}
