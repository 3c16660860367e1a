import { MAX_IMPORT_BYTES, MAX_IMPORT_MEGABYTES } from '@catch/domain/imports/limits';
import { useMutation } from '@tanstack/react-query';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useTranslation } from 'react-i18next';
import { ImportErrorNotice } from '../../../editing/ImportNotes';
import { useClient, useServices } from '../../../state/app-context';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { EditorProvider } from '../EditorProvider';
import { readForm } from './form-import';
import { MappingStep } from './MappingStep';

export function FormImportScreen() {
  return (
    <EditorProvider>
      <FileStep />
    </EditorProvider>
  );
}

function FileStep() {
  const { t } = useTranslation();
  const { api } = useClient();
  const { files } = useServices();

  async function pickForm() {
    const file = await files.pickFile(MAX_IMPORT_BYTES);
    if (file === undefined || file === 'too_large') return file;
    return { file, form: await readForm(api, { bytes: file.bytes, query: {} }) };
  }
  const { data: picked, error, isPending, mutate, reset } = useMutation({ mutationFn: pickForm });

  if (picked && picked !== 'too_large') return <MappingStep {...picked} onBack={reset} />;
  return (
    <Screen
      title={t('editor.import.title')}
      footer={
        <Button
          variant="primary"
          label={t('editor.import.pickFile')}
          busy={isPending}
          onPress={mutate}
        />
      }
    >
      <ImportErrorNotice error={error} />
      {picked === 'too_large' && (
        <Notice
          tone="danger"
          message={t('catalogue.notes.file_too_large', { max: MAX_IMPORT_MEGABYTES })}
        />
      )}
      <EmptyState
        icon={FileSpreadsheet}
        title={t('editor.import.introTitle')}
        message={t('editor.import.intro', { max: MAX_IMPORT_MEGABYTES })}
      />
    </Screen>
  );
}
