import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { Card, Column, Row } from '../ui/layout';
import { Heading, Text } from '../ui/Text';
import { useTextScale } from '../ui/text-scale';

const MIN_CARD_WIDTH = 440;

interface ChartCardProps {
  title: string;
  /** States the unit, the period or what is left out. */
  caption?: string;
  /** Takes a row of its own. */
  isFullWidth?: boolean;
  children: ReactNode;
}

export function ChartCard({ title, caption, isFullWidth = false, children }: ChartCardProps) {
  const minWidth = MIN_CARD_WIDTH * useTextScale();
  return (
    <Card style={[styles.card, { flexBasis: isFullWidth ? '100%' : minWidth }]}>
      <Column gap="xs">
        <Heading aria-level={2}>{title}</Heading>
        {caption ? <Text variant="caption">{caption}</Text> : null}
      </Column>
      {children}
    </Card>
  );
}

/** Sets cards side by side where they fit. It measures nothing, so it also reflows on paper. */
export function ChartCardRow(props: ViewProps) {
  return <Row wrap align="stretch" gap="lg" {...props} />;
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexShrink: 1 },
});
