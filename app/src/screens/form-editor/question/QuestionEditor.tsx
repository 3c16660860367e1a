import { hasChoices, type FieldDef } from '@catch/domain/forms/form';
import { MAX_LABEL_LENGTH } from '@catch/domain/text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PicturePicker } from '../../../editing/PicturePicker';
import { TranslationsEditor } from '../../../editing/TranslationsEditor';
import { Grid } from '../../../ui/Grid';
import { Column, Divider } from '../../../ui/layout';
import { Notice } from '../../../ui/Notice';
import { Heading, Text } from '../../../ui/Text';
import { ConditionEditor } from '../condition/ConditionEditor';
import { findField } from '../draft/edit-fields';
import { moveItem, removeItem } from '../draft/items';
import { hasPrompts } from '../draft/translations';
import { useEditor } from '../editor-context';
import { useFormText } from '../use-form-text';
import { AnswerSettings } from './AnswerSettings';
import { ChoiceList } from './ChoiceList';
import { PositionSelect } from './PositionSelect';
import { RemoveButton } from './RemoveButton';

const MIN_COLUMN_WIDTH = 300;
const MAX_VISIBLE_PROBLEMS = 5;

interface QuestionEditorProps {
  field: FieldDef;
  onRemoved?: () => void;
}

/** Every setting of one question. Each change goes straight into the draft. */
export function QuestionEditor({ field, onRemoved }: QuestionEditorProps) {
  const { t } = useTranslation();
  const { draft, editFields, updateField } = useEditor();
  const { key } = field;
  const problemMessages = useFormText().describeProblems(key);

  function removeQuestion() {
    onRemoved?.();
    editFields(({ fields }) => removeItem(fields, key));
  }

  return (
    <Column gap="xl">
      {problemMessages.slice(0, MAX_VISIBLE_PROBLEMS).map((message) => (
        <Notice key={message} tone="danger" message={message} />
      ))}
      <Wording field={field} />
      <Section title={t('editor.question.answer')}>
        <AnswerSettings field={field} />
      </Section>
      {hasChoices(field) && (
        <Section title={t('editor.choices.title')}>
          <ChoiceList field={field} />
        </Section>
      )}
      <Section title={t('editor.condition.questionTitle')}>
        <ConditionEditor
          owner={field}
          condition={field.showWhen}
          onChange={(showWhen) => updateField(key, { showWhen })}
        />
        <PositionSelect
          items={draft.fields}
          item={field}
          onMove={(index) => editFields(({ fields }) => moveItem(fields, key, index))}
        />
      </Section>
      <Column>
        <Divider />
        <Text variant="caption">{t('editor.question.exportColumn', { key })}</Text>
        <RemoveButton
          item={field}
          isPublished={findField(draft.history, key) !== undefined}
          onRemove={removeQuestion}
        />
      </Column>
    </Column>
  );
}

function Wording({ field }: { field: FieldDef }) {
  const { t } = useTranslation();
  const { languages, updateField } = useEditor();
  return (
    <Column>
      <PicturePicker value={field.icon} onChange={(icon) => updateField(field.key, { icon })} />
      <Text variant="caption">{t('editor.question.wordingHint')}</Text>
      <Grid minColumnWidth={MIN_COLUMN_WIDTH} maxColumnCount={2}>
        <TranslationsEditor
          marksMissing
          label={t('editor.question.name')}
          languages={languages}
          value={field.labels}
          onChange={(labels) => updateField(field.key, { labels })}
          maxLength={MAX_LABEL_LENGTH}
        />
        <TranslationsEditor
          marksMissing={hasPrompts(field)}
          label={t('editor.question.prompt')}
          languages={languages}
          value={field.prompts}
          onChange={(prompts) => updateField(field.key, { prompts })}
          maxLength={MAX_LABEL_LENGTH}
        />
      </Grid>
    </Column>
  );
}

function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Column role="group" aria-label={title}>
      <Divider />
      <Heading>{title}</Heading>
      {children}
    </Column>
  );
}
