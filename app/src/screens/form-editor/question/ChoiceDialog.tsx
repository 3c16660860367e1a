import { listPublishedChoices } from '@catch/domain/forms/field-history';
import type { Choice, FieldDef } from '@catch/domain/forms/form';
import { MAX_NAME_LENGTH, MAX_LABEL_LENGTH } from '@catch/domain/text';
import { useTranslation } from 'react-i18next';
import { PicturePicker } from '../../../editing/PicturePicker';
import { TranslationsEditor } from '../../../editing/TranslationsEditor';
import { Button } from '../../../ui/Button';
import { Dialog } from '../../../ui/Dialog';
import { Heading } from '../../../ui/Text';
import { TextField } from '../../../ui/TextField';
import { ConditionEditor } from '../condition/ConditionEditor';
import { findField } from '../draft/edit-fields';
import { moveItem, removeItem, updateItem } from '../draft/items';
import { getItemName } from '../draft/translations';
import { useEditor } from '../editor-context';
import { PositionSelect } from './PositionSelect';
import { RemoveButton } from './RemoveButton';

interface ChoiceDialogProps {
  field: FieldDef;
  choice: Choice;
  onClose: () => void;
}

/** Every setting of one choice. Each change goes straight into the draft. */
export function ChoiceDialog({ field, choice, onClose }: ChoiceDialogProps) {
  const { t, i18n } = useTranslation();
  const { draft, languages, updateField } = useEditor();
  const { key, choices = [] } = field;
  const isPublished = listPublishedChoices(findField(draft.history, key)).some(
    ({ value }) => value === choice.value,
  );

  function updateChoice(changes: Partial<Choice>) {
    updateField(key, { choices: updateItem(choices, choice.value, changes) });
  }

  function removeChoice() {
    onClose();
    updateField(key, { choices: removeItem(choices, choice.value) });
  }

  return (
    <Dialog title={getItemName(choice, i18n.language)} onClose={onClose}>
      <PicturePicker value={choice.icon} onChange={(icon) => updateChoice({ icon })} />
      <TranslationsEditor
        marksMissing
        label={t('editor.question.name')}
        languages={languages}
        value={choice.labels}
        onChange={(labels) => updateChoice({ labels })}
        maxLength={MAX_LABEL_LENGTH}
      />
      {key === 'gear' && (
        <TextField
          label={t('editor.choices.faoCode')}
          hint={t('editor.choices.faoHint')}
          value={choice.faoCode ?? ''}
          onChangeText={(faoCode) => updateChoice({ faoCode: faoCode.trim() || undefined })}
          maxLength={MAX_NAME_LENGTH}
          autoCorrect={false}
        />
      )}
      <Heading>{t('editor.condition.choiceTitle')}</Heading>
      <ConditionEditor
        owner={field}
        condition={choice.showWhen}
        onChange={(showWhen) => updateChoice({ showWhen })}
      />
      <PositionSelect
        items={choices}
        item={choice}
        onMove={(index) => updateField(key, { choices: moveItem(choices, choice.value, index) })}
      />
      <RemoveButton item={choice} isPublished={isPublished} onRemove={removeChoice} />
      <Button variant="primary" label={t('editor.done')} onPress={onClose} />
    </Dialog>
  );
}
