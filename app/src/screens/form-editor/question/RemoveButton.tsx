import { isFixedKey } from '@catch/domain/forms/fixed-fields';
import Archive from 'lucide-react-native/icons/archive';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/Button';
import { ConfirmDialog } from '../../../ui/Dialog';
import type { FormItem } from '../draft/items';
import { getItemName } from '../draft/translations';

interface RemoveButtonProps {
  item: FormItem;
  /** A published item is retired, and can be restored. Any other is deleted. */
  isPublished: boolean;
  onRemove: () => void;
}

export function RemoveButton({ item, isPublished, onRemove }: RemoveButtonProps) {
  const { t, i18n } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const label = isPublished ? t('editor.remove.retire') : t('common.delete');
  const isFixed = 'key' in item && isFixedKey(item.key);
  const retireMessage = isFixed
    ? t('editor.remove.retireFixedMessage')
    : t('editor.remove.retireMessage');

  function confirmRemoval() {
    setIsConfirming(false);
    onRemove();
  }

  return (
    <>
      <Button
        variant="danger"
        icon={isPublished ? Archive : Trash}
        label={label}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          destructive
          title={getItemName(item, i18n.language)}
          message={isPublished ? retireMessage : t('editor.remove.deleteMessage')}
          confirmLabel={label}
          onConfirm={confirmRemoval}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
