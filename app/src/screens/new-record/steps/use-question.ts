import { setAnswer } from '@catch/client/entry/answering';
import type { StepQuestion } from '@catch/client/entry/step-content';
import type { Answer } from '@catch/domain/forms/answers';
import { getFieldPrompt } from '@catch/domain/forms/form';
import { useTranslation } from 'react-i18next';
import { useStep } from '../step-context';

/** What every kind of question step needs. */
export function useQuestion({ step, field, answer }: StepQuestion) {
  const { language } = useTranslation().i18n;
  const { form, changeDraft, goNext } = useStep();
  return {
    prompt: { picture: field.icon, text: getFieldPrompt(field, language) },
    rejection: form.validateAnswer(field, answer),
    canSkip: answer === undefined && !field.required,
    changeAnswer: (value: Answer | undefined) =>
      changeDraft((draft) => setAnswer(draft, step, value)),
    submitAnswer: (value: Answer | undefined) => goNext((draft) => setAnswer(draft, step, value)),
  };
}
