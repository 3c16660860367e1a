import type { LucideIcon } from 'lucide-react-native';
import { useState } from 'react';
import { useServerMutation } from '../../state/server-data';
import { Button } from '../../ui/Button';
import { ConfirmDialog } from '../../ui/Dialog';

interface ConfirmedActionProps {
  label: string;
  icon: LucideIcon;
  /** Says what will happen. */
  message: string;
  destructive?: boolean;
  sendChange: () => Promise<unknown>;
  onSuccess?: () => void;
}

/** A button that asks before it changes something on the server. */
export function ConfirmedAction({
  label,
  icon,
  message,
  destructive,
  sendChange,
  onSuccess,
}: ConfirmedActionProps) {
  // Fixed when the dialog opens, because the props change as soon as the member is fetched again.
  const [question, setQuestion] = useState<{
    title: string;
    message: string;
    destructive?: boolean;
  }>();
  const change = useServerMutation(sendChange);

  function openDialog() {
    change.reset();
    setQuestion({ title: label, message, destructive });
  }

  function finishChange() {
    setQuestion(undefined);
    onSuccess?.();
  }

  return (
    <>
      <Button
        label={label}
        icon={icon}
        variant={destructive ? 'danger' : 'secondary'}
        onPress={openDialog}
      />
      {question && (
        <ConfirmDialog
          {...question}
          confirmLabel={question.title}
          busy={change.isPending}
          error={change.error}
          onConfirm={() => change.mutate(undefined, { onSuccess: finishChange })}
          onClose={() => setQuestion(undefined)}
        />
      )}
    </>
  );
}
