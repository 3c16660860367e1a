import type { FieldDef } from '@catch/domain/forms/form';
import { MAX_LABEL_LENGTH, normaliseText } from '@catch/domain/text';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DiscardGuard } from '../../../editing/DiscardGuard';
import { Button } from '../../../ui/Button';
import { Column, Row } from '../../../ui/layout';
import { TextField } from '../../../ui/TextField';
import { DeferredEditor } from '../DeferredEditor';
import { addChoice, listRetiredChoices, restoreChoice } from '../draft/edit-fields';
import { useEditor } from '../editor-context';
import { OrderToggle, RetiredItemsButton } from '../ListTools';
import { useFormText } from '../use-form-text';
import { ChoiceDialog } from './ChoiceDialog';
import { ChoiceRows } from './ChoiceRows';

export function ChoiceList({ field }: { field: FieldDef }) {
  const { t } = useTranslation();
  const { draft, updateField } = useEditor();
  const [isOrdering, setIsOrdering] = useState(false);
  const [openValue, setOpenValue] = useState<string>();
  const { key, choices = [] } = field;
  const openChoice = choices.find((choice) => choice.value === openValue);

  return (
    <>
      <DeferredEditor>
        <ChoiceRows fieldKey={key} isOrdering={isOrdering} onOpen={setOpenValue} />
      </DeferredEditor>
      <NewChoiceField field={field} />
      <Row gap="sm" wrap>
        {choices.length > 1 && <OrderToggle isOrdering={isOrdering} onChange={setIsOrdering} />}
        <RetiredItemsButton
          title={t('editor.list.retiredChoices')}
          items={listRetiredChoices(draft, field)}
          onRestore={(choice) => updateField(key, { choices: restoreChoice(draft, field, choice) })}
        />
      </Row>
      {openChoice && (
        <ChoiceDialog field={field} choice={openChoice} onClose={() => setOpenValue(undefined)} />
      )}
    </>
  );
}

/**
 * Keeps the focus after each addition, so that a list can be typed in one go. Losing the focus adds
 * the name too, because every other text of the editor is saved without a button.
 */
function NewChoiceField({ field }: { field: FieldDef }) {
  const { t } = useTranslation();
  const { draft, updateField, inputLanguage: language } = useEditor();
  const { formatLanguageLabel } = useFormText();
  const [name, setName] = useState('');
  const [addedName, setAddedName] = useState<string>();
  const normalisedName = normaliseText(name);
  const isDuplicate =
    normalisedName !== '' &&
    field.choices?.some(({ labels }) => normaliseText(labels[language] ?? '') === normalisedName);
  const canAdd = normalisedName !== '' && !isDuplicate;

  function submitName() {
    if (!canAdd) return;
    updateField(field.key, { choices: addChoice(draft, field, { name, language }) });
    setAddedName(name.trim());
    setName('');
  }

  return (
    <Column gap="sm">
      <TextField
        label={formatLanguageLabel(t('editor.choices.new'), language)}
        hint={addedName && t('editor.choices.added', { name: addedName })}
        error={isDuplicate ? t('editor.choices.duplicate') : undefined}
        value={name}
        onChangeText={setName}
        onSubmitEditing={submitName}
        onBlur={submitName}
        submitBehavior="submit"
        maxLength={MAX_LABEL_LENGTH}
      />
      <Button icon={Plus} label={t('editor.choices.add')} disabled={!canAdd} onPress={submitName} />
      {canAdd && (
        <DiscardGuard
          title={t('catalogue.discardTitle')}
          message={t('catalogue.discardMessage')}
          confirmLabel={t('catalogue.discard')}
        />
      )}
    </Column>
  );
}
