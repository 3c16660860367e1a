/** List operations that fields and choices share. */
import type { Choice, FieldDef } from '@catch/domain/forms/form';

export type FormItem = FieldDef | Choice;

export function getItemId(item: FormItem): string {
  return 'key' in item ? item.key : item.value;
}

export function indexItems<Item extends FormItem>(items: Item[]): Map<string, Item> {
  return new Map(items.map((item) => [getItemId(item), item]));
}

/** A property that `changes` sets to undefined is deleted, as it would be by JSON. */
export function updateItem<Item extends FormItem>(
  items: Item[],
  id: string,
  changes: Partial<Item>,
): Item[] {
  return items.map((item) =>
    getItemId(item) === id ? omitUndefined({ ...item, ...changes }) : item,
  );
}

export function removeItem<Item extends FormItem>(items: Item[], id: string): Item[] {
  return items.filter((item) => getItemId(item) !== id);
}

export function insertItem<Item>(items: Item[], item: Item, index: number): Item[] {
  return [...items.slice(0, index), item, ...items.slice(index)];
}

/** `index` is the item's index in the result. */
export function moveItem<Item extends FormItem>(items: Item[], id: string, index: number): Item[] {
  const item = items.find((candidate) => getItemId(candidate) === id);
  return item ? insertItem(removeItem(items, id), item, index) : items;
}

/** Returns those of `items` whose ids are not in `excludedItems`. */
export function subtractItems<Item extends FormItem>(
  items: Item[],
  excludedItems: FormItem[],
): Item[] {
  const excludedIds = new Set(excludedItems.map(getItemId));
  return items.filter((item) => !excludedIds.has(getItemId(item)));
}

/** Adds the `otherItems` that `items` lacks, each after its predecessor in `otherItems`. */
export function interleaveItems<Item extends FormItem>(items: Item[], otherItems: Item[]): Item[] {
  const runsById = new Map(items.map((item) => [getItemId(item), [item]]));
  const leadingRun: Item[] = [];
  let currentRun = leadingRun;
  for (const item of otherItems) {
    const run = runsById.get(getItemId(item));
    if (run) currentRun = run;
    else currentRun.push(item);
  }
  return [leadingRun, ...runsById.values()].flat();
}

/** Puts `item` where `baseItems` has it, or at `fallbackIndex` if it was retired before them. */
export function restoreItem<Item extends FormItem>(
  items: Item[],
  item: Item,
  baseItems: Item[],
  fallbackIndex = items.length,
): Item[] {
  if (!indexItems(baseItems).has(getItemId(item))) return insertItem(items, item, fallbackIndex);
  const keptIds = new Set([...items, item].map(getItemId));
  return interleaveItems(
    items,
    baseItems.filter((baseItem) => keptIds.has(getItemId(baseItem))),
  );
}

export function omitUndefined<Value extends object>(value: Value): Value {
  const entries = Object.entries(value).filter(([, property]) => property !== undefined);
  return Object.fromEntries(entries) as Value;
}
