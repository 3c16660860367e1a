import isEqual from 'fast-deep-equal';
import { getItemId, indexItems, subtractItems, type FormItem } from './items';

export interface ListDiff<Item> {
  added: Item[];
  retired: Item[];
  changed: { before: Item; after: Item }[];
  /** Whether the items that both lists have are in another order. */
  isReordered: boolean;
}

/** Compares two versions of a form's fields, or of a field's choices. */
export function diffItems<Item extends FormItem>(
  beforeItems: Item[],
  afterItems: Item[],
): ListDiff<Item> {
  const beforeById = indexItems(beforeItems);
  return {
    added: subtractItems(afterItems, beforeItems),
    retired: subtractItems(beforeItems, afterItems),
    changed: afterItems.flatMap((after) => {
      const before = beforeById.get(getItemId(after));
      return before && !isEqual(before, after) ? [{ before, after }] : [];
    }),
    isReordered: isReordered(beforeItems, afterItems),
  };
}

export function isReordered(beforeItems: FormItem[], afterItems: FormItem[]): boolean {
  return !isEqual(listSharedIds(beforeItems, afterItems), listSharedIds(afterItems, beforeItems));
}

function listSharedIds(items: FormItem[], otherItems: FormItem[]): string[] {
  const otherIds = new Set(otherItems.map(getItemId));
  return items.map(getItemId).filter((id) => otherIds.has(id));
}

export function countChanges(diff: ListDiff<FormItem>): number {
  return diff.added.length + diff.retired.length + diff.changed.length + Number(diff.isReordered);
}
