import AsyncStorage from '@react-native-async-storage/async-storage';
import { createContext, type ReactNode, use, useEffect } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { COLORS, type Colors, type Scheme } from '@/constants/theme';

export type ThemeChoice = Scheme | 'system';

interface Theme {
  scheme: Scheme;
  colors: Colors;
}

const THEMES: Record<Scheme, Theme> = {
  light: { scheme: 'light', colors: COLORS.light },
  dark: { scheme: 'dark', colors: COLORS.dark },
};

const ThemeContext = createContext<Theme>(THEMES.light);

export const useThemeChoice = create(
  persist<{ choice: ThemeChoice }>(() => ({ choice: 'system' }), {
    name: 'device/theme',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const { choice } = useThemeChoice();
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';

  // Keyboards, pickers and the status bar follow the platform's own setting.
  useEffect(() => {
    if (Platform.OS !== 'web') Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
  }, [choice]);

  return <ThemeContext value={THEMES[choice === 'system' ? system : choice]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** For what lies on black in either theme, as in the photo viewer. */
export function AlwaysDark({ children }: { children: ReactNode }): ReactNode {
  return <ThemeContext value={THEMES.dark}>{children}</ThemeContext>;
}
