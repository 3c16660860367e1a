import type { FormImport, ImportedQuestion } from '@catch/domain/api/imports';
import {
  QUESTION_ROLES,
  type QuestionMapping,
  type QuestionRole,
} from '@catch/domain/imports/roles';
import { getTranslation, LANGUAGES } from '@catch/domain/languages';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ImportErrorNotice } from '../../../editing/ImportNotes';
import { createLanguageOptions } from '../../../editing/language-options';
import { PART_SEPARATOR } from '../../../records/use-record-text';
import type { PickedFile } from '../../../services';
import { useClient } from '../../../state/app-context';
import { Button } from '../../../ui/Button';
import { Grid } from '../../../ui/Grid';
import { Column } from '../../../ui/layout';
import { Screen } from '../../../ui/Screen';
import { Select } from '../../../ui/Select';
import { Heading, Text } from '../../../ui/Text';
import { useHardwareBack } from '../../new-record/use-hardware-back';
import { useEditor } from '../editor-context';
import { ConfirmStep } from './ConfirmStep';
import { assignRole, previewImport } from './form-import';

const MIN_COLUMN_WIDTH = 300;

interface MappingStepProps {
  file: PickedFile;
  form: FormImport;
  onBack: () => void;
}

export function MappingStep({ file, form, onBack }: MappingStepProps) {
  const { t } = useTranslation();
  const { api } = useClient();
  const [mapping, setMapping] = useState<QuestionMapping>(form.suggestedMapping);
  const [language, setLanguage] = useState(useEditor().inputLanguage);
  const query = { ...mapping, language, confirmed: true };
  const preview = useMutation({
    mutationFn: () => previewImport(api, { bytes: file.bytes, query }),
  });
  useHardwareBack(preview.data ? preview.reset : onBack);

  if (preview.data) return <ConfirmStep preview={preview.data} onBack={preview.reset} />;
  const offeredRoles = QUESTION_ROLES.filter((role) =>
    form.questions.some((question) => question.roles.includes(role)),
  );
  return (
    <Screen
      title={t('editor.import.title')}
      onBack={onBack}
      footer={
        <>
          <ImportErrorNotice error={preview.error} />
          <Button
            variant="primary"
            label={t('editor.import.confirmMapping')}
            busy={preview.isPending}
            onPress={preview.mutate}
          />
        </>
      }
    >
      <Column gap="xs">
        <Text variant="caption">{file.name}</Text>
        <Heading>{t('editor.import.mappingTitle')}</Heading>
        <Text>{t('editor.import.mappingHint')}</Text>
      </Column>
      <Grid minColumnWidth={MIN_COLUMN_WIDTH}>
        {offeredRoles.map((role) => (
          <RoleSelect
            key={role}
            questionRole={role}
            questions={form.questions}
            value={mapping[role]}
            onChange={(name) => setMapping(assignRole(mapping, role, name))}
          />
        ))}
      </Grid>
      <Select
        label={t('editor.import.language')}
        hint={t('editor.import.languageHint')}
        options={createLanguageOptions(LANGUAGES)}
        value={language}
        onChange={setLanguage}
      />
    </Screen>
  );
}

interface RoleSelectProps {
  questionRole: QuestionRole;
  questions: ImportedQuestion[];
  value: string | undefined;
  onChange: (name: string | undefined) => void;
}

function RoleSelect({ questionRole, questions, value, onChange }: RoleSelectProps) {
  const { t, i18n } = useTranslation();
  const options = questions
    .filter((question) => question.roles.includes(questionRole))
    .map(({ name, labels }) => {
      const label = getTranslation(labels, i18n.language, name);
      return { value: name, label: label === name ? name : label + PART_SEPARATOR + name };
    });
  return (
    <Select
      label={t(`editor.roles.${questionRole}`)}
      options={[{ value: undefined, label: t('editor.import.noQuestion') }, ...options]}
      value={value}
      onChange={onChange}
    />
  );
}
