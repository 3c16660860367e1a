import type { Aggregates } from '@catch/domain/api/summary';
import type { Organisation } from '@catch/domain/api/members';
import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import FileChartColumn from 'lucide-react-native/icons/file-chart-column';
import Moon from 'lucide-react-native/icons/moon';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/formatters';
import { useClient, useProfile } from '../../state/app-context';
import { buildPath, useCachedServerQuery, useServerMutation } from '../../state/server-data';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Card } from '../../ui/layout';
import { ErrorNotice } from '../../ui/Notice';
import { Option } from '../../ui/Option';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { CachedNotice } from './CachedNotice';
import { summariseRecentDays, SUMMARY_DAY_COUNT } from './chart-series';
import { SummaryCharts } from './SummaryCharts';

export function SummaryScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const path = buildPath('/aggregates', { lastDays: SUMMARY_DAY_COUNT });
  const query = useCachedServerQuery<Aggregates>(path, 'aggregates');
  return (
    <Screen
      title={t('summary.title')}
      width="wide"
      footer={
        <Button
          label={t('summary.openReports')}
          variant="primary"
          icon={FileChartColumn}
          onPress={() => navigation.navigate('Reports')}
        />
      }
    >
      <CachedNotice query={query} message={t('summary.cached')} />
      <QueryState query={query}>{({ reply }) => <SummaryContent aggregates={reply} />}</QueryState>
      <ResultsSwitch />
    </Screen>
  );
}

function SummaryContent({ aggregates }: { aggregates: Aggregates }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  if (aggregates.asOf === null)
    return (
      <EmptyState icon={Moon} title={t('summary.noRunTitle')} message={t('summary.noRunMessage')} />
    );
  const totals = summariseRecentDays(aggregates, aggregates.asOf);
  return (
    <>
      <Text variant="strong">{t('summary.asOf', { date: formatDate(aggregates.asOf) })}</Text>
      {totals.total.recordCount > 0 ? (
        <SummaryCharts {...totals} />
      ) : (
        <EmptyState
          icon={ChartColumn}
          title={t('summary.noRecordsTitle')}
          message={t('summary.noRecordsMessage')}
        />
      )}
    </>
  );
}

function ResultsSwitch() {
  const { t } = useTranslation();
  const { api } = useClient();
  const { organisation } = useProfile();
  const change = useServerMutation((sharesResults: boolean) =>
    api.sendRequest<Organisation>('PATCH', '/organisation', { sharesResults }),
  );
  // The profile follows only at the next successful sync.
  const { sharesResults } = change.data ?? organisation;
  return (
    <Card>
      <Option
        role="checkbox"
        label={t('summary.sharesResults')}
        selected={sharesResults}
        onPress={() => change.mutate(!sharesResults)}
      />
      <Text variant="caption">{t('summary.sharesResultsHint')}</Text>
      <ErrorNotice error={change.error} />
    </Card>
  );
}
