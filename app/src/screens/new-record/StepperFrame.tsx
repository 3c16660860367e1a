import { getProgress } from '@catch/client/entry/steps';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsCompact } from '../../records/use-is-compact';
import { ProgressBar } from '../../ui/ProgressBar';
import { ScreenFrame } from '../../ui/Screen';
import { useStepper } from './stepper-context';
import { useCurrentLine } from './steps/StepFrame';

/** The header and progress bar, which stay mounted from step to step. */
export function StepperFrame({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const { title, form, draft, resolved, headerAccessory } = useStepper();
  const currentLine = useCurrentLine();
  const isCompact = useIsCompact();
  const { stepNumber, stepCount } = getProgress(form, draft, resolved);

  return (
    <ScreenFrame
      kind="root"
      // In large text, a title beside the header's buttons would take a third of the screen.
      title={isCompact ? `${stepNumber}/${stepCount}` : (currentLine?.title ?? title)}
      headerAccessory={headerAccessory}
      banner={<ProgressBar label={t('entry.progress')} fraction={stepNumber / stepCount} />}
    >
      {children}
    </ScreenFrame>
  );
}
