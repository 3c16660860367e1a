import { LegendList } from '@legendapp/list/react-native';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from './theme';

const ESTIMATED_ROW_HEIGHT = 96;

interface ListProps<Item> {
  items: Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
  onEndReached?: () => void;
}

/** A virtualised list that fills a `Screen` whose `scrolls` is false. */
export function List<Item>(props: ListProps<Item>) {
  const isFocused = useIsFocused();
  const [firstVisibleIndex, setFirstVisibleIndex] = useState(0);
  // Hidden rows measure 0, so LegendList would mount every item in trying to fill its height.
  if (!isFocused) return null;
  return (
    <VisibleList {...props} initialIndex={firstVisibleIndex} onUnmount={setFirstVisibleIndex} />
  );
}

interface VisibleListProps<Item> extends ListProps<Item> {
  initialIndex: number;
  onUnmount: (firstVisibleIndex: number) => void;
}

function VisibleList<Item>({
  items,
  getKey,
  renderItem,
  header,
  footer,
  onEndReached,
  initialIndex,
  onUnmount,
}: VisibleListProps<Item>) {
  // An index of 0 would scroll past the header.
  const [initialScrollIndex] = useState(
    initialIndex > 0 && initialIndex < items.length ? initialIndex : undefined,
  );
  const firstVisibleIndexRef = useRef(initialScrollIndex ?? 0);
  useEffect(() => () => onUnmount(firstVisibleIndexRef.current), [onUnmount]);
  return (
    <LegendList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => <View style={styles.row}>{renderItem(item, index)}</View>}
      // Rows are memoised by item; this redraws them when what `renderItem` closes over changes.
      extraData={renderItem}
      recycleItems={false}
      estimatedItemSize={ESTIMATED_ROW_HEIGHT}
      ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
      ListFooterComponent={footer}
      onEndReached={onEndReached}
      initialScrollIndex={initialScrollIndex}
      onFirstVisibleItemChanged={({ index }) => {
        firstVisibleIndexRef.current = index;
      }}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { padding: spacing.lg },
  header: { paddingBottom: spacing.lg },
  row: { paddingBottom: spacing.sm },
});
