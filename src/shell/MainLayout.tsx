import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useChatStartup } from '@/modules/chat/data/chat-startup';
import { useEntitlementSync } from '@/modules/premium/data/entitlement-sync';
import { ProfileContext, useProfileQuery } from '@/modules/profile/data/profile.queries';
import { getSpeechRate } from '@/modules/profile/logic/profile-rules';
import { RewardsHost } from '@/modules/progress/ui/RewardsHost';
import { SpeechRateContext, useReadAloud } from '@/services/speech/read-aloud';
import { useAppStateListener } from '@/state/app-state';

import { SpeechScope } from './SpeechScope';

/** The layout of every screen after first-run setup. */
export function MainLayout(): ReactElement | null {
  const { data: profile } = useProfileQuery();
  if (!profile) {
    return null;
  }
  return (
    <ProfileContext key={profile.id} value={profile}>
      <SpeechRateContext value={getSpeechRate(profile.ageBracket)}>
        <MainStack />
      </SpeechRateContext>
    </ProfileContext>
  );
}

function MainStack(): ReactElement {
  const { stop: stopSpeaking } = useReadAloud();

  useEntitlementSync();
  useChatStartup();
  useAppStateListener('background', stopSpeaking);
  return (
    <>
      <Stack
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <SpeechScope>{children}</SpeechScope>}
      />
      <RewardsHost />
    </>
  );
}
