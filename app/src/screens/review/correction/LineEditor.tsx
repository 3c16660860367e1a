import { addIndividual, canAddIndividual } from '@catch/client/entry/answering';
import { removeIndividual, removeLine } from '@catch/client/entry/navigation';
import type { ResolvedLine } from '@catch/client/entry/questions';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/Button';
import { Card, Column, Divider, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { QuestionGrid } from './QuestionGrid';
import type { CorrectionState } from './use-correction';

interface LineEditorProps {
  line: ResolvedLine;
  lineIndex: number;
  correction: CorrectionState;
}

export function LineEditor({ line, lineIndex, correction }: LineEditorProps) {
  const { t } = useTranslation();
  const { form, draft, setDraft } = correction;
  return (
    <Card gap="sm" testID="line-editor">
      <GroupHeader
        title={t('records.answers.line', { number: lineIndex + 1 })}
        onRemove={() => setDraft(removeLine(draft, line.id))}
      />
      <QuestionGrid questions={line.questions} correction={correction} />
      {line.individuals.map(({ id, questions }, index) => (
        <Column key={id} gap="sm">
          <Divider />
          <GroupHeader
            title={t('records.answers.individual', { number: index + 1 })}
            onRemove={() => setDraft(removeIndividual(draft, line.id, id))}
          />
          <QuestionGrid questions={questions} correction={correction} />
        </Column>
      ))}
      {canAddIndividual(form, draft, line) && (
        <Row>
          <Button
            label={t('review.correction.addIndividual')}
            variant="quiet"
            icon={Plus}
            onPress={() => setDraft(addIndividual(form, draft, line.id))}
          />
        </Row>
      )}
    </Card>
  );
}

function GroupHeader({ title, onRemove }: { title: string; onRemove: () => void }) {
  const { t } = useTranslation();
  return (
    <Row justify="space-between">
      <Text variant="heading">{title}</Text>
      <Button
        label={t('review.correction.remove', { title })}
        variant="quiet"
        icon={Trash}
        iconPosition="only"
        onPress={onRemove}
      />
    </Row>
  );
}
