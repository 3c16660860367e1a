import { StyleSheet, View } from 'react-native';
import { Picture } from '../pictures/Picture';
import { Column, Row } from '../ui/layout';
import { Text } from '../ui/Text';
import { useTextScale } from '../ui/text-scale';
import { colours, sizes, spacing, type TextVariant } from '../ui/theme';

/** More bars than this are better read from a table. */
export const MAX_RANKED_COUNT = 10;

/** With less room than this, a bar moves below its picture. */
const MIN_BAR_WIDTH = 140;

const APPEARANCES = {
  normal: { pictureSize: sizes.picture, barHeight: spacing.md, variant: 'label', gap: 'sm' },
  large: { pictureSize: 1.5 * sizes.picture, barHeight: spacing.xl, variant: 'heading', gap: 'lg' },
} as const;

export interface RankedItem {
  key: string;
  label: string;
  picture?: string;
  value: number;
  valueText: string;
}

interface RankedBarsProps {
  label: string;
  items: RankedItem[];
  /** `large` is for showing to a group of people. */
  size?: keyof typeof APPEARANCES;
}

/** A horizontal bar chart whose names wrap above their bars, where a chart's axis would cut them. */
export function RankedBars({ label, items, size = 'normal' }: RankedBarsProps) {
  const { pictureSize, barHeight, variant, gap } = APPEARANCES[size];
  const flexBasis = MIN_BAR_WIDTH * useTextScale();
  const maxValue = Math.max(...items.map((item) => item.value));
  const getPercentage = (value: number) => (maxValue > 0 ? (100 * value) / maxValue : 0);
  return (
    <Column role="list" aria-label={label} gap={gap}>
      {items.map((item) => (
        <Row key={item.key} role="listitem" wrap style={styles.wrapping}>
          {item.picture ? <Picture name={item.picture} size={pictureSize} /> : null}
          <Column gap="xs" style={[styles.figures, { flexBasis }]}>
            <BarLabel item={item} variant={variant} />
            <View style={styles.track}>
              <View
                style={[styles.bar, { height: barHeight, width: `${getPercentage(item.value)}%` }]}
              />
            </View>
          </Column>
        </Row>
      ))}
    </Column>
  );
}

export function BarLabel({ item, variant }: { item: RankedItem; variant: TextVariant }) {
  return (
    <Row wrap justify="space-between" style={styles.wrapping}>
      <Text variant={variant}>{item.label}</Text>
      <Text variant={variant} colour={colours.inkMuted}>
        {item.valueText}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  wrapping: { rowGap: 0 },
  figures: { flexGrow: 1, maxWidth: '100%' },
  track: { backgroundColor: colours.shallows },
  bar: { backgroundColor: colours.lagoon },
});
