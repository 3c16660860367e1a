import type { CreatedReadKey } from '@catch/domain/api/exports';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../state/app-context';
import { useServerMutation } from '../../state/server-data';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { ErrorNotice } from '../../ui/Notice';
import { TextField } from '../../ui/TextField';
import { KeyAddresses } from './KeyAddresses';

const MAX_KEY_NAME_LENGTH = 60;

export function NewKeyDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { api } = useClient();
  const [name, setName] = useState('');
  const [nameError, setNameError] = useState<string>();
  const creation = useServerMutation(() =>
    api.sendRequest<CreatedReadKey>('POST', '/read-keys', { name }),
  );

  function submitName() {
    const isBlank = name.trim() === '';
    setNameError(isBlank ? t('dataOut.keys.nameMissing') : undefined);
    if (!isBlank && !creation.isPending) creation.mutate();
  }

  if (creation.data) {
    return (
      <Dialog title={creation.data.name} onClose={onClose}>
        <KeyAddresses secret={creation.data.key} />
        <Button label={t('dataOut.addresses.done')} variant="primary" onPress={onClose} />
      </Dialog>
    );
  }
  return (
    <Dialog title={t('dataOut.keys.new')} onClose={onClose}>
      <TextField
        label={t('dataOut.keys.name')}
        hint={t('dataOut.keys.nameHint')}
        error={nameError}
        value={name}
        onChangeText={setName}
        onSubmitEditing={submitName}
        maxLength={MAX_KEY_NAME_LENGTH}
      />
      <ErrorNotice error={creation.error} />
      <Button
        label={t('dataOut.keys.create')}
        variant="primary"
        busy={creation.isPending}
        onPress={submitName}
      />
    </Dialog>
  );
}
