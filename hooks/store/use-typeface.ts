import { AlfaSlabOne_400Regular } from '@expo-google-fonts/alfa-slab-one/400Regular';
import { Caveat_700Bold } from '@expo-google-fonts/caveat/700Bold';
import { Cinzel_800ExtraBold } from '@expo-google-fonts/cinzel/800ExtraBold';
import { DMSerifDisplay_400Regular } from '@expo-google-fonts/dm-serif-display/400Regular';
import { DMSerifDisplay_400Regular_Italic } from '@expo-google-fonts/dm-serif-display/400Regular_Italic';
import { Fredoka_700Bold } from '@expo-google-fonts/fredoka/700Bold';
import { Orbitron_800ExtraBold } from '@expo-google-fonts/orbitron/800ExtraBold';
import { Pacifico_400Regular } from '@expo-google-fonts/pacifico/400Regular';
import { Righteous_400Regular } from '@expo-google-fonts/righteous/400Regular';
import { loadAsync } from 'expo-font';
import { useEffect } from 'react';
import { create } from 'zustand';

const TYPEFACES = {
  AlfaSlabOne_400Regular,
  Caveat_700Bold,
  Cinzel_800ExtraBold,
  DMSerifDisplay_400Regular,
  DMSerifDisplay_400Regular_Italic,
  Fredoka_700Bold,
  Orbitron_800ExtraBold,
  Pacifico_400Regular,
  Righteous_400Regular,
};

export type Typeface = keyof typeof TYPEFACES;

const useLoaded = create<Partial<Record<Typeface, true>>>(() => ({}));

/**
 * Loads a name style's typeface when it is first shown, and says whether it is ready. Unlike `useFonts`, it
 * follows a recycled row from one typeface to the next.
 */
export function useTypeface(typeface: Typeface): boolean {
  const ready = useLoaded((loaded) => loaded[typeface] ?? false);
  useEffect(() => {
    if (ready) return;
    // After a failure the name stays in the app's own typeface, and the next one shown tries again.
    void Promise.allSettled([
      loadAsync(typeface, TYPEFACES[typeface]).then(() => useLoaded.setState({ [typeface]: true })),
    ]);
  }, [typeface, ready]);
  return ready;
}
