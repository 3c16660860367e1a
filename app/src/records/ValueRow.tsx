import { Row } from '../ui/layout';
import { Text } from '../ui/Text';

export function ValueRow({ label, value }: { label: string; value: string }) {
  return (
    <Row wrap gap="xs" justify="space-between">
      <Text variant="caption">{label}</Text>
      <Text variant="strong">{value}</Text>
    </Row>
  );
}
