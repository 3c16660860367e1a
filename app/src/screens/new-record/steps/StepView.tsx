import type { StepContent } from '@catch/client/entry/step-content';
import { isNumberType } from '@catch/domain/forms/form';
import { CatchStep } from './CatchStep';
import { GpsStep } from './GpsStep';
import { LineStep } from './LineStep';
import { NumberStep } from './NumberStep';
import { QuestionStep } from './QuestionStep';
import { ReviewStep } from './ReviewStep';
import { SiteStep } from './SiteStep';
import { TimeStep } from './TimeStep';

export function StepView({ content }: { content: StepContent }) {
  switch (content.kind) {
    case 'site':
      return <SiteStep selectedId={content.landingSiteId} />;
    case 'time':
      return <TimeStep {...content} />;
    case 'gps':
      return <GpsStep position={content.position} />;
    case 'catch':
      return <CatchStep {...content} />;
    case 'review':
      return <ReviewStep draft={content.draft} />;
    case 'line':
      return <LineStep {...content} />;
    case 'field':
      return isNumberType(content.question.field.type) ? (
        <NumberStep question={content.question} />
      ) : (
        <QuestionStep question={content.question} />
      );
  }
}
