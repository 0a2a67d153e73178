import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import type { Services } from '@/services/services';

import { AppProviders } from './AppProviders';
import { createRuntime } from './runtime';

/** Starts the app on `services`. `overlay` is drawn above every screen. */
export function registerApp(services: Services, overlay?: ReactNode): void {
  const runtime = createRuntime(services);
  const routes = require.context('../app', true, /\.tsx$/);

  void preventAutoHideAsync();
  registerRootComponent(() => (
    <AppProviders runtime={runtime}>
      <ExpoRoot context={routes} />
      {overlay}
    </AppProviders>
  ));
}
