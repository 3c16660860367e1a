import { hasProblemCode } from '@catch/client/errors';
import type { Report } from '@catch/domain/api/reports';
import { useRoute, type RouteProp } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';
import { useClient, useView } from '../../state/app-context';
import { EmptyState } from '../../ui/EmptyState';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { ReportView } from './ReportView';
import type { SummaryParams } from './routes';

/** What a share link opens, with or without a signed-in member. */
export function SharedReportScreen() {
  const { t } = useTranslation();
  const { api } = useClient();
  const isSignedIn = useView('activeProfile') !== undefined;
  const { token } = useRoute<RouteProp<SummaryParams, 'SharedReport'>>().params;
  const query = useQuery({
    queryKey: ['/shared-report', token],
    queryFn: () => api.sendPublicRequest<Report>('POST', '/shared-report', { token }),
  });
  const isRevoked = hasProblemCode(query.error, 'not_found');

  return (
    <Screen title={t('reports.shared.title')} kind={isSignedIn ? 'stacked' : 'root'} width="wide">
      {isRevoked ? (
        <EmptyState
          icon={Unlink}
          tone="warning"
          title={t('reports.shared.revokedTitle')}
          message={t('reports.shared.revokedMessage')}
        />
      ) : (
        <QueryState query={query}>
          {(report) => (
            <ReportView
              report={report}
              isShared
              emptyState={
                <EmptyState
                  icon={EyeOff}
                  title={t('reports.shared.tooFewTitle')}
                  message={t('reports.shared.tooFewMessage')}
                />
              }
            />
          )}
        </QueryState>
      )}
    </Screen>
  );
}
