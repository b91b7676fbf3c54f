import { BebasNeue_400Regular } from '@expo-google-fonts/bebas-neue/400Regular';
import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import * as Font from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { createServices, type AppConfiguration, type Services } from '../src/data/services';

void SplashScreen.preventAutoHideAsync();

/** Loads the fonts and the saved state behind the splash screen. Throws if either fails. */
export function useStartup({ apiUrl, device }: AppConfiguration): Services | undefined {
  const [{ services, error }, setResult] = useState<{ services?: Services; error?: unknown }>({});

  useEffect(() => {
    const fonts = { BebasNeue_400Regular, DMSans_400Regular, DMSans_700Bold, ...Ionicons.font };
    Promise.all([createServices({ apiUrl, device }), Font.loadAsync(fonts)]).then(
      ([createdServices]) => setResult({ services: createdServices }),
      (cause: unknown) => setResult({ error: cause }),
    );
  }, [apiUrl, device]);

  useEffect(() => {
    if (services) SplashScreen.hide();
  }, [services]);

  if (error) throw error;
  return services;
}
