import type { RecordDetail } from '@catch/domain/api/records';
import type { FieldDef } from '@catch/domain/forms/form';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../i18n/formatters';
import { Card, Column } from '../../ui/layout';
import { Heading, Text } from '../../ui/Text';
import { colours, spacing } from '../../ui/theme';
import { useChangeText } from './use-change-text';

interface RecordHistoryProps {
  record: RecordDetail;
  fields: FieldDef[];
  authorName: string;
}

export function RecordHistory({ record, fields, authorName }: RecordHistoryProps) {
  const { t } = useTranslation();
  const { describeChanges } = useChangeText(fields);
  return (
    <Card>
      <Heading aria-level={2}>{t('review.history.title')}</Heading>
      <HistoryItem
        title={t('review.history.received', { name: authorName })}
        instant={record.serverReceivedAt}
      />
      {record.history.map(({ action, actorName, changedAt, before, after, reason }, index) => (
        <HistoryItem
          key={index}
          title={t(`review.history.actions.${action}`, { name: actorName })}
          instant={changedAt}
        >
          {before &&
            after &&
            describeChanges(before, after).map((text, textIndex) => (
              <Text key={textIndex} variant="caption" colour={colours.ink}>
                {text}
              </Text>
            ))}
          {reason !== undefined && (
            <Text variant="caption">{t('review.history.quote', { text: reason })}</Text>
          )}
        </HistoryItem>
      ))}
    </Card>
  );
}

function HistoryItem({
  title,
  instant,
  children,
}: {
  title: string;
  instant: string;
  children?: ReactNode;
}) {
  const { formatDateTime } = useFormatters();
  return (
    <Column gap="xs" style={styles.item}>
      <Text variant="caption">{formatDateTime(instant)}</Text>
      <Text variant="label">{title}</Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  item: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colours.dune },
});
