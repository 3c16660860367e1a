import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Picture } from '../pictures/Picture';
import { Column, Row } from '../ui/layout';
import { Text } from '../ui/Text';
import { sizes } from '../ui/theme';
import { computeTicks } from './axis';
import { BarLabel, type RankedItem } from './RankedBars';

const MAX_PICTURE_SIZE = 1.5 * sizes.picture;
const MIN_UNIT_VALUE = 0.01;

interface PictogramProps {
  label: string;
  items: (RankedItem & { note: string })[];
  picture: string;
  /** Formats the value that one picture stands for. */
  formatUnit: (value: number) => string;
}

/** A bar chart whose bars are rows of pictures, which can be counted without reading. */
export function Pictogram({ label, items, picture, formatUnit }: PictogramProps) {
  const [pictureSize, setPictureSize] = useState<number>(sizes.picture);
  const ticks = computeTicks(Math.max(...items.map((item) => item.value)), MIN_UNIT_VALUE);
  const unitValue = ticks[1]!;

  function fitPictures(width: number) {
    // A screen hidden behind another measures 0.
    if (width > 0) setPictureSize(Math.min(MAX_PICTURE_SIZE, width / (ticks.length - 1)));
  }

  return (
    <Column onLayout={({ nativeEvent }) => fitPictures(nativeEvent.layout.width)}>
      <Row aria-hidden gap="sm">
        <Picture name={picture} />
        <Text variant="heading">{`= ${formatUnit(unitValue)}`}</Text>
      </Row>
      <Column role="list" aria-label={label} gap="lg">
        {items.map((item) => (
          <View key={item.key} role="listitem">
            <BarLabel item={item} variant="heading" />
            <Text variant="caption">{item.note}</Text>
            <View style={[styles.bar, { width: (pictureSize * item.value) / unitValue }]}>
              {ticks
                .filter((tick) => tick < item.value)
                .map((tick) => (
                  <View key={tick}>
                    <Picture name={picture} size={pictureSize} />
                  </View>
                ))}
            </View>
          </View>
        ))}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', overflow: 'hidden' },
});
