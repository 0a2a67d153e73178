import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/Screen';
import { ErrorState } from '@/components/StateView';
import { Toast } from '@/components/Toast';
import type { Language } from '@/domain/enums';
import { getDeviceLanguage, i18n } from '@/i18n/i18n';
import { useEntitlementQuery } from '@/modules/premium/data/entitlement.queries';
import { useProfileQuery } from '@/modules/profile/data/profile.queries';
import { useAppStateListener } from '@/state/app-state';
import { fontAssets } from '@/theme/typography';

export function RootLayout(): ReactElement | null {
  const { t } = useTranslation();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const { data: profile, isPending, refetch } = useProfileQuery();
  const { isFetched: isEntitlementFetched } = useEntitlementQuery();
  const isReady = (areFontsLoaded || fontError !== null) && !isPending && isEntitlementFetched;

  useLanguageSync(profile?.language);

  useEffect(() => {
    if (isReady) {
      hideSplashScreen();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  if (profile === undefined) {
    return (
      <Screen>
        <ErrorState
          title={t('common.databaseError.title')}
          message={t('common.databaseError.message')}
          onRetry={() => void refetch()}
        />
      </Screen>
    );
  }
  return (
    <>
      <StatusBar style="dark" />
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={profile !== null}>
          <Stack.Screen name="(main)" />
        </Stack.Protected>
        <Stack.Protected guard={profile === null}>
          <Stack.Screen name="setup" />
        </Stack.Protected>
      </Stack>
      <Toast />
    </>
  );
}

/** Applies `profileLanguage`, or the device's language when the profile has none. */
function useLanguageSync(profileLanguage: Language | null | undefined): void {
  const [deviceLanguage, setDeviceLanguage] = useState(getDeviceLanguage);
  // Android keeps the app running when the device's language changes.
  useAppStateListener('active', () => setDeviceLanguage(getDeviceLanguage()));

  useEffect(() => {
    void i18n.changeLanguage(profileLanguage ?? deviceLanguage);
  }, [deviceLanguage, profileLanguage]);
}
