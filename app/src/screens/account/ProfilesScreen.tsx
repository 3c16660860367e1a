import type { Profile } from '@catch/client/model';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { useClient, useView } from '../../state/app-context';
import { Button } from '../../ui/Button';
import { Grid } from '../../ui/Grid';
import { ErrorNotice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Tile } from '../../ui/Tile';
import { LanguageButton } from '../settings/LanguagePicker';
import { Avatar } from './Avatar';

export function ProfilesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { accounts } = useClient();
  const profiles = useView('profiles');
  const unlocking = useMutation({
    mutationFn: (profileId: string) => accounts.unlockProfile(profileId, ''),
  });

  function openProfile({ id, hasPin }: Profile) {
    if (hasPin) navigation.navigate('Unlock', { profileId: id });
    else unlocking.mutate(id);
  }

  return (
    <Screen kind="root" title={t('account.whoIsRecording')}>
      <Grid minColumnWidth={140} maxColumnCount={4}>
        {profiles.map((profile) => (
          <Tile
            key={profile.id}
            label={profile.member.displayName}
            picture={<Avatar profileId={profile.id} />}
            onPress={() => openProfile(profile)}
          />
        ))}
      </Grid>
      <ErrorNotice error={unlocking.error} />
      <Button
        label={t('account.anotherAccount')}
        icon={UserPlus}
        onPress={() => navigation.navigate('AnotherAccount')}
      />
      <LanguageButton />
    </Screen>
  );
}
