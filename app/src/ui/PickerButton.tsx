import type { LucideIcon } from 'lucide-react-native';
import { Pressable, StyleSheet } from 'react-native';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { OUTLINED_STYLE, PRESSED_STYLE, sizes, spacing } from './theme';

interface PickerButtonProps extends FieldProps {
  valueText: string;
  icon: LucideIcon;
  onPress: () => void;
}

/** A form field that shows its value and opens a picker. */
export function PickerButton({ label, hint, error, valueText, icon, onPress }: PickerButtonProps) {
  return (
    <Field label={label} hint={hint} error={error}>
      <Pressable
        role="button"
        aria-label={`${label}: ${valueText}`}
        onPress={onPress}
        style={({ pressed }) => [styles.button, pressed && PRESSED_STYLE]}
      >
        <Text>{valueText}</Text>
        <Icon icon={icon} />
      </Pressable>
    </Field>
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
