import { hasLengthWithin, isEmailAddress, PASSWORD_LENGTH } from '@catch/domain/accounts';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from '../../ui/TextField';

interface CredentialFieldProps extends Pick<
  TextFieldProps,
  'onChangeText' | 'onSubmitEditing' | 'readOnly'
> {
  value: string;
  /** True once the user has tried to submit the form. */
  showsError: boolean;
}

export function EmailField({ showsError, ...props }: CredentialFieldProps) {
  const { t } = useTranslation();
  const isInvalid = showsError && !isEmailAddress(props.value.trim());
  return (
    <TextField
      label={t('account.email')}
      error={isInvalid ? t('account.emailInvalid') : undefined}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField({ showsError, ...props }: CredentialFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('account.password')}
      error={showsError && props.value === '' ? t('account.passwordMissing') : undefined}
      secureTextEntry
      autoComplete="current-password"
      autoCapitalize="none"
      {...props}
    />
  );
}

export function NewPasswordField({ showsError, ...props }: CredentialFieldProps) {
  const { t } = useTranslation();
  const rule = t('account.passwordRule', PASSWORD_LENGTH);
  const isInvalid = showsError && !hasLengthWithin(props.value, PASSWORD_LENGTH);
  return (
    <TextField
      label={t('account.newPassword')}
      hint={rule}
      error={isInvalid ? rule : undefined}
      secureTextEntry
      autoComplete="new-password"
      autoCapitalize="none"
      {...props}
    />
  );
}
