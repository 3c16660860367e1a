import { setAnswer } from '@catch/client/entry/answering';
import type { Question } from '@catch/client/entry/questions';
import { useTranslation } from 'react-i18next';
import { describeRejection } from '../../../records/describe-rejection';
import { Grid } from '../../../ui/Grid';
import { AnswerInput } from './AnswerInput';
import type { CorrectionState } from './use-correction';

export const INPUT_GRID = { minColumnWidth: 220, maxColumnCount: 4 };

interface QuestionGridProps {
  questions: Question[];
  correction: CorrectionState;
}

export function QuestionGrid({ questions, correction: { form, setDraft } }: QuestionGridProps) {
  const { t, i18n } = useTranslation();

  function getError({ field, answer }: Question): string | undefined {
    const rejection = form.validateAnswer(field, answer);
    return (
      rejection && describeRejection(rejection, { t, language: i18n.language, fields: [field] })
    );
  }

  return (
    <Grid {...INPUT_GRID}>
      {questions.map((question) => (
        <AnswerInput
          key={question.field.key}
          question={question}
          error={getError(question)}
          onChange={(answer) => setDraft((draft) => setAnswer(draft, question.step, answer))}
        />
      ))}
    </Grid>
  );
}
