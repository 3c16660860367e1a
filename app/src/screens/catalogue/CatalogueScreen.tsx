import type { LucideIcon } from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PictureListRow } from '../../records/PictureRow';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { Tag } from '../../ui/Tag';
import { CatalogueList } from './CatalogueList';

interface CatalogueScreenProps<Item> {
  title: string;
  addLabel: string;
  emptyTitle: string;
  emptyIcon: LucideIcon;
  items: Item[];
  getSearchText: (item: Item) => string;
  describeItem: (item: Item) => { title: string; subtitle?: string };
  renderPicture: (item: Item) => ReactNode;
  onAdd: () => void;
  onEdit: (item: Item) => void;
  onImport: () => void;
  /** Buttons after Import. */
  extraActions?: ReactNode;
  /** The open dialog, if any. */
  children: ReactNode;
}

/** The screen of the organisation's sites, or of its species. */
export function CatalogueScreen<Item extends { id: string; active: boolean }>({
  title,
  addLabel,
  emptyTitle,
  emptyIcon,
  items,
  getSearchText,
  describeItem,
  renderPicture,
  onAdd,
  onEdit,
  onImport,
  extraActions,
  children,
}: CatalogueScreenProps<Item>) {
  const { t } = useTranslation();
  return (
    <Screen
      title={title}
      width="wide"
      scrolls={false}
      footer={<Button variant="primary" icon={Plus} label={addLabel} onPress={onAdd} />}
    >
      <CatalogueList
        items={items}
        getSearchText={getSearchText}
        actions={
          <>
            <Button icon={FileUp} label={t('catalogue.import.open')} onPress={onImport} />
            {extraActions}
          </>
        }
        emptyState={
          <EmptyState icon={emptyIcon} title={emptyTitle} message={t('catalogue.emptyHint')} />
        }
        renderItem={(item) => (
          <PictureListRow
            {...describeItem(item)}
            picture={renderPicture(item)}
            onPress={() => onEdit(item)}
          >
            {!item.active && <RetiredTag />}
          </PictureListRow>
        )}
      />
      {children}
    </Screen>
  );
}

export function RetiredTag() {
  const { t } = useTranslation();
  return <Tag icon={Archive} label={t('catalogue.retired')} />;
}
