import { useQuery } from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Undo from 'lucide-react-native/icons/undo-2';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { ImportNotes } from '../../editing/ImportNotes';
import { isConnectionError } from '../../i18n/describe-error';
import { useCatalogue, useView } from '../../state/app-context';
import { Button } from '../../ui/Button';
import { ConfirmDialog, Dialog } from '../../ui/Dialog';
import { IconDisc } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import { ErrorNotice, Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { countChanges } from './draft/diff';
import { createFormDraft } from './draft/form-draft';
import { useEditor } from './editor-context';

/** Shows how the draft differs from the published form. */
export function DraftStatus() {
  const { t } = useTranslation();
  const { draft, diff } = useEditor();
  const { version } = draft.base;
  const changeCount = countChanges(diff);
  return (
    <Column gap="sm">
      {changeCount > 0 ? (
        <ChangeSummary changeCount={changeCount} />
      ) : (
        <Row>
          <Column fill gap="none">
            <Text variant="strong">{t('editor.status.published', { version })}</Text>
            <Text variant="caption">{t('editor.status.unchanged')}</Text>
          </Column>
          <IconDisc icon={CircleCheck} tone="success" />
        </Row>
      )}
      <RefreshNotice />
      {draft.merge && <Notice message={t('editor.merge.notice', { version })} />}
      <ImportNotesButton />
    </Column>
  );
}

function ChangeSummary({ changeCount }: { changeCount: number }) {
  const { t } = useTranslation();
  const { session } = useEditor();
  const { isSaving, writeError } = useSyncExternalStore(session.subscribe, session.getSnapshot);
  const [isConfirming, setIsConfirming] = useState(false);
  const settledState = writeError ? 'notSaved' : 'saved';
  return (
    <Row>
      <Column fill gap="none">
        <Text variant="strong">{t('editor.status.changeCount', { count: changeCount })}</Text>
        <Text variant="caption">{t(`editor.status.${isSaving ? 'saving' : settledState}`)}</Text>
      </Column>
      <Button
        icon={Undo}
        iconPosition="only"
        label={t('editor.discard.title')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          destructive
          title={t('editor.discard.title')}
          message={t('editor.discard.message')}
          confirmLabel={t('editor.discard.title')}
          onConfirm={() =>
            session.updateDraft(({ base, history }) => createFormDraft(base, history))
          }
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Row>
  );
}

/** Fetches the newest version on opening, on reconnecting, and when a sync brings another. */
function RefreshNotice() {
  const { t } = useTranslation();
  const { session } = useEditor();
  const { config } = useCatalogue();
  const { isOnline } = useView('device');
  const { error } = useQuery({
    queryKey: ['form-editor-refresh', config.id, isOnline],
    queryFn: () => session.refreshDraft().then(() => null),
  });
  if (!isConnectionError(error)) return <ErrorNotice error={error} />;
  return <Notice tone="warning" icon={WifiOff} message={t('editor.status.offline')} />;
}

function ImportNotesButton() {
  const { t } = useTranslation();
  const { importNotes = [] } = useEditor().draft;
  const [isOpen, setIsOpen] = useState(false);
  if (importNotes.length === 0) return null;
  return (
    <>
      <Button label={t('editor.import.notes')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Dialog title={t('editor.import.notes')} onClose={() => setIsOpen(false)}>
          <ImportNotes notes={importNotes} />
        </Dialog>
      )}
    </>
  );
}
