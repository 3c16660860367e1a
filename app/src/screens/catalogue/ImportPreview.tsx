import type { ListImportQuery } from '@catch/domain/api/imports';
import type { ColumnRole } from '@catch/domain/imports/roles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ResponsiveTable } from '../../charts/ResponsiveTable';
import { ImportNotes } from '../../editing/ImportNotes';
import { Button } from '../../ui/Button';
import type { TableColumn } from '../../ui/DataTable';
import { Grid } from '../../ui/Grid';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Heading } from '../../ui/Text';
import { LayoutEditor } from './LayoutEditor';
import type { ListPreview } from './use-list-import';

const FIRST_PAGE_SIZE = 8;
const PAGE_SIZE = 100;
const MIN_PANE_WIDTH = 440;

export interface PreviewFormat<Item> {
  roles: readonly ColumnRole[];
  previewColumns: TableColumn<Item>[];
}

interface ImportPreviewProps<Item> extends PreviewFormat<Item> {
  preview: ListPreview<Item>;
  isReading: boolean;
  onCorrect: (query: ListImportQuery) => void;
  onChangeFile: () => void;
}

export function ImportPreview<Item>({
  preview,
  previewColumns,
  onChangeFile,
  ...editorProps
}: ImportPreviewProps<Item>) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(FIRST_PAGE_SIZE);
  const { file, rows, counts, notes, layout } = preview;
  return (
    <>
      <Row wrap justify="space-between">
        <Heading>{file.name}</Heading>
        <Button label={t('catalogue.import.changeFile')} onPress={onChangeFile} />
      </Row>
      <Grid minColumnWidth={MIN_PANE_WIDTH} maxColumnCount={2}>
        <Column>
          {rows.length === 0 ? (
            <Notice tone="warning" message={t('catalogue.import.noRows')} />
          ) : (
            <>
              <Notice message={t('catalogue.import.counts', counts)} />
              {counts.updated > 0 && (
                <Notice tone="warning" message={t('catalogue.import.replaces')} />
              )}
              <ResponsiveTable
                label={t('catalogue.import.preview')}
                columns={previewColumns}
                items={rows.slice(0, visibleCount)}
                getKey={(row) => JSON.stringify(row)}
              />
            </>
          )}
          {rows.length > visibleCount && (
            <Button
              variant="quiet"
              label={t('catalogue.import.showMore', { hiddenCount: rows.length - visibleCount })}
              onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
            />
          )}
          <ImportNotes notes={notes} />
        </Column>
        <LayoutEditor layout={layout} {...editorProps} />
      </Grid>
    </>
  );
}
