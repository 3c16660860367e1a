import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Text } from '../ui/Text';

type GuardedDialogProps = ComponentProps<typeof Dialog> & { isChanged: boolean };

/** A dialog that asks before it closes while `isChanged`. */
export function GuardedDialog({ isChanged, onClose, ...dialogProps }: GuardedDialogProps) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  // Both states use one Dialog, because iOS cannot present a modal while it dismisses another.
  if (isConfirming) {
    return (
      <Dialog title={t('catalogue.discardTitle')} onClose={() => setIsConfirming(false)}>
        <Text>{t('catalogue.discardMessage')}</Text>
        <Button variant="danger" label={t('catalogue.discard')} onPress={onClose} />
        <Button label={t('common.cancel')} onPress={() => setIsConfirming(false)} />
      </Dialog>
    );
  }
  return <Dialog {...dialogProps} onClose={isChanged ? () => setIsConfirming(true) : onClose} />;
}
