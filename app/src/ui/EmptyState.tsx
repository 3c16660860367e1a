import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconDisc } from './Icon';
import { Column } from './layout';
import { Heading, Text } from './Text';
import { colours, spacing, type Tone } from './theme';

const DISC_SIZE = 96;

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  /** Says what to do next. */
  message?: string;
  children?: ReactNode;
}

export function EmptyState({ icon, tone, title, message, children }: EmptyStateProps) {
  return (
    <Column align="center" justify="center" gap="lg" style={styles.state}>
      <IconDisc icon={icon} tone={tone} size={DISC_SIZE} />
      <Heading align="center">{title}</Heading>
      {message !== undefined && (
        <Text align="center" colour={colours.inkMuted}>
          {message}
        </Text>
      )}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, paddingVertical: spacing.xxl, paddingHorizontal: spacing.lg },
});
