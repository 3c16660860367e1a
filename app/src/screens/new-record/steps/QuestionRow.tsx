import type { Question } from '@catch/client/entry/questions';
import { isQuestionIncomplete } from '@catch/client/entry/steps';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { AnswerRow } from '../../../records/AnswerRow';
import { useRecordText } from '../../../records/use-record-text';
import { Tag } from '../../../ui/Tag';
import { useStep } from '../step-context';

/** An answer that opens its question. */
export function QuestionRow({ question }: { question: Question }) {
  const { getLabel, getAnswerPicture, formatAnswer } = useRecordText();
  const { openStep } = useStep();
  const { step, field, answer } = question;
  return (
    <AnswerRow
      picture={getAnswerPicture(field, answer)}
      label={getLabel(field)}
      value={formatAnswer(field, answer)}
      onPress={() => openStep(step)}
    >
      <IncompleteTag questions={[question]} />
    </AnswerRow>
  );
}

/** Draws nothing unless one of `questions` still needs the monitor. */
export function IncompleteTag({ questions }: { questions: Question[] }) {
  const { t } = useTranslation();
  const { form } = useStep();
  if (!questions.some((question) => isQuestionIncomplete(form, question))) return null;
  return <Tag tone="danger" icon={CircleAlert} label={t('entry.review.answerNeeded')} />;
}
