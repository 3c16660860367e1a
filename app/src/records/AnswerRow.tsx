import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Picture } from '../pictures/Picture';
import { Icon } from '../ui/Icon';
import { Column } from '../ui/layout';
import { Text } from '../ui/Text';
import { useIsCompact } from '../ui/text-scale';
import { colours, sizes, spacing } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

export const SMALL_PICTURE_SIZE = 40;

interface AnswerRowProps {
  picture: string;
  label: string;
  value?: string;
  /** Makes the row a button that changes the answer. */
  onPress?: () => void;
  /** Shown below the value. It must hold no control of its own. */
  children?: ReactNode;
}

export function AnswerRow({ picture, label, value, onPress, children }: AnswerRowProps) {
  const isCompact = useIsCompact();
  const editIcon = onPress && <Icon icon={Pencil} colour={colours.outline} />;
  const content = (
    <>
      <Column gap="xs" align="center">
        <Picture name={picture} size={SMALL_PICTURE_SIZE} />
        {isCompact && editIcon}
      </Column>
      <Column fill gap="none">
        <Text variant="caption">{label}</Text>
        {value ? <Text variant="strong">{value}</Text> : null}
        {children}
      </Column>
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
      {!isCompact && editIcon}
    </Touchable>
  );
}

/** A card of `AnswerRow`s, divided by rules. */
export function AnswerList({ children }: { children: ReactNode }) {
  return <View style={styles.list}>{children}</View>;
}

const styles = StyleSheet.create({
  list: {
    gap: 1,
    backgroundColor: colours.dune,
    borderColor: colours.dune,
    borderWidth: 1,
    borderRadius: sizes.radius,
    overflow: 'hidden',
  },
  row: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colours.surface,
  },
});
