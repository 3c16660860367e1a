import type { Client } from '@catch/client/client';
import { openClient } from '@catch/client/open-client';
import type { i18n as I18n } from 'i18next';
import { Suspense, use, useDeferredValue, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { StatusBar } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createI18n, loadLanguage, resolveLanguage } from './i18n/create-i18n';
import { RootNavigator } from './navigation/RootNavigator';
import { FailureScreen, LaunchScreen } from './screens/LaunchScreen';
import type { AppServices } from './services';
import { ClientContext, ServicesContext } from './state/app-context';
import { SessionProvider } from './state/SessionProvider';

/** Android remounts the app when it recreates the activity, and the store must open only once. */
const openedClients = new WeakMap<AppServices, Promise<Client>>();

function openClientOnce(services: AppServices): Promise<Client> {
  const client = openedClients.get(services) ?? services.openClientServices().then(openClient);
  openedClients.set(services, client);
  client.catch(() => openedClients.delete(services));
  return client;
}

async function launchApp(services: AppServices, i18n: I18n): Promise<Client> {
  let client: Client | undefined;
  try {
    client = await openClientOnce(services);
    return client;
  } finally {
    // A failure to open is explained in the system's language.
    const language = resolveLanguage(
      client?.views.device.getSnapshot().language,
      services.systemLanguage,
    );
    await loadLanguage(i18n, language);
    await i18n.changeLanguage(language);
  }
}

export function App({ services }: { services: AppServices }) {
  const [i18n] = useState(createI18n);
  const [launch, setLaunch] = useState(() => launchApp(services, i18n));

  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <SafeAreaProvider>
          <StatusBar barStyle="light-content" />
          <ErrorBoundary
            FallbackComponent={FailureScreen}
            onReset={() => setLaunch(launchApp(services, i18n))}
          >
            <Suspense fallback={<LaunchScreen />}>
              <LaunchedApp launch={launch} />
            </Suspense>
          </ErrorBoundary>
        </SafeAreaProvider>
      </I18nextProvider>
    </ServicesContext>
  );
}

function LaunchedApp({ launch }: { launch: Promise<Client> }) {
  // React keeps a Suspense fallback for at least 300 ms, but shows none for a deferred render.
  const isFirstRender = useDeferredValue(false, true);
  if (isFirstRender) return <LaunchScreen />;
  return (
    <ClientContext value={use(launch)}>
      <SessionProvider>
        <RootNavigator />
      </SessionProvider>
    </ClientContext>
  );
}
