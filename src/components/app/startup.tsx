import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { failUnfinishedResults } from '@/db/results';
import { writeDatabase } from '@/hooks/database';
import type { Services } from '@/services/types';

import { AppProviders } from './providers';
import { RecoveryScreen } from './recovery-screen';

const FONTS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  ...Ionicons.font,
};

export type CreateServices = () => Promise<Services>;

async function openServices(createServices: CreateServices): Promise<Services> {
  const services = await createServices();
  writeDatabase(services, failUnfinishedResults);
  return services;
}

type Props = { createServices: CreateServices; children: ReactNode };

/** Renders `children` once the fonts and services are ready, or else the recovery screen. */
export function Startup({ createServices, children }: Props): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [services, setServices] = useState<Services | 'opening' | 'failed'>('opening');
  const isReady = services !== 'opening' && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (services !== 'opening') return;
    openServices(createServices).then(setServices, () => setServices('failed'));
  }, [createServices, services]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  if (services === 'failed') {
    return (
      <RecoveryScreen
        title="Evenbill couldn’t open your records"
        message="Nothing was deleted. Free up some space or restart your phone, then try again. Don’t reinstall the app: that would erase your records."
        onRetry={() => setServices('opening')}
      />
    );
  }
  return <AppProviders services={services}>{children}</AppProviders>;
}
