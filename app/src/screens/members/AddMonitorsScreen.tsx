import {
  DISPLAY_NAME_LENGTH,
  findRepeatedName,
  hasLengthWithin,
  MAX_MONITORS_PER_REQUEST,
  parseNameList,
} from '@catch/domain/accounts';
import type { Member, MemberWithCard, NewMonitors } from '@catch/domain/api/members';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DiscardGuard } from '../../editing/DiscardGuard';
import { useClient } from '../../state/app-context';
import { useServerMutation, useServerQuery } from '../../state/server-data';
import { Button } from '../../ui/Button';
import { ErrorNotice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { useStoreIssuedCards } from './issued-cards';
import { MemberLanguageSelect } from './MemberLanguageSelect';

const VISIBLE_LINE_COUNT = 8;

export function AddMonitorsScreen() {
  const { t, i18n } = useTranslation();
  const { api, records } = useClient();
  const navigation = useNavigation();
  const storeIssuedCards = useStoreIssuedCards();
  const members = useServerQuery<Member[]>('/members').data ?? [];
  const [text, setText] = useState('');
  const [namesError, setNamesError] = useState<string>();
  const [language, setLanguage] = useState(i18n.language);
  const addition = useServerMutation((request: NewMonitors) =>
    api.sendRequest<MemberWithCard[]>('POST', '/members:batch', request).then(storeIssuedCards),
  );
  const names = parseNameList(text);

  function submitNames() {
    // A failed attempt may have reached the server. Reusing its ids adds nobody twice.
    const attempted = addition.variables?.monitors ?? [];
    const monitors = names.map((displayName) => ({
      id:
        attempted.find((monitor) => monitor.displayName === displayName)?.id ??
        records.createRecordId(),
      displayName,
    }));
    const otherMembers = members.filter(({ id }) => !monitors.some((monitor) => monitor.id === id));
    const error = describeNamesError(names, otherMembers, t);
    setNamesError(error);
    if (error !== undefined) return;
    addition.mutate(
      { monitors, language },
      { onSuccess: () => navigation.dispatch(StackActions.replace('Cards')) },
    );
  }

  return (
    <Screen
      title={t('members.add.title')}
      footer={
        <>
          <ErrorNotice error={addition.error} />
          <Button
            label={t('members.add.submit')}
            icon={QrCode}
            variant="primary"
            busy={addition.isPending}
            onPress={submitNames}
          />
        </>
      }
    >
      <Text>{t('members.add.prompt')}</Text>
      <TextField
        label={t('members.add.names')}
        hint={t('members.add.namesHint')}
        error={namesError}
        value={text}
        onChangeText={setText}
        multiline
        numberOfLines={VISIBLE_LINE_COUNT}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <MemberLanguageSelect value={language} onChange={setLanguage} />
      {names.length > 0 && (addition.isIdle || addition.isError) && (
        <DiscardGuard
          title={t('members.add.discardTitle')}
          message={t('members.add.discardMessage')}
          confirmLabel={t('members.add.discard')}
        />
      )}
    </Screen>
  );
}

function describeNamesError(names: string[], members: Member[], t: TFunction): string | undefined {
  if (names.length === 0) return t('members.add.noNames');
  if (names.length > MAX_MONITORS_PER_REQUEST)
    return t('members.add.tooMany', { maxCount: MAX_MONITORS_PER_REQUEST });
  if (!names.every((name) => hasLengthWithin(name, DISPLAY_NAME_LENGTH)))
    return t('members.nameLength', DISPLAY_NAME_LENGTH);

  const takenNames = members
    .filter(({ status }) => status !== 'deactivated')
    .map(({ displayName }) => displayName);
  const name = findRepeatedName(names, takenNames);
  return name && t('members.add.nameTaken', { name });
}
