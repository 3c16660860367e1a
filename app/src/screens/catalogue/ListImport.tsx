import { MAX_IMPORT_MEGABYTES } from '@catch/domain/imports/limits';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import { useTranslation } from 'react-i18next';
import { ImportErrorNotice } from '../../editing/ImportNotes';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { ImportPreview, type PreviewFormat } from './ImportPreview';
import { useListImport, type ListPath } from './use-list-import';

interface ListImportProps<Row> extends PreviewFormat<Row> {
  listPath: ListPath;
  title: string;
  /** Says what the file should hold. */
  fileHint: string;
}

export function ListImport<Row>({ listPath, title, fileHint, ...format }: ListImportProps<Row>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { preview, picking, reading, storing } = useListImport<Row>(listPath);

  if (storing.data) {
    return (
      <Screen
        title={title}
        footer={
          <Button
            variant="primary"
            label={t('catalogue.import.done')}
            onPress={() => navigation.goBack()}
          />
        }
      >
        <EmptyState
          icon={Check}
          tone="success"
          title={t('catalogue.import.stored')}
          message={t('catalogue.import.counts', storing.data)}
        />
      </Screen>
    );
  }

  const footer = (
    <>
      {picking.data === 'too_large' && (
        <Notice
          tone="danger"
          message={t('catalogue.notes.file_too_large', { max: MAX_IMPORT_MEGABYTES })}
        />
      )}
      <ImportErrorNotice error={picking.error ?? reading.error ?? storing.error} />
      {preview ? (
        <Button
          variant="primary"
          icon={Check}
          label={t('catalogue.import.store', { count: preview.rows.length })}
          disabled={preview.rows.length === 0}
          busy={reading.isPending || storing.isPending}
          onPress={() => storing.mutate(preview.rows)}
        />
      ) : (
        <Button
          variant="primary"
          icon={FileUp}
          label={t('catalogue.import.chooseFile')}
          busy={reading.isPending}
          onPress={picking.mutate}
        />
      )}
    </>
  );
  return (
    <Screen title={title} width={preview ? 'wide' : 'narrow'} footer={footer}>
      {preview ? (
        <ImportPreview
          {...format}
          preview={preview}
          isReading={reading.isPending}
          onCorrect={(query) => reading.mutate({ file: preview.file, query })}
          onChangeFile={picking.mutate}
        />
      ) : (
        <EmptyState
          icon={FileSpreadsheet}
          title={t('catalogue.import.fileTypes', { max: MAX_IMPORT_MEGABYTES })}
          message={fileHint}
        />
      )}
    </Screen>
  );
}
