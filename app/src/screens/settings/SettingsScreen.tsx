import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { useClient, useProfile, useServices, useView } from '../../state/app-context';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { Column, Divider } from '../../ui/layout';
import { ErrorNotice, Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Heading, Text } from '../../ui/Text';
import { useLockDevice } from '../account/use-lock-device';
import { LanguagePicker } from './LanguagePicker';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { appVersion } = useServices();
  const { member, serverUrl } = useProfile();
  const locking = useLockDevice();

  return (
    <Screen kind="tab" title={t('settings.title')}>
      <Heading>{t('settings.language')}</Heading>
      <LanguagePicker />
      <Divider />
      <Column>
        <Heading>{member.displayName}</Heading>
        <ErrorNotice error={locking.error} />
        <Button label={t('account.anotherAccount')} icon={Users} onPress={locking.mutate} />
        <SignOutButton onLock={locking.mutateAsync} />
      </Column>
      <Column gap="xs">
        <Text variant="caption" align="center">
          {t('settings.version', { version: appVersion })}
        </Text>
        <Text variant="caption" align="center">
          {serverUrl}
        </Text>
      </Column>
      <Text variant="caption" align="center">
        {t('settings.credits')}
      </Text>
    </Screen>
  );
}

function SignOutButton({ onLock }: { onLock: () => Promise<void> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { accounts, sync } = useClient();
  const { member } = useProfile();
  const { pendingCount } = useView('syncStatus');

  async function signOut() {
    // A card works once, so its member's sign-out only locks, and that needs a PIN.
    if (member.email === null && pendingCount === 0) return onLock();
    return accounts.signOut();
  }
  const { mutate, reset, data: refusal, error, isPending } = useMutation({ mutationFn: signOut });

  function syncRecords() {
    reset();
    navigation.navigate('Tabs', { screen: 'SyncStatus' });
    void sync.syncNow();
  }

  return (
    <>
      <ErrorNotice error={error} />
      <Button
        label={t('settings.signOut')}
        variant="danger"
        icon={LogOut}
        busy={isPending}
        onPress={mutate}
      />
      {refusal && refusal.pendingCount > 0 && (
        <Dialog title={t('settings.cannotSignOut')} onClose={reset}>
          <Notice tone="warning" message={t('sync.notYetSent', { count: refusal.pendingCount })} />
          <Text>{t('settings.sendFirst')}</Text>
          <Button
            label={t('sync.syncNow')}
            variant="primary"
            icon={RefreshCw}
            onPress={syncRecords}
          />
        </Dialog>
      )}
    </>
  );
}
