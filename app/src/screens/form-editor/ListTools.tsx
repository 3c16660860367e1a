/** Controls that the list of questions and a list of choices share. */
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Picture } from '../../pictures/Picture';
import { PictureListRow } from '../../records/PictureRow';
import { Button, type ButtonProps } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { getItemId, type FormItem } from './draft/items';
import { SearchableList } from './PagedList';
import { useFormText } from './use-form-text';

export function ToolButton(props: ButtonProps) {
  return <Button {...props} style={styles.toolButton} />;
}

export function OrderToggle({
  isOrdering,
  onChange,
}: {
  isOrdering: boolean;
  onChange: (isOrdering: boolean) => void;
}) {
  const { t } = useTranslation();
  return (
    <ToolButton
      icon={isOrdering ? Check : ArrowUpDown}
      label={isOrdering ? t('editor.done') : t('editor.list.order')}
      onPress={() => onChange(!isOrdering)}
    />
  );
}

interface RetiredItemsButtonProps<Item> {
  title: string;
  items: Item[];
  onRestore: (item: Item) => void;
}

export function RetiredItemsButton<Item extends FormItem>({
  title,
  items,
  onRestore,
}: RetiredItemsButtonProps<Item>) {
  const { t } = useTranslation();
  const { getName } = useFormText();
  const [isOpen, setIsOpen] = useState(false);
  if (items.length === 0) return null;

  function selectItem(item: Item) {
    setIsOpen(false);
    onRestore(item);
  }

  return (
    <>
      <ToolButton icon={ArchiveRestore} label={title} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Dialog title={title} onClose={() => setIsOpen(false)}>
          <Text>{t('editor.list.restoreHint')}</Text>
          <SearchableList
            items={items}
            getName={getName}
            renderItem={(item) => (
              <PictureListRow
                key={getItemId(item)}
                title={getName(item)}
                picture={<Picture name={item.icon} />}
                onPress={() => selectItem(item)}
              />
            )}
          />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toolButton: { flexGrow: 1, paddingHorizontal: spacing.md },
});
