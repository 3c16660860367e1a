import type { LucideIcon } from 'lucide-react-native';
import { useState } from 'react';
import { useServerMutation } from '../state/server-data';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/Dialog';

interface ConfirmedActionProps {
  label: string;
  accessibilityLabel?: string;
  icon?: LucideIcon;
  /** Of the dialog. The default is the button's accessible name. */
  title?: string;
  /** Says what will happen. */
  message: string;
  destructive?: boolean;
  sendChange: () => Promise<unknown>;
  onSuccess?: () => void;
}

/** A button that asks before it changes something on the server. */
export function ConfirmedAction({
  label,
  accessibilityLabel = label,
  icon,
  title = accessibilityLabel,
  message,
  destructive,
  sendChange,
  onSuccess,
}: ConfirmedActionProps) {
  // Fixed when the dialog opens, because the props change as soon as open queries are fetched again.
  const [question, setQuestion] = useState<{
    title: string;
    confirmLabel: string;
    message: string;
    destructive?: boolean;
  }>();
  const change = useServerMutation(sendChange);

  function openDialog() {
    change.reset();
    setQuestion({ title, confirmLabel: label, message, destructive });
  }

  function finishChange() {
    setQuestion(undefined);
    onSuccess?.();
  }

  return (
    <>
      <Button
        label={label}
        accessibilityLabel={accessibilityLabel}
        icon={icon}
        variant={destructive ? 'danger' : 'secondary'}
        onPress={openDialog}
      />
      {question && (
        <ConfirmDialog
          {...question}
          busy={change.isPending}
          error={change.error}
          onConfirm={() => change.mutate(undefined, { onSuccess: finishChange })}
          onClose={() => setQuestion(undefined)}
        />
      )}
    </>
  );
}
