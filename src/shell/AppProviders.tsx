import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ApiContext } from '@/api/client';
import { DatabaseContext } from '@/database/hooks';
import { ServicesContext } from '@/services/services';

import type { Runtime } from './runtime';

type Props = { runtime: Runtime; children: ReactNode };

export function AppProviders({ runtime, children }: Props): ReactElement {
  return (
    <ServicesContext value={runtime.services}>
      <ApiContext value={runtime.api}>
        <DatabaseContext value={runtime.database}>
          <QueryClientProvider client={runtime.queryClient}>
            <GestureHandlerRootView>
              <KeyboardProvider>{children}</KeyboardProvider>
            </GestureHandlerRootView>
          </QueryClientProvider>
        </DatabaseContext>
      </ApiContext>
    </ServicesContext>
  );
}
