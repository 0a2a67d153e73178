import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { ErrorState } from '@/components/StateView';

/** The app's one error boundary. It reports nothing to anyone. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Screen>
      <ErrorState onRetry={() => void retry()} />
    </Screen>
  );
}
