import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GuardedDialog } from '../../editing/GuardedDialog';
import { Button } from '../../ui/Button';
import { ErrorNotice } from '../../ui/Notice';
import { Text } from '../../ui/Text';

interface EditDialogProps {
  title: string;
  isChanged: boolean;
  /** Undefined for an item that is not stored yet. */
  isActive: boolean | undefined;
  saving: { isPending: boolean; error: unknown };
  onSave: (change: { active?: boolean }) => void;
  onClose: () => void;
  children: ReactNode;
}

/** The frame of a site's or species' form: it saves, retires, restores and guards typed text. */
export function EditDialog({
  title,
  isChanged,
  isActive,
  saving,
  onSave,
  onClose,
  children,
}: EditDialogProps) {
  const { t } = useTranslation();
  return (
    <GuardedDialog title={title} isChanged={isChanged} onClose={onClose}>
      {children}
      <ErrorNotice error={saving.error} />
      <Button
        variant="primary"
        icon={Check}
        label={t('common.save')}
        busy={saving.isPending}
        onPress={() => onSave({})}
      />
      {isActive !== undefined && (
        <>
          <Button
            icon={isActive ? Archive : ArchiveRestore}
            label={isActive ? t('catalogue.retire') : t('catalogue.restore')}
            disabled={saving.isPending}
            onPress={() => onSave({ active: !isActive })}
          />
          <Text variant="caption">{t('catalogue.retireHint')}</Text>
        </>
      )}
    </GuardedDialog>
  );
}
