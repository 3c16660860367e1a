import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { Pressable, StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { colours, OUTLINED_STYLE, PRESSED_STYLE, sizes, spacing } from './theme';

const MARKS = {
  radio: { selected: CircleCheck, unselected: Circle },
  checkbox: { selected: SquareCheck, unselected: Square },
};

interface OptionProps {
  label: string;
  role: keyof typeof MARKS;
  selected: boolean;
  onPress: () => void;
  /** Draws the mark alone, and leaves `label` to screen readers. */
  hidesLabel?: boolean;
}

/** A radio button or checkbox with its label. */
export function Option({ label, role, selected, onPress, hidesLabel }: OptionProps) {
  const colour = selected ? colours.surface : colours.sea;
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={selected}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.option,
        selected && styles.selected,
        hidesLabel && styles.markOnly,
        pressed && PRESSED_STYLE,
      ]}
    >
      <Icon icon={MARKS[role][selected ? 'selected' : 'unselected']} colour={colour} />
      {!hidesLabel && (
        <Text variant="label" colour={colour}>
          {label}
        </Text>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  option: {
    ...OUTLINED_STYLE,
    minHeight: sizes.target,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  selected: { backgroundColor: colours.sea, borderColor: colours.sea },
  markOnly: { width: sizes.target, justifyContent: 'center' },
});
