import { useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { encode } from 'uqr';
import { colours } from '../../ui/theme';

/** The blank margin, in modules. The card's own spacing supplies the rest of the standard's four. */
const QUIET_ZONE_MODULES = 2;

export function QrCodeView({ text, label, size }: { text: string; label: string; size: number }) {
  const modules = useMemo(
    () => encode(text, { ecc: 'M', border: QUIET_ZONE_MODULES }).data,
    [text],
  );
  const path = modules
    .flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')))
    .join('');
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={size} height={size} viewBox={`0 0 ${modules.length} ${modules.length}`}>
        <Path d={path} fill={colours.ink} />
      </Svg>
    </View>
  );
}
