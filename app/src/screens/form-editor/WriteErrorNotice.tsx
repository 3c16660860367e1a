import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { ErrorNotice } from '../../ui/Notice';
import { useEditor } from './editor-context';

export function WriteErrorNotice() {
  const { t } = useTranslation();
  const { session } = useEditor();
  const error = useSyncExternalStore(session.subscribe, () => session.getSnapshot().writeError);
  return (
    <ErrorNotice error={error}>
      <Button label={t('common.retry')} onPress={session.saveDraft} />
    </ErrorNotice>
  );
}
