import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { OUTLINED_STYLE, sizes, spacing } from './theme';
import { Touchable } from './Touchable';

interface PickerButtonProps extends FieldProps {
  valueText: string;
  icon: LucideIcon;
  onPress: () => void;
}

/** A form field that shows its value and opens a picker. */
export function PickerButton({ label, hint, error, valueText, icon, onPress }: PickerButtonProps) {
  return (
    <Field label={label} hint={hint} error={error}>
      <Touchable aria-label={`${label}: ${valueText}`} onPress={onPress} style={styles.button}>
        <Text>{valueText}</Text>
        <Icon icon={icon} />
      </Touchable>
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
