import { isNumberType } from '@catch/domain/forms/form';
import { findLine, findQuestion } from '@catch/client/entry/questions';
import { useStepper } from '../stepper-context';
import { CatchStep } from './CatchStep';
import { GpsStep } from './GpsStep';
import { LineStep } from './LineStep';
import { NumberStep } from './NumberStep';
import { QuestionStep } from './QuestionStep';
import { ReviewStep } from './ReviewStep';
import { SiteStep } from './SiteStep';
import { TimeStep } from './TimeStep';

/** A step that the form does not ask falls back to the review, from which every other is reached. */
export function CurrentStep() {
  const { draft, resolved } = useStepper();
  const { step } = draft;
  switch (step.kind) {
    case 'site':
      return <SiteStep />;
    case 'time':
      return <TimeStep />;
    case 'gps':
      return <GpsStep />;
    case 'catch':
      return <CatchStep />;
    case 'review':
      return <ReviewStep />;
    case 'line': {
      const line = findLine(resolved, step.lineId);
      return line ? <LineStep line={line} /> : <ReviewStep />;
    }
    case 'field': {
      const question = findQuestion(resolved, step);
      if (!question) return <ReviewStep />;
      return isNumberType(question.field.type) ? (
        <NumberStep question={question} />
      ) : (
        <QuestionStep question={question} />
      );
    }
  }
}
