import { hasProblemCode } from '@catch/client/errors';
import { MAX_MESSAGE_LENGTH } from '@catch/domain/records/record';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { GuardedDialog } from '../../editing/GuardedDialog';
import { useServerMutation } from '../../state/server-data';
import { Button } from '../../ui/Button';
import { ErrorNotice, Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';

interface MessageDialogProps {
  title: string;
  description: string;
  fieldLabel: string;
  submitLabel: string;
  initialText?: string;
  sendMessage: (text: string) => Promise<unknown>;
  /** Called once the server has taken the change. */
  onSent: () => void;
  /** Called once the newest version of a record that was in conflict has been loaded. */
  onReloaded?: () => void;
  onClose: () => void;
}

/** Asks for the reason or answer that goes with a change to records, and sends the change. */
export function MessageDialog({
  initialText = '',
  onClose,
  onReloaded = onClose,
  ...props
}: MessageDialogProps) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const [text, setText] = useState(initialText);
  const mutation = useServerMutation(props.sendMessage);

  return (
    <GuardedDialog title={props.title} isChanged={text !== initialText} onClose={onClose}>
      <Text>{props.description}</Text>
      <TextField
        multiline
        label={props.fieldLabel}
        value={text}
        maxLength={MAX_MESSAGE_LENGTH}
        onChangeText={setText}
      />
      {hasProblemCode(mutation.error, 'conflict') ? (
        <Notice tone="warning" message={t('review.conflict.message')}>
          <Button
            label={t('review.conflict.reload')}
            onPress={() => void queryClient.invalidateQueries().then(onReloaded)}
          />
        </Notice>
      ) : (
        <>
          <ErrorNotice error={mutation.error} />
          <Button
            label={props.submitLabel}
            variant="primary"
            disabled={text.trim() === ''}
            busy={mutation.isPending}
            onPress={() => mutation.mutate(text.trim(), { onSuccess: props.onSent })}
          />
        </>
      )}
    </GuardedDialog>
  );
}
