import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useClient, useProfile } from '../../state/app-context';

/** Reads from the device's database, and reads again whenever the member's records change. */
export function useRecordsQuery<Data>(queryKey: string[], readData: () => Promise<Data>) {
  const { views } = useClient();
  const query = useQuery({
    queryKey: ['device', useProfile().id, ...queryKey],
    queryFn: readData,
    gcTime: 0,
  });
  const { refetch } = query;
  useEffect(() => views.records.subscribe(() => void refetch()), [views, refetch]);
  return query;
}
