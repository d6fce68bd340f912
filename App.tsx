import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AppShell } from './src/navigation/AppShell';
import type { AppServices } from './src/services/appServices';
import { loadSettingsStore } from './src/stores/settingsStore';
import { useLoadedValue } from './src/stores/useAsyncValue';

const FONTS = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
  ...MaterialCommunityIcons.font,
};

/** Renders nothing, and so leaves the splash screen up, until fonts and settings are loaded. */
export function App({ services }: { services: AppServices }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const { state } = useLoadedValue(loadSettingsStore);
  if (state.status !== 'loaded' || !(areFontsLoaded || fontError)) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="light" />
        <AppShell services={services} settingsStore={state.value} />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
