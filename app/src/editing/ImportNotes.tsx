import { ClientError } from '@catch/client/errors';
import type { ImportNote } from '@catch/domain/imports/notes';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { Card, Column } from '../ui/layout';
import { ErrorNotice, Notice } from '../ui/Notice';
import { Heading, Text } from '../ui/Text';
import { getLanguageName } from './language-options';
import { groupNotes } from './note-groups';

const FIRST_PAGE_SIZE = 3;
const PAGE_SIZE = 50;

/** Lists what an import left out or changed, grouped by kind so that no kind hides another. */
export function ImportNotes({ notes }: { notes: ImportNote[] }) {
  const { t } = useTranslation();
  if (notes.length === 0) return null;
  return (
    <Column gap="sm">
      <Heading>{t('catalogue.import.noteCount', { count: notes.length })}</Heading>
      {groupNotes(notes).map((group) => (
        <NoteGroup key={group.code} notes={group.notes} />
      ))}
    </Column>
  );
}

function NoteGroup({ notes }: { notes: ImportNote[] }) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(FIRST_PAGE_SIZE);
  return (
    <Card>
      {notes.slice(0, visibleCount).map((note, index) => (
        <Text key={index} variant="caption">
          {describeNote(note, t)}
        </Text>
      ))}
      {notes.length > visibleCount && (
        <Button
          variant="quiet"
          label={t('catalogue.import.showMore', { hiddenCount: notes.length - visibleCount })}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Card>
  );
}

/** Like `ErrorNotice`, but names the cause for a file that the server refused. */
export function ImportErrorNotice({ error }: { error: unknown }) {
  const { t } = useTranslation();
  const problem = error instanceof ClientError ? error.problem : undefined;
  if (!problem || !('note' in problem)) return <ErrorNotice error={error} />;
  return <Notice tone="danger" message={describeNote(problem.note as ImportNote, t)} />;
}

function describeNote(note: ImportNote, t: TFunction): string {
  const { code, params, sheet, row } = note;
  const language = params.language && getLanguageName(String(params.language));
  const text = t(`catalogue.notes.${code}`, { replace: { ...params, language }, defaultValue: '' });
  // A newer server may send a code that this app does not know.
  if (!text) return note.message;
  if (row === undefined) return text;
  return sheet
    ? t('catalogue.import.noteInSheet', { sheet, row, text })
    : t('catalogue.import.noteInRow', { row, text });
}
