import { addIndividual } from '@catch/client/entry/answering';
import { removeIndividual, removeLine } from '@catch/client/entry/navigation';
import type { ResolvedLine } from '@catch/client/entry/questions';
import type { LineContent } from '@catch/client/entry/step-content';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AnswerList, AnswerRow } from '../../../records/AnswerRow';
import { useRecordText } from '../../../records/use-record-text';
import { Button } from '../../../ui/Button';
import { ConfirmDialog } from '../../../ui/Dialog';
import { Column, Row } from '../../../ui/layout';
import { useGuardedAction } from '../DoubleTapGuard';
import { useStep } from '../step-context';
import { PictureButton } from './PictureButton';
import { Prompt } from './Prompt';
import { IncompleteTag, QuestionRow } from './QuestionRow';
import { NextButton, StepFrame } from './StepFrame';
import { usePagedItems } from './use-paged-items';

const FIRST_RENDER_INDIVIDUAL_COUNT = 4;

/** One line's answers and measured individuals, to change, add to or remove. */
export function LineStep({ line, lineIndex, canAddIndividual }: LineContent) {
  const { t } = useTranslation();
  const { describeLine } = useRecordText();
  const { form, changeDraft } = useStep();
  const { title, picture } = describeLine(form.lineFields, line.values, lineIndex);

  return (
    <StepFrame
      action={<NextButton />}
      footer={
        canAddIndividual && (
          <PictureButton
            picture="length"
            label={
              line.individuals.length > 0
                ? t('entry.catch.measureAnother')
                : t('entry.catch.measure')
            }
            onPress={() => changeDraft((current) => addIndividual(form, current, line.id))}
          />
        )
      }
    >
      <Prompt picture={picture} text={title}>
        <RemoveButton
          name={title}
          onRemove={() => changeDraft((current) => removeLine(current, line.id))}
        />
      </Prompt>
      <Individuals line={line} />
      <AnswerList>
        {line.questions.map((question) => (
          <QuestionRow key={question.field.key} question={question} />
        ))}
      </AnswerList>
    </StepFrame>
  );
}

/** Newest first, so that the one just measured is in view. */
function Individuals({ line }: { line: ResolvedLine }) {
  const { t } = useTranslation();
  const { summariseAnswers } = useRecordText();
  const { form, changeDraft, openStep } = useStep();
  const { visibleItems, moreButton } = usePagedItems(
    [...line.individuals.entries()].reverse(),
    FIRST_RENDER_INDIVIDUAL_COUNT,
  );

  const rows = visibleItems.map(([index, { id, values, questions }]) => {
    const label = t('records.answers.individual', { number: index + 1 });
    const firstStep = questions[0]?.step;
    return (
      <Row key={id} gap="sm">
        <Column fill>
          <AnswerList>
            <AnswerRow
              picture="length"
              label={label}
              value={
                summariseAnswers(form.individualFields, values) || t('records.answers.notAnswered')
              }
              onPress={firstStep && (() => openStep(firstStep))}
            >
              <IncompleteTag questions={questions} />
            </AnswerRow>
          </AnswerList>
        </Column>
        <RemoveButton
          name={label}
          onRemove={() => changeDraft((draft) => removeIndividual(draft, line.id, id))}
        />
      </Row>
    );
  });
  return (
    <>
      {rows}
      {moreButton}
    </>
  );
}

function RemoveButton({ name, onRemove }: { name: string; onRemove: () => void }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const confirmRemoval = useGuardedAction(() => {
    setIsConfirming(false);
    onRemove();
  });
  const label = t('entry.catch.removeNamed', { name });
  return (
    <>
      <Button
        variant="danger"
        icon={Trash}
        iconPosition="only"
        label={label}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          destructive
          title={label}
          message={t('entry.catch.removeMessage')}
          confirmLabel={t('entry.catch.remove')}
          onConfirm={confirmRemoval}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
