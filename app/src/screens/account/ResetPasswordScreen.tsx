import { isEmailAddress } from '@catch/domain/accounts';
import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../state/app-context';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorNotice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { EmailField } from './credential-fields';
import { useSubmission } from './use-submission';

export function ResetPasswordScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { accounts } = useClient();
  const [email, setEmail] = useState('');
  const { submitForm, showsErrors, isPending, isSuccess, error } = useSubmission(
    isEmailAddress(email.trim()),
    () => accounts.requestPasswordReset(email.trim()),
  );

  return (
    <Screen title={t('account.forgotPassword')}>
      {isSuccess ? (
        <EmptyState
          icon={Mail}
          title={t('account.checkMail')}
          message={t('account.resetSent', { email })}
        >
          <Button
            label={t('account.haveCode')}
            variant="primary"
            onPress={() => navigation.navigate('Redeem', { kind: 'mail' })}
          />
        </EmptyState>
      ) : (
        <>
          <Text>{t('account.resetPrompt')}</Text>
          <EmailField
            value={email}
            onChangeText={setEmail}
            onSubmitEditing={submitForm}
            showsError={showsErrors}
          />
          <ErrorNotice error={error} />
          <Button
            label={t('account.sendCode')}
            variant="primary"
            icon={Mail}
            busy={isPending}
            onPress={submitForm}
          />
        </>
      )}
    </Screen>
  );
}
