import { getFixedField, isFixedKey } from '@catch/domain/forms/fixed-fields';
import { isNumberType, type FieldDef } from '@catch/domain/forms/form';
import { MAX_NAME_LENGTH } from '@catch/domain/text';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { PART_SEPARATOR } from '../../../records/use-record-text';
import { Grid } from '../../../ui/Grid';
import { Notice } from '../../../ui/Notice';
import { Option } from '../../../ui/Option';
import { Text } from '../../../ui/Text';
import { TextField } from '../../../ui/TextField';
import { changeFieldLevel, changeFieldType, findField } from '../draft/edit-fields';
import { useEditor } from '../editor-context';
import { NumberField } from '../NumberField';
import { LevelSelect, TypeSelect } from './meaning-selects';

const MIN_SELECT_WIDTH = 220;
const MIN_NUMBER_WIDTH = 140;
const BOUNDS = ['min', 'max'] as const;

export function AnswerSettings({ field }: { field: FieldDef }) {
  const { t } = useTranslation();
  const { draft, updateField } = useEditor();
  const { key, required } = field;
  const fixedField = getFixedField(key);
  const isLocked = fixedField !== undefined || findField(draft.history, key) !== undefined;
  return (
    <>
      {isLocked ? <LockedMeaning field={field} /> : <MeaningFields field={field} />}
      {isNumberType(field.type) && (
        <Grid minColumnWidth={MIN_NUMBER_WIDTH} maxColumnCount={2}>
          {BOUNDS.map((bound) => (
            <NumberField
              key={bound}
              label={t(`editor.question.${bound}`)}
              value={field[bound]}
              defaultValue={fixedField?.[bound]}
              onChange={(value) => updateField(key, { [bound]: value })}
            />
          ))}
        </Grid>
      )}
      <Option
        role="checkbox"
        label={t('editor.question.required')}
        selected={required}
        onPress={() => updateField(key, { required: !required })}
      />
    </>
  );
}

function LockedMeaning({ field: { key, type, level, unit } }: { field: FieldDef }) {
  const { t } = useTranslation();
  const parts = [t(`editor.types.${type}`), t(`editor.levels.${level}`), unit];
  return (
    <Notice tone="neutral" icon={Lock} message={parts.filter(Boolean).join(PART_SEPARATOR)}>
      <Text variant="caption">
        {isFixedKey(key) ? t('editor.question.lockedFixed') : t('editor.question.lockedPublished')}
      </Text>
    </Notice>
  );
}

function MeaningFields({ field }: { field: FieldDef }) {
  const { t } = useTranslation();
  const { editFields, updateField } = useEditor();
  return (
    <>
      <Grid minColumnWidth={MIN_SELECT_WIDTH} maxColumnCount={2}>
        <TypeSelect
          value={field.type}
          onChange={(type) => editFields(({ fields }) => changeFieldType(fields, field.key, type))}
        />
        <LevelSelect
          value={field.level}
          onChange={(level) => editFields(({ fields }) => changeFieldLevel(fields, field, level))}
        />
        {isNumberType(field.type) && (
          <TextField
            label={t('editor.question.unit')}
            value={field.unit ?? ''}
            onChangeText={(unit) => updateField(field.key, { unit: unit || undefined })}
            maxLength={MAX_NAME_LENGTH}
            autoCapitalize="none"
            autoCorrect={false}
          />
        )}
      </Grid>
      <Text variant="caption">{t('editor.question.lockHint')}</Text>
    </>
  );
}
