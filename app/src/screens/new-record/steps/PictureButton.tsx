import { Pressable, StyleSheet } from 'react-native';
import { Picture } from '../../../pictures/Picture';
import { SMALL_PICTURE_SIZE } from '../../../records/AnswerRow';
import { Text } from '../../../ui/Text';
import { colours, OUTLINED_STYLE, PRESSED_STYLE, sizes, spacing } from '../../../ui/theme';

interface PictureButtonProps {
  picture: string;
  label: string;
  accessibilityLabel?: string;
  /** Marks something that is already in the record. */
  filled?: boolean;
  onPress: () => void;
}

export function PictureButton({
  picture,
  label,
  accessibilityLabel,
  filled,
  onPress,
}: PictureButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, filled && styles.filled, pressed && PRESSED_STYLE]}
    >
      <Picture name={picture} size={SMALL_PICTURE_SIZE} />
      <Text variant="label" colour={colours.sea}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...OUTLINED_STYLE,
    flexGrow: 1,
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  filled: { backgroundColor: colours.shallows, borderColor: colours.sea },
});
