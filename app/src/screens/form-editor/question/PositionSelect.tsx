import { useTranslation } from 'react-i18next';
import { Select } from '../../../ui/Select';
import type { FormItem } from '../draft/items';
import { getItemName } from '../draft/translations';

interface PositionSelectProps {
  items: FormItem[];
  item: FormItem;
  onMove: (index: number) => void;
}

/** Moves an item any distance, by naming the item that precedes it. */
export function PositionSelect({ items, item, onMove }: PositionSelectProps) {
  const { t, i18n } = useTranslation();
  const predecessorOptions = items
    .filter((otherItem) => otherItem !== item)
    .map((otherItem, index) => ({
      value: index + 1,
      label: getItemName(otherItem, i18n.language),
    }));
  return (
    <Select
      label={t('editor.list.predecessor')}
      options={[{ value: 0, label: t('editor.list.noPredecessor') }, ...predecessorOptions]}
      value={items.indexOf(item)}
      onChange={onMove}
    />
  );
}
