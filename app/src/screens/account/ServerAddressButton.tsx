import { useMutation } from '@tanstack/react-query';
import QrCode from 'lucide-react-native/icons/qr-code';
import Server from 'lucide-react-native/icons/server';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../i18n/describe-error';
import { useClient, useView } from '../../state/app-context';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { TextField } from '../../ui/TextField';

export function ServerAddressButton() {
  const { t } = useTranslation();
  const { serverUrl } = useView('device');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      {serverUrl === '' && <Notice icon={QrCode} message={t('account.serverMissing')} />}
      <ListRow
        title={t('account.server')}
        subtitle={serverUrl}
        leading={<Icon icon={Server} />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ServerAddressDialog serverUrl={serverUrl} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function ServerAddressDialog({ serverUrl, onClose }: { serverUrl: string; onClose: () => void }) {
  const { t } = useTranslation();
  const { device } = useClient();
  const [text, setText] = useState(serverUrl || 'https://');
  const { mutate, error } = useMutation({
    mutationFn: () => device.setServerUrl(text),
    onSuccess: onClose,
  });
  return (
    <Dialog title={t('account.server')} onClose={onClose}>
      <TextField
        label={t('account.serverAddress')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => mutate()}
        error={error ? describeError(error, t) : undefined}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Button label={t('common.save')} variant="primary" onPress={mutate} />
    </Dialog>
  );
}
