import {
  COUNTRY_PRESETS,
  hasLengthWithin,
  isEmailAddress,
  ORGANISATION_NAME_LENGTH,
  PASSWORD_LENGTH,
  type CountryPreset,
} from '@catch/domain/accounts';
import { isLanguage } from '@catch/domain/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../state/app-context';
import { Button } from '../../ui/Button';
import { ErrorNotice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Select } from '../../ui/Select';
import { TextField } from '../../ui/TextField';
import { EmailField, NewPasswordField } from './credential-fields';
import { useSubmission } from './use-submission';

export function RegisterScreen() {
  const { t, i18n } = useTranslation();
  const { accounts, device } = useClient();
  const [name, setName] = useState('');
  const [countryPreset, setCountryPreset] = useState<CountryPreset>();
  const [displayName, setDisplayName] = useState('');
  const [email, setEmail] = useState('');
  const [password, setPassword] = useState('');

  async function registerOrganisation() {
    if (!countryPreset) return;
    // The language on screen may be the system's, which the client does not know.
    if (isLanguage(i18n.language)) await device.setLanguage(i18n.language);
    await accounts.registerOrganisation({
      name: name.trim(),
      countryPreset,
      displayName: displayName.trim() || undefined,
      email: email.trim(),
      password,
    });
  }

  const isNameValid = hasLengthWithin(name.trim(), ORGANISATION_NAME_LENGTH);
  const areCredentialsValid =
    isEmailAddress(email.trim()) && hasLengthWithin(password, PASSWORD_LENGTH);
  const { submitForm, showsErrors, isPending, error } = useSubmission(
    isNameValid && countryPreset !== undefined && areCredentialsValid,
    registerOrganisation,
  );

  const footer = (
    <>
      <ErrorNotice error={error} />
      <Button
        label={t('account.registerAction')}
        variant="primary"
        busy={isPending}
        onPress={submitForm}
      />
    </>
  );
  return (
    <Screen title={t('account.register')} footer={footer}>
      <TextField
        label={t('account.organisationName')}
        value={name}
        onChangeText={setName}
        error={
          showsErrors && !isNameValid ? t('account.nameRule', ORGANISATION_NAME_LENGTH) : undefined
        }
      />
      <Select
        label={t('account.country')}
        options={COUNTRY_PRESETS.map((value) => ({
          value,
          label: t(`account.countries.${value}`),
        }))}
        value={countryPreset}
        onChange={setCountryPreset}
        hint={t('account.countryHint')}
        error={showsErrors && !countryPreset ? t('account.countryMissing') : undefined}
      />
      <TextField
        label={t('account.yourName')}
        value={displayName}
        onChangeText={setDisplayName}
        autoComplete="name"
      />
      <EmailField value={email} onChangeText={setEmail} showsError={showsErrors} />
      <NewPasswordField
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={submitForm}
        showsError={showsErrors}
      />
    </Screen>
  );
}
