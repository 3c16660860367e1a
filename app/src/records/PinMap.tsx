import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';
import { useFormatters } from '../i18n/formatters';
import { Text } from '../ui/Text';
import { colours, spacing } from '../ui/theme';
import { getScaleLengthM } from './map-scale';

export const MAP_HEIGHT = 160;
const CENTRE = MAP_HEIGHT / 2;
const SCALE_BAR_WIDTH = 64;
/** Its tip is at the origin. */
const PIN_PATH = 'M0 0C-5-10-13-16-13-26a13 13 0 0 1 26 0C13-16 5-10 0 0Z';

/** A pin, its accuracy circle and a scale bar, without map tiles. */
export function PinMap({ accuracyM = 0 }: { accuracyM: number | undefined }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const scaleLengthM = getScaleLengthM(accuracyM);

  return (
    <View aria-hidden style={styles.map}>
      <Svg
        width={MAP_HEIGHT}
        height={MAP_HEIGHT}
        viewBox={`${-CENTRE} ${-CENTRE} ${MAP_HEIGHT} ${MAP_HEIGHT}`}
      >
        <Circle
          r={(SCALE_BAR_WIDTH * accuracyM) / scaleLengthM}
          fill={colours.lagoon}
          fillOpacity={0.2}
          stroke={colours.lagoon}
          strokeWidth={2}
        />
        <Path d={PIN_PATH} fill={colours.sea} />
        <Circle cy={-26} r={5} fill={colours.surface} />
      </Svg>
      <View style={styles.scale}>
        <Text variant="small">
          {t('records.map.scale', { metres: formatNumber(scaleLengthM) })}
        </Text>
        <View style={styles.scaleBar} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { height: MAP_HEIGHT, alignItems: 'center', backgroundColor: colours.shallows },
  scale: { position: 'absolute', left: spacing.md, bottom: spacing.md },
  scaleBar: {
    width: SCALE_BAR_WIDTH,
    height: spacing.sm,
    borderColor: colours.sea,
    borderWidth: 2,
    borderTopWidth: 0,
  },
});
