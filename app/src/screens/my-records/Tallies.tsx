import type { Tally } from '@catch/client/model';
import { useFocusEffect } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Sun from 'lucide-react-native/icons/sun';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../i18n/formatters';
import { useClient } from '../../state/app-context';
import { Grid } from '../../ui/Grid';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import { QueryState } from '../../ui/QueryState';
import { Text } from '../../ui/Text';
import { colours, sizes, spacing } from '../../ui/theme';
import { useRecordsQuery } from './use-records-query';

/** The monitor's own totals for today and this month. */
export function Tallies() {
  const { t } = useTranslation();
  const { records } = useClient();
  const query = useRecordsQuery(['tallies'], () => records.getTallies());
  const { refetch } = query;
  // The tab stays mounted overnight, when "today" changes although no record does.
  useFocusEffect(useCallback(() => void refetch(), [refetch]));

  return (
    <QueryState query={query}>
      {({ today, month }) => (
        <Grid minColumnWidth={140} maxColumnCount={2}>
          <TallyCard icon={Sun} label={t('records.today')} tally={today} />
          <TallyCard icon={CalendarDays} label={t('records.thisMonth')} tally={month} />
        </Grid>
      )}
    </QueryState>
  );
}

function TallyCard({ icon, label, tally }: { icon: LucideIcon; label: string; tally: Tally }) {
  const { t } = useTranslation();
  const { formatWeight } = useFormatters();
  return (
    <Column accessible gap="xs" testID="tally" style={styles.card}>
      <Row gap="sm">
        <Icon icon={icon} />
        <Text variant="label" colour={colours.sea}>
          {label}
        </Text>
      </Row>
      <Text variant="prompt">{formatWeight(tally.totalWeightKg, 1)}</Text>
      <Text variant="caption">{t('records.recordCount', { count: tally.recordCount })}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    padding: spacing.md,
    borderRadius: sizes.radius,
    backgroundColor: colours.shallows,
  },
});
