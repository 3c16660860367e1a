import type { Member } from '@catch/domain/api/members';
import type { RecordDetail, RecordFilters, RecordPage } from '@catch/domain/api/records';
import type { FormConfig } from '@catch/domain/forms/form';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useClient } from '../../state/app-context';
import { buildPath, useServerQuery } from '../../state/server-data';

const PAGE_SIZE = 50;

export type RecordListQuery = ReturnType<typeof useRecordList>;

export function useRecordList(filters: RecordFilters) {
  const { api } = useClient();
  return useInfiniteQuery({
    queryKey: ['/records', filters],
    queryFn: ({ pageParam: cursor }) =>
      api.sendRequest<RecordPage>(
        'GET',
        buildPath('/records', { ...filters, cursor, limit: PAGE_SIZE }),
      ),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.records),
  });
}

export function useRecordDetail(recordId: string) {
  return useServerQuery<RecordDetail>(`/records/${encodeURIComponent(recordId)}`);
}

/** A form version never changes, so the device's copy serves where it has one. */
export function useFormConfig(configId: string | undefined) {
  const { api, catalogue } = useClient();
  const path = `/configs/${configId}`;
  return useQuery({
    queryKey: [path],
    queryFn: () => api.sendRequest<FormConfig>('GET', path),
    enabled: configId !== undefined,
    initialData: () => (configId === undefined ? undefined : catalogue.getConfig(configId)),
    staleTime: Infinity,
  });
}

export function useMembers() {
  const { data: members = [] } = useServerQuery<Member[]>('/members');
  const getMemberName = (memberId: string) =>
    members.find(({ id }) => id === memberId)?.displayName ?? '';
  return { members, getMemberName };
}
