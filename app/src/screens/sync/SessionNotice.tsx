import { useNavigation } from '@react-navigation/native';
import LogIn from 'lucide-react-native/icons/log-in';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../state/app-context';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';

/** Explains why the member's records cannot be sent, while that is so. */
export function SessionNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sessionState } = useProfile();

  if (sessionState === 'active') return null;
  if (sessionState === 'deactivated')
    return <Notice tone="danger" message={t('errors.problem.member_deactivated')} />;
  return (
    <Notice tone="warning" message={t('errors.client.session_expired')}>
      <Button
        label={t('account.signInAgain')}
        icon={LogIn}
        onPress={() => navigation.navigate('SignInAgain')}
      />
    </Notice>
  );
}
