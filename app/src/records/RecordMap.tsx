import type { RecordPosition } from '@catch/domain/records/record';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COORDINATE_DECIMAL_PLACES } from '@catch/client/entry/gps';
import { useFormatters } from '../i18n/formatters';
import { useServices } from '../state/app-context';
import { Card, Column, Row } from '../ui/layout';
import { Notice } from '../ui/Notice';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { spacing } from '../ui/theme';
import { MAP_HEIGHT, PinMap } from './PinMap';

/** Where a record was made: a pin with its coordinates, or a warning if there was no fix. */
export function RecordMap({ position }: { position: RecordPosition }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { TileMap } = useServices();
  const { lat, lon, gpsAccuracyM, gpsStatus } = position;
  if (lat === undefined || lon === undefined) {
    return <Notice tone="warning" message={t('records.map.unavailable')} />;
  }

  const formatAngle = (angle: number, hemisphere: 'north' | 'south' | 'east' | 'west') =>
    t(`records.map.${hemisphere}`, {
      degrees: formatNumber(Math.abs(angle), COORDINATE_DECIMAL_PLACES),
    });
  const pinMap = <PinMap accuracyM={gpsAccuracyM} />;

  return (
    <Card gap="none" style={styles.card}>
      <View style={styles.map}>
        {TileMap ? (
          <TileMap lat={lat} lon={lon} accuracyM={gpsAccuracyM} fallback={pinMap} />
        ) : (
          pinMap
        )}
      </View>
      <Column gap="xs" style={styles.caption}>
        <Row wrap gap="none" style={styles.coordinates}>
          <Text variant="strong">{formatAngle(lat, lat < 0 ? 'south' : 'north')}</Text>
          <Text variant="strong">{formatAngle(lon, lon < 0 ? 'west' : 'east')}</Text>
        </Row>
        {gpsAccuracyM !== undefined && (
          <Text variant="caption">
            {t('records.map.accuracy', { metres: formatNumber(gpsAccuracyM, 0) })}
          </Text>
        )}
        {gpsStatus === 'low' && (
          <Tag tone="warning" icon={TriangleAlert} label={t('records.map.low')} />
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  map: { height: MAP_HEIGHT },
  coordinates: { columnGap: spacing.md },
  caption: { padding: spacing.md },
});
