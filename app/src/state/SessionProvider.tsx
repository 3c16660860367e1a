import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { loadLanguage, resolveLanguage } from '../i18n/create-i18n';
import { createFormatters, FormattersContext } from '../i18n/formatters';
import { CatalogueContext, ProfileContext, useClient, useServices, useView } from './app-context';

/** Provides the active member's profile, catalogue, language and query cache. */
export function SessionProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const profile = useView('activeProfile');
  const catalogue = useView('catalogue');
  const queryClient = useProfileQueryClient(profile?.id);
  const utcOffsetMinutes = profile?.organisation.utcOffsetMinutes ?? 0;
  const formatters = useMemo(() => createFormatters(t, utcOffsetMinutes), [t, utcOffsetMinutes]);
  useChosenLanguage();
  useForegroundSync();

  return (
    <QueryClientProvider client={queryClient}>
      <ProfileContext value={profile}>
        <CatalogueContext value={catalogue}>
          <FormattersContext value={formatters}>{children}</FormattersContext>
        </CatalogueContext>
      </ProfileContext>
    </QueryClientProvider>
  );
}

function createQueryClient(): QueryClient {
  // "always": the platform's connectivity state may be wrong, so it never forbids a request.
  const options = { networkMode: 'always', retry: false } as const;
  return new QueryClient({ defaultOptions: { queries: options, mutations: options } });
}

/** Starts an empty cache whenever the profile changes, so nobody sees another member's replies. */
function useProfileQueryClient(profileId: string | undefined): QueryClient {
  const [current, setCurrent] = useState(() => ({ profileId, queryClient: createQueryClient() }));
  if (current.profileId !== profileId) setCurrent({ profileId, queryClient: createQueryClient() });
  return current.queryClient;
}

function useChosenLanguage(): void {
  const { i18n } = useTranslation();
  const { systemLanguage, onLanguageChange } = useServices();
  const language = resolveLanguage(useView('device').language, systemLanguage);

  useEffect(() => {
    let isCurrent = true;
    void loadLanguage(i18n, language).then(() => {
      if (!isCurrent) return;
      if (i18n.language !== language) void i18n.changeLanguage(language);
      onLanguageChange?.(language);
    });
    return () => {
      isCurrent = false;
    };
  }, [i18n, language, onLanguageChange]);
}

function useForegroundSync(): void {
  const { sync } = useClient();
  useEffect(() => {
    sync.setForeground(true);
    const subscription = AppState.addEventListener('change', (state) =>
      sync.setForeground(state === 'active'),
    );
    return () => subscription.remove();
  }, [sync]);
}
