import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmHost } from '@/components/feedback/confirm-host';
import { ErrorBoundary } from '@/components/feedback/error-boundary';
import { Interlude } from '@/components/feedback/interlude';
import { ToastHost } from '@/components/feedback/toast-host';
import { ThemeProvider } from '@/contexts/theme';

/** What surrounds every screen: theme, fonts, safe areas, and the toast and dialog on top. */
export function Shell({ children }: { children: ReactNode }): ReactNode {
  const [fontsLoaded, fontError] = useFonts({
    Inter_400Regular,
    Inter_600SemiBold,
    Inter_700Bold,
    Inter_800ExtraBold,
  });
  // A browser lays text out again when its font arrives. A phone does not, so it waits.
  const ready = Platform.OS === 'web' || fontsLoaded || fontError !== null;
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ThemeProvider>
        <StatusBar />
        <ErrorBoundary>{ready ? children : <Interlude />}</ErrorBoundary>
        <ToastHost />
        <ConfirmHost />
      </ThemeProvider>
    </SafeAreaProvider>
  );
}
