/** Hooks for data that screens read from the server rather than from the device's store. */
import { ClientError } from '@catch/client/errors';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useClient } from './app-context';

type QueryParameters = Record<string, string | number | boolean | null | undefined>;

/** Appends those of `parameters` that have a value. */
export function buildPath(path: string, parameters: QueryParameters): string {
  const query = Object.entries(parameters)
    .filter(([, value]) => value !== undefined && value !== null && value !== '')
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`)
    .join('&');
  return query ? `${path}?${query}` : path;
}

export function useServerQuery<Reply>(path: string) {
  const { api } = useClient();
  return useQuery({ queryKey: [path], queryFn: () => api.sendRequest<Reply>('GET', path) });
}

export interface CachedReply<Reply> {
  reply: Reply;
  /** The request that `reply` answers. For a cached copy it may differ from the one asked for. */
  path: string;
  isCached: boolean;
}

/** Keeps the latest reply under `cacheKey`, and returns it while the server cannot be reached. */
export function useCachedServerQuery<Reply>(path: string, cacheKey: string) {
  const { api } = useClient();
  async function fetchReply(): Promise<CachedReply<Reply>> {
    try {
      const reply = await api.sendRequest<Reply>('GET', path);
      // A full disk must not hide a reply that has arrived.
      await api.writeCache(cacheKey, { reply, path, isCached: true }).catch(() => {});
      return { reply, path, isCached: false };
    } catch (error) {
      const cached = isRefusal(error)
        ? undefined
        : await api.readCache<CachedReply<Reply>>(cacheKey);
      if (cached) return cached;
      throw error;
    }
  }
  return useQuery({ queryKey: [path, cacheKey], queryFn: fetchReply });
}

function isRefusal(error: unknown): boolean {
  return error instanceof ClientError && error.problem !== undefined && error.problem.status < 500;
}

/** Runs a change on the server, then refreshes open queries and the device's synced copies. */
export function useServerMutation<Input = void, Reply = unknown>(
  sendChange: (input: Input) => Promise<Reply>,
) {
  const { sync } = useClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: sendChange,
    onSuccess: () => Promise.all([queryClient.invalidateQueries(), sync.syncNow()]),
  });
}
