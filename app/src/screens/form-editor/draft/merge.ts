/**
 * Three-way merge of two edits of one form, down to a single translation of a single choice.
 * Where both changed the same value, the local one is kept.
 */
import type { Choice, FieldDef } from '@catch/domain/forms/form';
import isEqual from 'fast-deep-equal';
import { isReordered } from './diff';
import { getItemId, indexItems, interleaveItems, omitUndefined, type FormItem } from './items';

type MergeItem<Item> = (base: Item | undefined, local: Item, remote: Item) => Item;

export function mergeFields(base: FieldDef[], local: FieldDef[], remote: FieldDef[]): FieldDef[] {
  return mergeLists(base, local, remote, mergeField);
}

/** Returns the keys of the fields that both sides changed, in different ways. */
export function findConflictKeys(
  base: FieldDef[],
  local: FieldDef[],
  remote: FieldDef[],
): string[] {
  const [baseByKey, localByKey, remoteByKey] = [
    indexItems(base),
    indexItems(local),
    indexItems(remote),
  ];
  return [...new Set([...localByKey.keys(), ...remoteByKey.keys()])].filter(
    (key) =>
      !isEqual(localByKey.get(key), baseByKey.get(key)) &&
      !isEqual(remoteByKey.get(key), baseByKey.get(key)) &&
      !isEqual(localByKey.get(key), remoteByKey.get(key)),
  );
}

function mergeLists<Item extends FormItem>(
  base: Item[],
  local: Item[],
  remote: Item[],
  mergeItem: MergeItem<Item>,
): Item[] {
  const [baseById, localById, remoteById] = [
    indexItems(base),
    indexItems(local),
    indexItems(remote),
  ];
  const orderedItems = isReordered(base, local)
    ? interleaveItems(local, remote)
    : interleaveItems(remote, local);
  return orderedItems.map(getItemId).flatMap((id) => {
    const localItem = localById.get(id);
    const remoteItem = remoteById.get(id);
    if (localItem && remoteItem) return [mergeItem(baseById.get(id), localItem, remoteItem)];
    const keptItem = mergeValue(baseById.get(id), localItem, remoteItem);
    return keptItem ? [keptItem] : [];
  });
}

function mergeField(base: FieldDef | undefined, local: FieldDef, remote: FieldDef): FieldDef {
  const field = {
    ...mergeProperties(base, local, remote),
    labels: mergeProperties(base?.labels, local.labels, remote.labels),
    prompts: mergeProperties(base?.prompts, local.prompts, remote.prompts),
  };
  if (!local.choices || !remote.choices) return field;
  return {
    ...field,
    choices: mergeLists(base?.choices ?? [], local.choices, remote.choices, mergeChoice),
  };
}

function mergeChoice(base: Choice | undefined, local: Choice, remote: Choice): Choice {
  return {
    ...mergeProperties(base, local, remote),
    labels: mergeProperties(base?.labels, local.labels, remote.labels),
  };
}

function mergeProperties<Value extends object>(
  base: Value | undefined,
  local: Value,
  remote: Value,
): Value {
  const merged: Value = { ...remote, ...local };
  for (const name of Object.keys(merged) as (keyof Value)[]) {
    merged[name] = mergeValue(base?.[name], local[name], remote[name]);
  }
  return omitUndefined(merged);
}

function mergeValue<Value>(base: Value | undefined, local: Value, remote: Value): Value {
  return isEqual(base, local) ? remote : local;
}
