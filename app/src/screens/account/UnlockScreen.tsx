import { SECOND_MS } from '@catch/domain/time';
import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient, useView } from '../../state/app-context';
import { Button } from '../../ui/Button';
import { ConfirmDialog } from '../../ui/Dialog';
import { EmptyState } from '../../ui/EmptyState';
import { Row } from '../../ui/layout';
import { ErrorNotice, Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { Avatar } from './Avatar';
import { PinPad } from './PinPad';

export type UnlockParams = { profileId: string };

export function UnlockScreen() {
  const { t } = useTranslation();
  const { profileId } = useRoute<RouteProp<{ Unlock: UnlockParams }>>().params;
  const { accounts } = useClient();
  const member = useView('profiles').find((profile) => profile.id === profileId)?.member;
  const [secondsLeft, setSecondsLeft] = useCountdown();
  const unlocking = useMutation({
    mutationFn: (pin: string) => accounts.unlockProfile(profileId, pin),
    onSuccess(result) {
      if (result.outcome !== 'unlocked') setSecondsLeft(Math.ceil(result.retryAfterMs / SECOND_MS));
    },
  });

  return (
    <Screen title={member?.displayName ?? t('account.enterPin')}>
      {secondsLeft > 0 ? (
        <EmptyState
          icon={Hourglass}
          tone="warning"
          title={t('account.wrongPin')}
          message={t('account.pinDelay', { count: secondsLeft })}
        />
      ) : (
        <>
          <Row>
            <Avatar profileId={profileId} />
            <Text variant="prompt">{t('account.enterPin')}</Text>
          </Row>
          {unlocking.data?.outcome === 'wrong_pin' && (
            <Notice tone="danger" message={t('account.wrongPin')} />
          )}
          <ErrorNotice error={unlocking.error} />
          <PinPad onComplete={unlocking.mutate} />
        </>
      )}
      <ForgotPinButton hasEmail={Boolean(member?.email)} />
    </Screen>
  );
}

function useCountdown() {
  const [secondsLeft, setSecondsLeft] = useState(0);
  useEffect(() => {
    if (secondsLeft === 0) return undefined;
    const timer = setTimeout(() => setSecondsLeft(secondsLeft - 1), SECOND_MS);
    return () => clearTimeout(timer);
  }, [secondsLeft]);
  return [secondsLeft, setSecondsLeft] as const;
}

function ForgotPinButton({ hasEmail }: { hasEmail: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);

  function openRecovery() {
    setIsOpen(false);
    if (hasEmail) navigation.navigate('AnotherAccount');
    else navigation.navigate('Redeem');
  }

  return (
    <>
      <Button label={t('account.forgotPin')} variant="quiet" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ConfirmDialog
          title={t('account.forgotPin')}
          message={hasEmail ? t('account.signInToResetPin') : t('account.askForCard')}
          confirmLabel={hasEmail ? t('account.signIn') : t('account.haveCode')}
          onConfirm={openRecovery}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
