import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { Column } from './layout';
import { Text } from './Text';
import { colours, OUTLINED_STYLE, sizes, spacing } from './theme';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** A picture or icon. */
  leading?: ReactNode;
  onPress: () => void;
  testID?: string;
  /** Shown below the subtitle. It must hold no control of its own. */
  children?: ReactNode;
}

/** A row that opens something. */
export function ListRow({ title, subtitle, leading, onPress, testID, children }: ListRowProps) {
  return (
    <Touchable testID={testID} onPress={onPress} style={styles.row}>
      {leading}
      <Column fill gap="xs">
        <Text variant="strong">{title}</Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        {children}
      </Column>
      <Icon icon={ChevronRight} colour={colours.outline} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    ...OUTLINED_STYLE,
    borderWidth: 1,
    minHeight: sizes.key,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
});
