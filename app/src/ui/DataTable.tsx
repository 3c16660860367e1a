import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from './Text';
import { useTextScale } from './text-scale';
import { colours, spacing } from './theme';

/** Text of up to this many characters stays on one line. */
const MAX_UNWRAPPED_LENGTH = 9;
/** A generous estimate, at normal text size. */
const CHARACTER_WIDTH = 9.5;
const LINE_BREAK_PATTERN = /[ \n-]/;
const MIN_COLUMN_WIDTH = 64;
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

  const cellStyles = columns.map((column) => {
    const width = Math.min(maxWidth, estimateMinWidth(column, items) * textScale);
    return [styles.cell, { width }, column.numeric ? styles.numeric : styles.text];
  });

  return (
    <ScrollView
      horizontal
      tabIndex={0}
      style={styles.viewport}
      contentContainerStyle={styles.table}
    >
      <View role="table" aria-label={label} style={styles.table}>
        <View role="row" style={[styles.row, styles.headingRow]}>
          {columns.map((column, index) => (
            <Text
              key={column.heading}
              role="columnheader"
              variant="label"
              style={cellStyles[index]}
            >
              {column.heading}
            </Text>
          ))}
        </View>
        {items.map((item) => (
          <View key={getKey(item)} role="row" style={styles.row}>
            {columns.map((column, index) => (
              <Text
                key={column.heading}
                role="cell"
                variant="caption"
                colour={colours.ink}
                style={cellStyles[index]}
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

/** Fits the column's longest word, so that no number breaks across lines. */
function estimateMinWidth<Item>({ heading, getText }: TableColumn<Item>, items: Item[]): number {
  const cells = items.map(getText);
  const words = [heading, ...cells].flatMap((text) => text.split(LINE_BREAK_PATTERN));
  const unwrappedLength = Math.min(findMaxLength(cells), MAX_UNWRAPPED_LENGTH);
  return Math.max(findMaxLength(words), unwrappedLength) * CHARACTER_WIDTH + 2 * spacing.sm;
}

function findMaxLength(texts: string[]): number {
  return texts.reduce((maxLength, text) => Math.max(maxLength, text.length), 0);
}

const styles = StyleSheet.create({
  viewport: { flexGrow: 0 },
  table: { flexGrow: 1 },
  row: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colours.dune },
  headingRow: { backgroundColor: colours.shallows },
  cell: { padding: spacing.sm, minWidth: MIN_COLUMN_WIDTH },
  text: { flexGrow: 2 },
  numeric: { flexGrow: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
