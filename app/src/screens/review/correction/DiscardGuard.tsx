import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../ui/Dialog';

/** While mounted, asks before the screen is left. */
export function DiscardGuard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(true, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <ConfirmDialog
      destructive
      title={t('review.correction.discardTitle')}
      message={t('review.correction.discardMessage')}
      confirmLabel={t('review.correction.discard')}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(undefined)}
    />
  );
}
