import { DISPLAY_NAME_LENGTH, isEmailAddress } from '@catch/domain/accounts';
import type { Member, NewMember, Role } from '@catch/domain/api/members';
import { useQueryClient } from '@tanstack/react-query';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../state/app-context';
import { useServerMutation } from '../../state/server-data';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Field';
import { Row } from '../../ui/layout';
import { ErrorNotice, Notice } from '../../ui/Notice';
import { Option } from '../../ui/Option';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { MemberLanguageSelect } from './MemberLanguageSelect';

const ROLES: Role[] = ['monitor', 'admin'];

/** Stays open after an invitation is sent, ready for the next. */
export function InviteScreen() {
  const { t, i18n } = useTranslation();
  const { api } = useClient();
  const queryClient = useQueryClient();
  const [email, setEmail] = useState('');
  const [emailError, setEmailError] = useState<string>();
  const [name, setName] = useState('');
  const [role, setRole] = useState<Role>('monitor');
  const [language, setLanguage] = useState(i18n.language);
  const invitation = useServerMutation((request: NewMember) =>
    api.sendRequest<Member>('POST', '/members', request),
  );

  function submitInvitation() {
    const isValid = isEmailAddress(email.trim());
    setEmailError(isValid ? undefined : t('account.emailInvalid'));
    if (!isValid) return;
    invitation.mutate(
      { email: email.trim(), displayName: name.trim() || undefined, role, language },
      // After a failed mail the member exists all the same, and belongs in the list.
      { onSuccess: clearForm, onError: () => queryClient.invalidateQueries() },
    );
  }

  function clearForm() {
    setEmail('');
    setName('');
    setRole('monitor');
  }

  return (
    <Screen
      title={t('members.invite.title')}
      footer={
        <>
          {invitation.isSuccess && (
            <Notice
              tone="success"
              message={t('members.invite.sent', { email: invitation.data.email })}
            />
          )}
          <ErrorNotice error={invitation.error} />
          <Button
            label={t('members.invite.send')}
            icon={Send}
            variant="primary"
            busy={invitation.isPending}
            onPress={submitInvitation}
          />
        </>
      }
    >
      <Text>{t('members.invite.prompt')}</Text>
      <TextField
        label={t('account.email')}
        error={emailError}
        value={email}
        onChangeText={setEmail}
        onSubmitEditing={submitInvitation}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      <TextField
        label={t('members.name')}
        hint={t('members.invite.optional')}
        value={name}
        onChangeText={setName}
        onSubmitEditing={submitInvitation}
        maxLength={DISPLAY_NAME_LENGTH.maxLength}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <Field label={t('members.role')}>
        <Row role="radiogroup" aria-label={t('members.role')} wrap gap="sm">
          {ROLES.map((option) => (
            <Option
              key={option}
              role="radio"
              label={t(`members.roles.${option}`)}
              selected={option === role}
              onPress={() => setRole(option)}
            />
          ))}
        </Row>
      </Field>
      <MemberLanguageSelect value={language} onChange={setLanguage} />
    </Screen>
  );
}
