import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../state/app-context';
import { Button } from '../../ui/Button';
import { ConfirmDialog } from '../../ui/Dialog';
import { Column, Row } from '../../ui/layout';
import { useIsCompact } from '../../ui/text-scale';

export function EditActions({ recordId }: { recordId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { records } = useClient();
  const isCompact = useIsCompact();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({
    mutationFn: () => records.deleteRecord(recordId),
    onSuccess: () => navigation.goBack(),
  });

  return (
    <>
      <Row gap="sm" align="stretch">
        <Button
          variant="danger"
          icon={Trash}
          iconPosition={isCompact ? 'only' : 'start'}
          label={t('common.delete')}
          onPress={() => setIsConfirming(true)}
        />
        <Column fill>
          <Button
            variant="primary"
            icon={Pencil}
            label={t('common.edit')}
            onPress={() => navigation.navigate('NewRecord', { recordId })}
          />
        </Column>
      </Row>
      {isConfirming && (
        <ConfirmDialog
          destructive
          title={t('records.detail.deleteTitle')}
          message={t('records.detail.deleteMessage')}
          confirmLabel={t('common.delete')}
          busy={deletion.isPending}
          error={deletion.error}
          onConfirm={deletion.mutate}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
