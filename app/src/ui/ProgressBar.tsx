import { StyleSheet, View } from 'react-native';
import { colours, spacing } from './theme';

/** `fraction` runs from 0 to 1. */
export function ProgressBar({
  label,
  fraction,
  colour = colours.lagoon,
}: {
  label: string;
  fraction: number;
  colour?: string;
}) {
  const percent = Math.round(100 * Math.min(1, Math.max(0, fraction)));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={{ width: `${percent}%`, backgroundColor: colour }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: spacing.sm, flexDirection: 'row', backgroundColor: colours.dune },
});
