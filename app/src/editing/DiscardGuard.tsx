import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { ConfirmDialog } from '../ui/Dialog';

/** While mounted, asks before the screen is left. */
export function DiscardGuard(question: { title: string; message: string; confirmLabel: string }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(true, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <ConfirmDialog
      {...question}
      destructive
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(undefined)}
    />
  );
}
