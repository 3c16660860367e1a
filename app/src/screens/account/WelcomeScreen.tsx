import { useNavigation } from '@react-navigation/native';
import Building from 'lucide-react-native/icons/building';
import IdCard from 'lucide-react-native/icons/id-card';
import { useTranslation } from 'react-i18next';
import { Logo } from '../../pictures/Logo';
import { useView } from '../../state/app-context';
import { Button } from '../../ui/Button';
import { Column, Divider } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { sizes } from '../../ui/theme';
import { LanguageButton } from '../settings/LanguagePicker';
import { ProfilesScreen } from './ProfilesScreen';
import { ServerAddressButton } from './ServerAddressButton';
import { ForgotPasswordButton, SignInForm } from './SignInForm';

export function WelcomeScreen() {
  const { t } = useTranslation();
  if (useView('profiles').length > 0) return <ProfilesScreen />;
  return (
    <Screen kind="root" title={t('account.appName')} headerAccessory={<Logo size={sizes.key} />}>
      <SignInOptions />
    </Screen>
  );
}

export function AnotherAccountScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('account.anotherAccount')}>
      <SignInOptions />
    </Screen>
  );
}

function SignInOptions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasServer = useView('device').serverUrl !== '';

  return (
    <Column>
      <LanguageButton />
      {hasServer && (
        <>
          <Button
            label={t('account.haveCode')}
            icon={IdCard}
            onPress={() => navigation.navigate('Redeem')}
          />
          <Divider />
          <SignInForm />
          <Button
            label={t('account.register')}
            icon={Building}
            onPress={() => navigation.navigate('Register')}
          />
          <ForgotPasswordButton />
        </>
      )}
      <ServerAddressButton />
    </Column>
  );
}
