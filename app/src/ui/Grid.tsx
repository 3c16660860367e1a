import { Children, isValidElement, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTextScale } from './text-scale';
import { contentWidths, spacing } from './theme';

interface GridProps {
  /** At normal text size; larger text gets fewer columns. */
  minColumnWidth: number;
  maxColumnCount?: number;
  children: ReactNode;
}

/** Lays its children out in as many equal columns as fit. */
export function Grid({ minColumnWidth, maxColumnCount = 6, children }: GridProps) {
  // The estimate suits a grid that spans the page, so most grids never reflow after measuring.
  const pageWidth = Math.min(useWindowDimensions().width, contentWidths.narrow);
  const [width, setWidth] = useState(pageWidth - 2 * (spacing.lg - spacing.xs));
  const fittingCount = Math.floor(width / (minColumnWidth * useTextScale()));
  const columnCount = Math.max(1, Math.min(maxColumnCount, fittingCount));
  // Rounded down, because a row that exceeds 100% by a rounding error wraps.
  const cellWidth = `${Math.floor(10_000 / columnCount) / 100}%` as const;

  return (
    <View
      style={styles.grid}
      // A screen hidden behind another measures 0.
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View key={child.key} style={[styles.cell, { width: cellWidth }]}>
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
});
