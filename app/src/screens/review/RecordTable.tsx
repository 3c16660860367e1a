import type { ListedRecord } from '@catch/domain/api/records';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { colours, sizes, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { RecordTags } from './RecordTags';
import type { RecordSummary } from './use-record-summary';

const TEXT_COLUMNS = ['time', 'site', 'member', 'species', 'weight'] as const;
const COLUMNS = [...TEXT_COLUMNS, 'flags'] as const;

interface RecordTableProps {
  records: ListedRecord[];
  summariseRecord: (record: ListedRecord) => RecordSummary;
  onOpen: (record: ListedRecord) => void;
}

export function RecordTable({ records, summariseRecord, onOpen }: RecordTableProps) {
  const { t } = useTranslation();
  return (
    <Card role="table" aria-label={t('review.list.title')} gap="none" style={styles.table}>
      <View role="row" style={styles.headingRow}>
        {COLUMNS.map((column) => (
          <Text
            key={column}
            role="columnheader"
            variant="label"
            style={[styles.cell, styles[column]]}
          >
            {t(`review.list.columns.${column}`)}
          </Text>
        ))}
      </View>
      {records.map((record) => (
        <TableRow
          key={record.id}
          record={record}
          summary={summariseRecord(record)}
          onOpen={onOpen}
        />
      ))}
    </Card>
  );
}

interface TableRowProps extends Pick<RecordTableProps, 'onOpen'> {
  record: ListedRecord;
  summary: RecordSummary;
}

function TableRow({ record, summary, onOpen }: TableRowProps) {
  return (
    <Touchable
      role="row"
      testID="admin-record-row"
      onPress={() => onOpen(record)}
      style={styles.row}
    >
      {TEXT_COLUMNS.map((column) => (
        <Text
          key={column}
          role="cell"
          variant={column === 'time' || column === 'weight' ? 'label' : 'caption'}
          colour={column === 'time' ? colours.sea : colours.ink}
          style={[styles.cell, styles[column]]}
        >
          {summary[column]}
        </Text>
      ))}
      <View role="cell" style={[styles.cell, styles.flags]}>
        <RecordTags record={record} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  table: { padding: 0, overflow: 'hidden' },
  headingRow: {
    flexDirection: 'row',
    paddingVertical: spacing.sm,
    backgroundColor: colours.shallows,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.target,
    borderTopWidth: 1,
    borderTopColor: colours.dune,
  },
  cell: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  time: { flex: 5.5 },
  site: { flex: 5 },
  member: { flex: 5 },
  species: { flex: 7 },
  weight: { flex: 4, textAlign: 'right', fontVariant: ['tabular-nums'] },
  flags: { flex: 6.5 },
});
