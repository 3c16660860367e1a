import type { FieldDef, FieldLevel, FieldType } from '@catch/domain/forms/form';
import { MAX_LABEL_LENGTH } from '@catch/domain/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { GuardedDialog } from '../../editing/GuardedDialog';
import { Picture } from '../../pictures/Picture';
import { Button } from '../../ui/Button';
import { Grid } from '../../ui/Grid';
import { Divider } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { Tile } from '../../ui/Tile';
import { addField, createNewField, listReadyMadeFields, restoreField } from './draft/edit-fields';
import { useEditor } from './editor-context';
import { LevelSelect, TypeSelect } from './question/meaning-selects';
import { useEditorNavigation } from './use-editor-navigation';
import { useFormText } from './use-form-text';

const MIN_TILE_WIDTH = 120;

export function AddQuestionDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { draft, editFields, inputLanguage: language } = useEditor();
  const { openQuestion } = useEditorNavigation();
  const { getName, formatLanguageLabel } = useFormText();
  const [name, setName] = useState('');
  const [type, setType] = useState<FieldType>('choice');
  const [level, setLevel] = useState<FieldLevel>('trip');
  const readyMadeFields = listReadyMadeFields(draft);
  const hasName = name.trim() !== '';

  function addNewQuestion() {
    const field = createNewField(draft, { name, language, type, level });
    editFields(({ fields }) => addField(fields, field));
    onClose();
    openQuestion(field.key);
  }

  function addReadyMadeQuestion(field: FieldDef) {
    editFields((current) => restoreField(current, field));
    onClose();
    openQuestion(field.key);
  }

  return (
    <GuardedDialog title={t('editor.add.title')} isChanged={hasName} onClose={onClose}>
      {readyMadeFields.length > 0 && (
        <>
          <Text>{t('editor.add.readyMade')}</Text>
          <Grid minColumnWidth={MIN_TILE_WIDTH}>
            {readyMadeFields.map((field) => (
              <Tile
                key={field.key}
                label={getName(field)}
                picture={<Picture name={field.icon} />}
                onPress={() => addReadyMadeQuestion(field)}
              />
            ))}
          </Grid>
          <Divider />
          <Text>{t('editor.add.own')}</Text>
        </>
      )}
      <TextField
        label={formatLanguageLabel(t('editor.question.name'), language)}
        hint={t('editor.add.nameHint')}
        value={name}
        onChangeText={setName}
        maxLength={MAX_LABEL_LENGTH}
      />
      <TypeSelect value={type} onChange={setType} />
      <LevelSelect value={level} onChange={setLevel} />
      <Button
        variant="primary"
        label={t('editor.add.confirm')}
        disabled={!hasName}
        onPress={addNewQuestion}
      />
    </GuardedDialog>
  );
}
