import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { sizes, spacing, tones, type Tone } from './theme';

const ICON_SIZE = 18;

/** A status as shape, word and colour together. */
export function Tag({
  label,
  icon,
  tone = 'neutral',
}: {
  label: string;
  icon?: LucideIcon;
  tone?: Tone;
}) {
  const { foreground, background } = tones[tone];
  return (
    <Row gap="xs" style={[styles.tag, { backgroundColor: background }]}>
      {icon && <Icon icon={icon} colour={foreground} size={ICON_SIZE} />}
      <Text variant="label" colour={foreground}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: {
    alignSelf: 'flex-start',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: sizes.radius,
  },
});
