import { StyleSheet } from 'react-native';
import { Picture } from '../../../pictures/Picture';
import { SMALL_PICTURE_SIZE } from '../../../records/AnswerRow';
import { Text } from '../../../ui/Text';
import { colours, OUTLINED_STYLE, sizes, spacing } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';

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
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={[styles.button, filled && styles.filled]}
    >
      <Picture name={picture} size={SMALL_PICTURE_SIZE} />
      <Text variant="label" colour={colours.sea}>
        {label}
      </Text>
    </Touchable>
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
