import type { LucideIcon } from 'lucide-react-native';
import { Pressable, StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { Column } from './layout';
import { Text } from './Text';
import { OUTLINED_STYLE, PRESSED_STYLE, sizes, spacing } from './theme';

interface PickerButtonProps {
  label: string;
  valueText: string;
  icon: LucideIcon;
  onPress: () => void;
}

/** A form field that shows its value and opens a picker. */
export function PickerButton({ label, valueText, icon, onPress }: PickerButtonProps) {
  return (
    <Column gap="xs">
      <Text variant="label">{label}</Text>
      <Pressable
        role="button"
        aria-label={`${label}: ${valueText}`}
        onPress={onPress}
        style={({ pressed }) => [styles.button, pressed && PRESSED_STYLE]}
      >
        <Text>{valueText}</Text>
        <Icon icon={icon} />
      </Pressable>
    </Column>
  );
}

const styles = StyleSheet.create({
  button: {
    ...OUTLINED_STYLE,
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
});
