import type { ListColumn, ListImportQuery, ListLayout } from '@catch/domain/api/imports';
import type { ColumnRole } from '@catch/domain/imports/roles';
import { LANGUAGES } from '@catch/domain/languages';
import { useTranslation } from 'react-i18next';
import { createLanguageOptions } from '../../editing/language-options';
import { Card, Column } from '../../ui/layout';
import { LoadingState } from '../../ui/QueryState';
import { Select } from '../../ui/Select';
import { Heading, Text } from '../../ui/Text';

interface LayoutEditorProps {
  layout: ListLayout;
  roles: readonly ColumnRole[];
  /** A request with a correction is pending, so `layout` is stale. */
  isReading: boolean;
  onCorrect: (query: ListImportQuery) => void;
}

/** Shows how the server read a file, and lets the admin correct it. */
export function LayoutEditor({ layout, roles, isReading, onCorrect }: LayoutEditorProps) {
  const { t } = useTranslation();
  const { sheets, sheet, headerRow, firstRows, columns } = layout;
  if (isReading) return <LoadingState />;

  function changeColumn(changedColumn: ListColumn) {
    const newColumns = columns.map((column) =>
      column.letters === changedColumn.letters ? changedColumn : column,
    );
    onCorrect({ sheet, headerRow, columns: formatAssignments(newColumns) });
  }

  /** Only local names come in several columns, so any other role moves from where it was. */
  function changeRole(target: ListColumn, role: ColumnRole | undefined) {
    const newColumns = columns.map((column) => {
      if (column === target) return { ...column, role };
      return column.role === role && role !== 'localName' ? { ...column, role: undefined } : column;
    });
    onCorrect({ sheet, headerRow, columns: formatAssignments(newColumns) });
  }

  return (
    <Card>
      <Heading>{t('catalogue.import.columns')}</Heading>
      {sheets.length > 1 && (
        <Select
          label={t('catalogue.import.sheet')}
          options={sheets.map((name) => ({ value: name, label: name }))}
          value={sheet}
          onChange={(name) => onCorrect({ sheet: name })}
        />
      )}
      <Select
        label={t('catalogue.import.headerRow')}
        options={[
          { value: 0, label: t('catalogue.import.noHeaderRow') },
          ...firstRows.map(({ row, text }) => ({
            value: row,
            label: t('catalogue.import.noteInRow', { row, text }),
          })),
        ]}
        value={headerRow}
        onChange={(row) => onCorrect({ sheet, headerRow: row })}
      />
      {columns.map((column) => (
        <Column key={column.letters} gap="xs">
          <Select
            label={t('catalogue.import.column', {
              letters: column.letters,
              heading: column.heading,
            }).trim()}
            options={[
              { value: undefined, label: t('catalogue.import.unusedColumn') },
              ...roles.map((role) => ({ value: role, label: t(`catalogue.roles.${role}`) })),
            ]}
            value={column.role}
            onChange={(role) => changeRole(column, role)}
          />
          <Text variant="caption">{column.samples.join(' · ')}</Text>
          {column.role === 'localName' && (
            <Select
              label={t('catalogue.import.columnLanguage', { letters: column.letters })}
              options={createLanguageOptions([...LANGUAGES, column.language ?? 'en'])}
              value={column.language}
              onChange={(language) => changeColumn({ ...column, language })}
            />
          )}
        </Column>
      ))}
    </Card>
  );
}

function formatAssignments(columns: ListColumn[]): string {
  const assignments = columns
    .filter(({ role }) => role)
    .map(({ letters, role, language }) => [letters, role, language].filter(Boolean).join(':'));
  return assignments.join(',') || 'none';
}
