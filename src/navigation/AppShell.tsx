import { useLocales } from 'expo-localization';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useCallback, useEffect, useMemo, type ReactNode } from 'react';
import { useStore, type StoreApi } from 'zustand';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { ThemeContext } from '../components/useTheme';
import { NewerDatabaseError } from '../data/errors';
import { FailureScreen } from '../screens/FailureScreen';
import type { AppServices } from '../services/appServices';
import { AppContext, openAppDependencies } from '../stores/appContext';
import type { SettingsStore } from '../stores/settingsStore';
import { useLoadedValue } from '../stores/useAsyncValue';
import { themes } from '../theme';
import { createTranslator, selectLanguage, TranslatorContext } from '../translations/translator';
import { AppNavigator } from './AppNavigator';
import { OverlayHost } from './OverlayHost';

interface AppShellProps {
  services: AppServices;
  settingsStore: StoreApi<SettingsStore>;
}

function DatabaseGate({ services, settingsStore }: AppShellProps): ReactNode {
  const { state, load } = useLoadedValue(
    useCallback(() => openAppDependencies(services, settingsStore), [services, settingsStore]),
  );
  const isLoading = state.status === 'loading';
  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  if (state.status === 'loading') return null;
  if (state.status === 'failed') {
    const messageKey =
      state.error instanceof NewerDatabaseError ? 'errors.newerDatabase' : 'errors.database';
    return <FailureScreen titleKey="errors.databaseTitle" messageKey={messageKey} onRetry={load} />;
  }
  return (
    <AppContext value={state.value}>
      <ErrorBoundary
        renderFallback={(resetError) => (
          <FailureScreen
            titleKey="errors.crashTitle"
            messageKey="errors.crash"
            onRetry={resetError}
          />
        )}
      >
        <OverlayHost>
          <AppNavigator />
        </OverlayHost>
      </ErrorBoundary>
    </AppContext>
  );
}

/** Applies the theme and the language, then opens the database and shows the navigator. */
export function AppShell(props: AppShellProps): ReactNode {
  const { services, settingsStore } = props;
  const { settings } = useStore(settingsStore);
  const systemLanguage = selectLanguage(useLocales().map(({ languageCode }) => languageCode));
  const language = settings.language === 'system' ? systemLanguage : settings.language;
  const translator = useMemo(() => createTranslator(language), [language]);
  useEffect(() => services.setSystemColorScheme(settings.theme), [services, settings.theme]);

  return (
    <ThemeContext value={themes[settings.theme]}>
      <TranslatorContext value={translator}>
        <DatabaseGate {...props} />
      </TranslatorContext>
    </ThemeContext>
  );
}
