import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { colours, sizes, spacing, type Spacing } from './theme';

interface LayoutProps extends ViewProps {
  gap?: Spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space of its parent. */
  fill?: boolean;
}

export function Column({ gap = 'md', align, justify, fill, style, ...props }: LayoutProps) {
  const alignment = [align && { alignItems: align }, justify && { justifyContent: justify }];
  return <View style={[gapStyles[gap], fill && styles.fill, style, alignment]} {...props} />;
}

export function Row({ wrap, style, ...props }: LayoutProps & { wrap?: boolean }) {
  return <Column style={[styles.row, wrap && styles.wrap, style]} {...props} />;
}

export function Card({ style, ...props }: LayoutProps) {
  return <Column style={[styles.card, style]} {...props} />;
}

export function Divider() {
  return <View style={styles.divider} />;
}

const gapStyles = StyleSheet.create(
  Object.fromEntries(Object.entries(spacing).map(([name, gap]) => [name, { gap }])),
);

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  wrap: { flexWrap: 'wrap' },
  card: {
    backgroundColor: colours.surface,
    borderColor: colours.dune,
    borderWidth: 1,
    borderRadius: sizes.radius,
    padding: spacing.lg,
  },
  divider: { height: 1, backgroundColor: colours.dune },
});
