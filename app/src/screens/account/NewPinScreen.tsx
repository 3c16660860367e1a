import { PIN_LENGTH } from '@catch/domain/accounts';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PictureRow } from '../../records/PictureRow';
import { useClient, useProfile } from '../../state/app-context';
import { ErrorNotice, Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { Avatar } from './Avatar';
import { PinPad } from './PinPad';

interface NewPinScreenProps {
  kind?: 'stacked' | 'root';
  onPinSet?: () => Promise<void>;
}

export function NewPinScreen({ kind, onPinSet }: NewPinScreenProps) {
  const { t } = useTranslation();
  const { accounts } = useClient();
  const { id, member } = useProfile();
  const [firstEntry, setFirstEntry] = useState<string>();
  const [hasMismatch, setHasMismatch] = useState(false);
  const saving = useMutation({ mutationFn: (pin: string) => accounts.setPin(pin).then(onPinSet) });

  function acceptEntry(pin: string) {
    const isMismatch = firstEntry !== undefined && pin !== firstEntry;
    setHasMismatch(isMismatch);
    setFirstEntry(isMismatch ? undefined : pin);
    if (pin === firstEntry) saving.mutate(pin);
  }

  return (
    <Screen kind={kind} title={t('account.choosePin')}>
      <PictureRow picture={<Avatar profileId={id} />}>
        <Text variant="strong">
          {firstEntry === undefined
            ? t('account.newPinPrompt', { name: member.displayName, length: PIN_LENGTH })
            : t('account.repeatPin')}
        </Text>
      </PictureRow>
      {hasMismatch && <Notice tone="danger" message={t('account.pinMismatch')} />}
      <ErrorNotice error={saving.error} />
      <PinPad onComplete={acceptEntry} />
    </Screen>
  );
}

/** Shown instead of Home for a member without a PIN on a shared device. */
export function RequiredPinScreen() {
  return <NewPinScreen kind="root" />;
}

export function LockWithNewPinScreen() {
  const { accounts } = useClient();
  return <NewPinScreen onPinSet={() => accounts.lockDevice()} />;
}
