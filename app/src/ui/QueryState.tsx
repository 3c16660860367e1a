import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { describeError, isConnectionError } from '../i18n/describe-error';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { colours, spacing } from './theme';

export function LoadingState() {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={colours.sea}
      style={styles.loading}
    />
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  const isOffline = isConnectionError(error);
  return (
    <EmptyState
      icon={isOffline ? WifiOff : CircleAlert}
      tone={isOffline ? 'warning' : 'danger'}
      title={isOffline ? t('common.noConnection') : t('common.failed')}
      message={describeError(error, t)}
    >
      <Button label={t('common.retry')} icon={RefreshCw} onPress={onRetry} />
    </EmptyState>
  );
}

interface QueryStateProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Draws a query's loading, offline and error states, and `children` once it has data. */
export function QueryState<Data>({ query, children }: QueryStateProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return <LoadingState />;
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, padding: spacing.xxl },
});
