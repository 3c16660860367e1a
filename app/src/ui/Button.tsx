import type { LucideIcon } from 'lucide-react-native';
import {
  ActivityIndicator,
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { colours, PRESSED_STYLE, sizes, spacing, tones } from './theme';

const PALETTES = {
  primary: {
    backgroundColor: colours.accent,
    borderColor: colours.accentEdge,
    colour: colours.ink,
  },
  secondary: {
    backgroundColor: colours.surface,
    borderColor: colours.outline,
    colour: colours.sea,
  },
  quiet: { backgroundColor: 'transparent', borderColor: 'transparent', colour: colours.sea },
  danger: {
    backgroundColor: colours.surface,
    borderColor: tones.danger.foreground,
    colour: tones.danger.foreground,
  },
  header: { backgroundColor: 'transparent', borderColor: 'transparent', colour: colours.surface },
};
const DISABLED_PALETTE = {
  backgroundColor: tones.neutral.background,
  borderColor: colours.dune,
  colour: colours.outline,
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** `primary` is for the one main action of a screen. */
  variant?: keyof typeof PALETTES;
  icon?: LucideIcon;
  /** `only` draws no text, and leaves `label` to screen readers. */
  iconPosition?: 'start' | 'end' | 'only';
  /** Replaces `label` for screen readers, where several buttons share one. */
  accessibilityLabel?: string;
  large?: boolean;
  disabled?: boolean;
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'secondary',
  icon,
  iconPosition = 'start',
  accessibilityLabel = label,
  large,
  disabled,
  busy,
  style,
}: ButtonProps) {
  const { colour, ...surface } = disabled ? DISABLED_PALETTE : PALETTES[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        styles[iconPosition],
        surface,
        large && styles.large,
        pressed && PRESSED_STYLE,
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colour} />
      ) : (
        icon && <Icon icon={icon} colour={colour} />
      )}
      {iconPosition !== 'only' && (
        <Text variant="strong" colour={colour} align="center">
          {label}
        </Text>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.target,
    minWidth: sizes.target,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: sizes.radius,
    borderWidth: sizes.border,
  },
  start: { flexDirection: 'row' },
  end: { flexDirection: 'row-reverse' },
  only: { paddingHorizontal: 0 },
  large: { minHeight: sizes.key },
});
