import type { UseQueryResult } from '@tanstack/react-query';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useView } from '../../state/app-context';
import type { CachedReply } from '../../state/server-data';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';

interface CachedNoticeProps {
  query: UseQueryResult<CachedReply<unknown>>;
  message: string;
}

/** Shown while `query` holds the device's copy. It asks the server again when the network returns. */
export function CachedNotice({ query: { data, refetch, isFetching }, message }: CachedNoticeProps) {
  const { t } = useTranslation();
  const { isOnline } = useView('device');
  const isCached = data?.isCached ?? false;
  useEffect(() => {
    if (isCached && isOnline) void refetch();
  }, [isCached, isOnline, refetch]);

  if (!isCached) return null;
  return (
    <Notice icon={WifiOff} message={message}>
      <Button
        label={t('common.retry')}
        icon={RefreshCw}
        busy={isFetching}
        onPress={() => void refetch()}
      />
    </Notice>
  );
}
