import { LegendList } from '@legendapp/list/react-native';
import type { ReactElement } from 'react';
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
export function List<Item>({
  items,
  getKey,
  renderItem,
  header,
  footer,
  onEndReached,
}: ListProps<Item>) {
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
