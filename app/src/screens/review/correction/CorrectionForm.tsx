import { addLine, canAddLine } from '@catch/client/entry/answering';
import type { Correction, RecordDetail } from '@catch/domain/api/records';
import type { FieldDef } from '@catch/domain/forms/form';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DiscardGuard } from '../../../editing/DiscardGuard';
import { useClient } from '../../../state/app-context';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/layout';
import { Screen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { useIsCompact } from '../../../ui/text-scale';
import { MessageDialog } from '../MessageDialog';
import { useChangeText } from '../use-change-text';
import { LineEditor } from './LineEditor';
import { QuestionGrid } from './QuestionGrid';
import { SiteAndTimeFields } from './SiteAndTimeFields';
import { useCorrection, type CorrectionState } from './use-correction';

interface CorrectionFormProps {
  record: RecordDetail;
  fields: FieldDef[];
  /** Starts the form again from the newest version of the record. */
  onRestart: () => void;
}

export function CorrectionForm({ record, fields, onRestart }: CorrectionFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const correction = useCorrection(record, fields);
  const { form, draft, resolved, isValid, isEdited, setDraft } = correction;
  const [phase, setPhase] = useState<'editing' | 'confirming' | 'saved'>('editing');

  // Leaves in an effect, so that `DiscardGuard` has unmounted first.
  useEffect(() => {
    if (phase === 'saved') navigation.goBack();
  }, [phase, navigation]);

  // In large text the hint would leave no room for the field that it refers to.
  const showsHint = !useIsCompact() && !isValid;
  const footer = (
    <>
      {showsHint && <Text variant="caption">{t('review.correction.invalid')}</Text>}
      <Button
        label={t('common.save')}
        variant="primary"
        disabled={!isValid || !isEdited}
        onPress={() => setPhase('confirming')}
      />
    </>
  );

  return (
    <Screen title={t('review.correction.title')} width="wide" footer={footer}>
      <Card>
        <SiteAndTimeFields correction={correction} />
        <QuestionGrid questions={resolved.questions} correction={correction} />
      </Card>
      {resolved.lines.map((line, lineIndex) => (
        <LineEditor key={line.id} line={line} lineIndex={lineIndex} correction={correction} />
      ))}
      {resolved.asksCatch && canAddLine(draft) && (
        <Button
          label={t('review.correction.addLine')}
          icon={Plus}
          onPress={() => setDraft(addLine(form, draft))}
        />
      )}
      {phase === 'confirming' && (
        <ConfirmCorrection
          correction={correction}
          onSent={() => setPhase('saved')}
          onReloaded={onRestart}
          onClose={() => setPhase('editing')}
        />
      )}
      {isEdited && phase !== 'saved' && (
        <DiscardGuard
          title={t('review.correction.discardTitle')}
          message={t('review.correction.discardMessage')}
          confirmLabel={t('review.correction.discard')}
        />
      )}
    </Screen>
  );
}

interface ConfirmCorrectionProps {
  correction: CorrectionState;
  onSent: () => void;
  onReloaded: () => void;
  onClose: () => void;
}

function ConfirmCorrection({ correction, ...callbacks }: ConfirmCorrectionProps) {
  const { t } = useTranslation();
  const { api } = useClient();
  const { original, form, buildContent } = correction;
  const content = buildContent();
  const changeTexts = useChangeText(form.fields).describeChanges(original, {
    ...original,
    ...content,
  });

  function sendCorrection(reason: string) {
    const request: Correction = { ...content, reason, basedOn: original.changeCount };
    return api.sendRequest('PATCH', `/records/${original.id}`, request);
  }

  return (
    <MessageDialog
      title={t('review.correction.confirmTitle')}
      description={changeTexts.join('\n') || t('review.correction.unchanged')}
      fieldLabel={t('review.reason')}
      submitLabel={t('review.correction.confirm')}
      sendMessage={sendCorrection}
      {...callbacks}
    />
  );
}
