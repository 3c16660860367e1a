import { useEffect, useState } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

/** Android's value. */
const DOUBLE_TAP_TIMEOUT_MS = 300;

/**
 * Takes the second tap of a double tap: it covers `area`, or else its whole parent, for a moment
 * after it mounts. A new `key` starts it again.
 */
export function TapShield({ area }: { area?: ViewStyle }) {
  const [isExpired, setIsExpired] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsExpired(true), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  if (isExpired) return null;
  return (
    <View
      collapsable={false}
      // Leaves the focus in the page's text field.
      onPointerDown={(event) => event.preventDefault()}
      style={area ? [styles.area, area] : StyleSheet.absoluteFill}
    />
  );
}

const styles = StyleSheet.create({
  area: { position: 'absolute' },
});
