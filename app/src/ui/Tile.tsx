import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { colours, OUTLINED_STYLE, sizes, spacing } from './theme';
import { Touchable } from './Touchable';

interface TileProps {
  label: string;
  caption?: string;
  picture?: ReactNode;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox';
  selected?: boolean;
  /** For the one main action of a screen. */
  primary?: boolean;
  /** Shown in the top corner. */
  badge?: ReactNode;
}

/** A captioned picture to tap, for use in a `Grid`. */
export function Tile({
  label,
  caption,
  picture,
  onPress,
  role = 'button',
  selected = false,
  primary,
  badge,
}: TileProps) {
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={onPress}
      style={[
        styles.tile,
        !picture && styles.textOnly,
        primary && styles.primary,
        selected && styles.selected,
      ]}
    >
      {picture}
      <Text variant={picture && !primary ? 'label' : 'prompt'} align="center">
        {label}
      </Text>
      {caption ? (
        <Text variant="caption" align="center">
          {caption}
        </Text>
      ) : null}
      {selected || badge ? (
        <View style={styles.corner}>{selected ? <Icon icon={Check} /> : badge}</View>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...OUTLINED_STYLE,
    flexGrow: 1,
    minHeight: sizes.key,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  textOnly: { justifyContent: 'center' },
  primary: { backgroundColor: colours.accent, borderColor: colours.accentEdge },
  selected: { backgroundColor: colours.shallows, borderColor: colours.sea },
  corner: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
