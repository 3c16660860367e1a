import { useNavigation } from '@react-navigation/native';
import IdCard from 'lucide-react-native/icons/id-card';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../state/app-context';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { ForgotPasswordButton, SignInForm } from './SignInForm';

export function SignInAgainScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { email } = useProfile().member;

  return (
    <Screen title={t('account.signInAgain')}>
      {email ? (
        <SignInForm fixedEmail={email} onSignedIn={() => navigation.goBack()} />
      ) : (
        <Notice icon={IdCard} message={t('account.askForCard')} />
      )}
      <Button
        label={t('account.haveCode')}
        icon={IdCard}
        onPress={() => navigation.navigate('Redeem')}
      />
      {email !== null && <ForgotPasswordButton />}
    </Screen>
  );
}
