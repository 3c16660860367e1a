import type { Report, ReportFilters, ReportNames } from '@catch/domain/api/reports';
import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalogue, useProfile } from '../../state/app-context';
import { buildPath, useCachedServerQuery } from '../../state/server-data';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Notice } from '../../ui/Notice';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { CachedNotice } from './CachedNotice';
import { ReportFilterFields } from './ReportFilterFields';
import { ReportView } from './ReportView';
import type { SummaryParams } from './routes';
import { ShareDialog } from './ShareDialog';
import { useReportText, type ReportText } from './use-report-text';

/** The filters are the route's params, so a browser's address holds them. */
export function ReportsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<SummaryParams, 'Reports'>>();
  const filters: ReportFilters = useRoute<RouteProp<SummaryParams, 'Reports'>>().params ?? {};
  const query = useCachedServerQuery<Report>(buildPath('/reports', filters), 'report');
  const names = useFilterNames(query.data?.reply);
  const text = useReportText({ names, currency: useProfile().organisation.currency });
  const isReversed = filters.from && filters.to && filters.from > filters.to;

  return (
    <Screen title={t('reports.title')} width="wide">
      <ReportFilterFields
        filters={filters}
        names={names}
        text={text}
        onChange={(change) => navigation.setParams(change)}
      />
      {isReversed ? (
        <Notice tone="warning" message={t('reports.filters.reversed')} />
      ) : (
        <>
          <CachedNotice query={query} message={t('reports.cached')} />
          <QueryState query={query}>
            {({ reply }) => <AdminReport report={reply} text={text} />}
          </QueryState>
        </>
      )}
    </Screen>
  );
}

/** Only a report lists the gears of every form version. They are kept while the next one loads. */
function useFilterNames(report: Report | undefined): ReportNames {
  const { sites, species } = useCatalogue();
  const [gears, setGears] = useState<ReportNames['gears']>([]);
  if (report && report.names.gears !== gears) setGears(report.names.gears);
  return { sites, species, gears };
}

function AdminReport({ report, text }: { report: Report; text: ReportText }) {
  const { t } = useTranslation();
  const [isSharing, setIsSharing] = useState(false);
  return (
    <>
      <ReportView
        report={report}
        emptyState={
          <EmptyState
            icon={SearchX}
            title={t('reports.emptyTitle')}
            message={t('reports.emptyMessage')}
          />
        }
        actions={
          <Button
            label={t('reports.share.open')}
            variant="primary"
            icon={Share2}
            onPress={() => setIsSharing(true)}
          />
        }
      />
      {isSharing && <ShareDialog report={report} text={text} onClose={() => setIsSharing(false)} />}
    </>
  );
}
