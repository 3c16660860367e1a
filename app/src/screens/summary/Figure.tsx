import { StyleSheet, type ViewProps } from 'react-native';
import { Card, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useTextScale } from '../../ui/text-scale';
import { colours, spacing } from '../../ui/theme';

const MIN_WIDTH = 150;
/** A generous estimate for the `prompt` text variant. */
const CHARACTER_WIDTH = 14;

interface FigureProps {
  label: string;
  valueText: string;
  notes: string[];
}

/** A headline number. */
export function Figure({ label, valueText, notes }: FigureProps) {
  const flexBasis =
    Math.max(MIN_WIDTH, valueText.length * CHARACTER_WIDTH + 2 * spacing.md) * useTextScale();
  return (
    <Card role="group" aria-label={label} gap="xs" style={[styles.figure, { flexBasis }]}>
      <Text variant="prompt" colour={colours.sea}>
        {valueText}
      </Text>
      <Text variant="label">{label}</Text>
      {notes.map((note) => (
        <Text key={note} variant="caption">
          {note}
        </Text>
      ))}
    </Card>
  );
}

export function FigureRow(props: ViewProps) {
  return <Row wrap align="stretch" gap="sm" style={styles.row} {...props} />;
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, flexShrink: 1, padding: spacing.md },
  row: { width: '100%' },
});
