import CircleCheck from 'lucide-react-native/icons/circle-check';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { colours, OUTLINED_STYLE, sizes, spacing } from './theme';
import { Touchable } from './Touchable';

const SELECTED_MARKS = { radio: CircleCheck, checkbox: SquareCheck };

interface OptionProps {
  label: string;
  role: keyof typeof SELECTED_MARKS;
  selected: boolean;
  onPress: () => void;
  /** Draws the mark alone, and leaves `label` to screen readers. */
  hidesLabel?: boolean;
}

/** A radio button or checkbox with its label. */
export function Option({ label, role, selected, onPress, hidesLabel }: OptionProps) {
  const colour = selected ? colours.surface : colours.sea;
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={selected}
      onPress={onPress}
      style={[styles.option, selected && styles.selected, hidesLabel && styles.markOnly]}
    >
      {selected ? (
        <Icon icon={SELECTED_MARKS[role]} colour={colour} />
      ) : (
        <View style={[styles.emptyMark, styles[role]]} />
      )}
      {!hidesLabel && (
        <Text variant="label" colour={colour}>
          {label}
        </Text>
      )}
    </Touchable>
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
  // The outline of the icons, as a view, which costs a fraction of an SVG.
  emptyMark: { width: 22, height: 22, margin: 1, borderWidth: 2, borderColor: colours.sea },
  radio: { borderRadius: 11 },
  checkbox: { borderRadius: 3 },
  markOnly: { width: sizes.target, justifyContent: 'center' },
});
