import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from './Text';
import { useTextScale } from './text-scale';
import { colours, spacing } from './theme';

const MIN_COLUMN_WIDTHS = { numeric: 84, text: 124 };
const MAX_COLUMN_FRACTION = 0.62;

export interface TableColumn<Item> {
  heading: string;
  getText: (item: Item) => string;
  /** Aligns the column to the right. */
  numeric?: boolean;
}

interface DataTableProps<Item> {
  label: string;
  columns: TableColumn<Item>[];
  items: Item[];
  getKey: (item: Item) => string;
}

/** A short read-only table. It scrolls sideways where its columns do not fit. */
export function DataTable<Item>({ label, columns, items, getKey }: DataTableProps<Item>) {
  const textScale = useTextScale();
  // Part of the next column stays in sight, to show that the table scrolls.
  const maxWidth = useWindowDimensions().width * MAX_COLUMN_FRACTION;

  function getCellStyle({ numeric }: TableColumn<Item>) {
    const width = Math.min(maxWidth, MIN_COLUMN_WIDTHS[numeric ? 'numeric' : 'text'] * textScale);
    return [styles.cell, { width, flexGrow: width }, numeric && styles.numeric];
  }

  return (
    <ScrollView
      horizontal
      tabIndex={0}
      style={styles.viewport}
      contentContainerStyle={styles.table}
    >
      <View role="table" aria-label={label} style={styles.table}>
        <View role="row" style={[styles.row, styles.headingRow]}>
          {columns.map((column) => (
            <Text
              key={column.heading}
              role="columnheader"
              variant="label"
              style={getCellStyle(column)}
            >
              {column.heading}
            </Text>
          ))}
        </View>
        {items.map((item) => (
          <View key={getKey(item)} role="row" style={styles.row}>
            {columns.map((column) => (
              <Text
                key={column.heading}
                role="cell"
                variant="caption"
                colour={colours.ink}
                style={getCellStyle(column)}
              >
                {column.getText(item)}
              </Text>
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  viewport: { flexGrow: 0 },
  table: { flexGrow: 1 },
  row: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colours.dune },
  headingRow: { backgroundColor: colours.shallows },
  cell: { padding: spacing.sm },
  numeric: { textAlign: 'right', fontVariant: ['tabular-nums'] },
});
