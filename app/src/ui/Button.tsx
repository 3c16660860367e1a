import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { Icon } from './Icon';
import { Text } from './Text';
import { colours, sizes, spacing, tones } from './theme';
import { Touchable } from './Touchable';

const CONTENT_COLOURS = {
  primary: colours.ink,
  secondary: colours.sea,
  quiet: colours.sea,
  danger: tones.danger.foreground,
  header: colours.surface,
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** `primary` is for the one main action of a screen. */
  variant?: keyof typeof CONTENT_COLOURS;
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

/** A new `onPress` alone does not render it again. */
export function Button({ onPress, ...props }: ButtonProps) {
  return <MemoisedButton {...props} onPress={useLatestCallback(onPress)} />;
}

const MemoisedButton = memo(function MemoisedButton({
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
  const colour = disabled ? colours.outline : CONTENT_COLOURS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[
        styles.button,
        styles[iconPosition],
        disabled ? styles.disabled : styles[variant],
        large && styles.large,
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
    </Touchable>
  );
});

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
  primary: { backgroundColor: colours.accent, borderColor: colours.accentEdge },
  secondary: { backgroundColor: colours.surface, borderColor: colours.outline },
  quiet: { borderColor: 'transparent' },
  danger: { backgroundColor: colours.surface, borderColor: tones.danger.foreground },
  header: { borderColor: 'transparent' },
  disabled: { backgroundColor: tones.neutral.background, borderColor: colours.dune },
  start: { flexDirection: 'row' },
  end: { flexDirection: 'row-reverse' },
  only: { paddingHorizontal: 0 },
  large: { minHeight: sizes.key },
});
