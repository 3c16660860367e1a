import { hasErrorCode } from '@catch/client/errors';
import { isEmailAddress } from '@catch/domain/accounts';
import { useNavigation } from '@react-navigation/native';
import LogIn from 'lucide-react-native/icons/log-in';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../state/app-context';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/layout';
import { ErrorNotice, Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { EmailField, PasswordField } from './credential-fields';
import { useSubmission } from './use-submission';

interface SignInFormProps {
  /** Set when a member renews their own session. */
  fixedEmail?: string;
  onSignedIn?: () => void;
}

export function SignInForm({ fixedEmail, onSignedIn }: SignInFormProps) {
  const { t } = useTranslation();
  const { accounts } = useClient();
  const [email, setEmail] = useState(fixedEmail ?? '');
  const [password, setPassword] = useState('');
  const { submitForm, showsErrors, isPending, error } = useSubmission(
    isEmailAddress(email.trim()) && password !== '',
    () => accounts.signIn({ email: email.trim(), password }).then(onSignedIn),
  );
  const needsConnection = !fixedEmail && hasErrorCode(error, 'network');

  return (
    <Column>
      <EmailField
        value={email}
        onChangeText={setEmail}
        readOnly={fixedEmail !== undefined}
        showsError={showsErrors}
      />
      <PasswordField
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={submitForm}
        showsError={showsErrors}
      />
      {needsConnection ? (
        <Notice tone="warning" icon={WifiOff} message={t('account.connectFirst')}>
          <Text variant="caption">{t('errors.client.network')}</Text>
        </Notice>
      ) : (
        <ErrorNotice error={error} />
      )}
      <Button
        label={t('account.signIn')}
        variant="primary"
        icon={LogIn}
        busy={isPending}
        onPress={submitForm}
      />
    </Column>
  );
}

export function ForgotPasswordButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      label={t('account.forgotPassword')}
      variant="quiet"
      onPress={() => navigation.navigate('ResetPassword')}
    />
  );
}
