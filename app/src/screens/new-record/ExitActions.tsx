import CirclePause from 'lucide-react-native/icons/circle-pause';
import X from 'lucide-react-native/icons/x';
import { memo, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/Button';
import { ConfirmDialog } from '../../ui/Dialog';
import { useIsCompact } from '../../ui/text-scale';
import { spacing } from '../../ui/theme';
import { useGuardedAction } from './DoubleTapGuard';

interface ExitActionsProps {
  isEdit: boolean;
  /** Discarding would lose something, so it needs confirmation. */
  hasContent: boolean;
  onPark: () => void;
  onDiscard: () => void;
}

export const ExitActions = memo(function ExitActions({
  isEdit,
  hasContent,
  onPark,
  onDiscard,
}: ExitActionsProps) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  // Deferred, so that the page after the first answer does not wait for the button.
  const canPark = useDeferredValue(hasContent && !isEdit);
  const [isConfirming, setIsConfirming] = useState(false);
  const cancelDiscard = useGuardedAction(() => setIsConfirming(false));

  function confirmDiscard() {
    setIsConfirming(false);
    onDiscard();
  }

  return (
    <>
      {canPark && (
        <Button
          variant="header"
          icon={CirclePause}
          iconPosition={isCompact ? 'only' : 'start'}
          label={t('entry.parked.action')}
          onPress={onPark}
          style={styles.parkButton}
        />
      )}
      <Button
        variant="header"
        icon={X}
        iconPosition="only"
        label={t('entry.discard.action')}
        onPress={hasContent ? () => setIsConfirming(true) : onDiscard}
      />
      {isConfirming && (
        <ConfirmDialog
          destructive
          title={isEdit ? t('entry.discard.editTitle') : t('entry.discard.title')}
          message={t('entry.discard.message')}
          confirmLabel={t('entry.discard.action')}
          onConfirm={confirmDiscard}
          onClose={cancelDiscard}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  // Stacked, so that the title keeps one line and the page does not move when the button appears.
  parkButton: {
    flexDirection: 'column',
    gap: 0,
    paddingVertical: 0,
    paddingHorizontal: spacing.xs,
  },
});
