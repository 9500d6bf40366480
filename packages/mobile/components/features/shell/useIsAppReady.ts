import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { loadStores } from '@/store/persistedStores';

const FONT_ASSETS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
};

/** Loads the fonts and the user's records, then hides the splash screen. */
export function useIsAppReady(): boolean {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [areStoresLoaded, setAreStoresLoaded] = useState(false);
  const isReady = areStoresLoaded && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void loadStores().then(() => setAreStoresLoaded(true));
  }, []);
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  return isReady;
}
