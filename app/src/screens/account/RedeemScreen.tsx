import { hasProblemCode } from '@catch/client/errors';
import { hasLengthWithin, PASSWORD_LENGTH } from '@catch/domain/accounts';
import { isLanguage } from '@catch/domain/languages';
import { StackActions, useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import IdCard from 'lucide-react-native/icons/id-card';
import Server from 'lucide-react-native/icons/server';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PictureRow } from '../../records/PictureRow';
import { useClient, useView } from '../../state/app-context';
import { Button } from '../../ui/Button';
import { IconDisc } from '../../ui/Icon';
import { ErrorNotice, Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { NewPasswordField } from './credential-fields';
import { NewPinScreen } from './NewPinScreen';
import { useSubmission } from './use-submission';

/** The query of a card's or mail's link. */
export type RedeemParams =
  { code?: string; server?: string; kind?: string; lang?: string } | undefined;

export function RedeemScreen() {
  const { params } = useRoute<RouteProp<{ Redeem: RedeemParams }>>();
  const activeProfile = useView('activeProfile');
  useLinkedLanguage(params?.lang);
  // The code may add a second member, so the active one sets a PIN first.
  if (activeProfile && !activeProfile.hasPin) return <NewPinScreen />;
  return <RedeemForm key={params?.code} link={params ?? {}} />;
}

/** Switches to the link's language, unless that would change an unlocked member's own. */
function useLinkedLanguage(language = ''): void {
  const { device, views } = useClient();
  useEffect(() => {
    if (!isLanguage(language) || views.activeProfile.getSnapshot()) return;
    // If the write fails, the screen stays usable in its current language.
    device.setLanguage(language).catch(() => undefined);
  }, [device, views, language]);
}

function RedeemForm({ link }: { link: NonNullable<RedeemParams> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { accounts, views } = useClient();
  const { serverUrl } = useView('device');
  const [code, setCode] = useState(link.code ?? '');
  const [password, setPassword] = useState('');
  const [needsPassword, setNeedsPassword] = useState(link.kind === 'mail');
  const hasCode = code.trim() !== '';
  const isLinkedCode = hasCode && code === link.code;
  // A link's server receives only the link's own code, never one that the user types.
  const linkedServerUrl = isLinkedCode ? link.server : undefined;

  function getPrompt() {
    if (!isLinkedCode) return t('account.codePrompt');
    return needsPassword ? t('account.linkedCodePasswordPrompt') : t('account.linkedCodePrompt');
  }

  async function redeemCode() {
    const earlierProfileId = views.activeProfile.getSnapshot()?.id;
    try {
      await accounts.redeemCode({
        code,
        password: needsPassword ? password : undefined,
        serverUrl: linkedServerUrl,
      });
    } catch (error) {
      if (!hasProblemCode(error, 'password_required')) throw error;
      setNeedsPassword(true);
      return;
    }
    // A change of profile closes this screen by itself.
    if (views.activeProfile.getSnapshot()?.id === earlierProfileId)
      navigation.dispatch(StackActions.popToTop());
  }

  const { submitForm, showsErrors, isPending, error } = useSubmission(
    hasCode && (!needsPassword || hasLengthWithin(password, PASSWORD_LENGTH)),
    redeemCode,
  );

  return (
    <Screen
      title={t('account.haveCode')}
      footer={
        <Button
          label={t('account.join')}
          variant="primary"
          large
          busy={isPending}
          onPress={submitForm}
        />
      }
    >
      <PictureRow picture={<IconDisc icon={IdCard} />}>
        <Text variant="strong">{getPrompt()}</Text>
      </PictureRow>
      <TextField
        label={t('account.code')}
        value={code}
        onChangeText={setCode}
        onSubmitEditing={submitForm}
        error={showsErrors && !hasCode ? t('account.codePrompt') : undefined}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
      />
      {needsPassword && (
        <NewPasswordField
          value={password}
          onChangeText={setPassword}
          onSubmitEditing={submitForm}
          showsError={showsErrors}
        />
      )}
      {linkedServerUrl !== undefined && linkedServerUrl !== serverUrl && (
        <Notice icon={Server} message={t('account.linkedServer', { server: linkedServerUrl })} />
      )}
      <ErrorNotice error={error} />
    </Screen>
  );
}
