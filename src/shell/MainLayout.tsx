import { Stack, usePathname } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { useChatStartup } from '@/modules/chat/data/chat-startup';
import { useEntitlementSync } from '@/modules/premium/data/entitlement-sync';
import { ProfileContext, useProfileQuery } from '@/modules/profile/data/profile.queries';
import { getSpeechRate } from '@/modules/profile/logic/profile-rules';
import { RewardsHost } from '@/modules/progress/ui/RewardsHost';
import { SpeechRateContext, useReadAloud } from '@/services/speech/read-aloud';
import { useAppStateListener } from '@/state/app-state';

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
  useEntitlementSync();
  useChatStartup();
  useStopSpeechOnLeaving();
  return (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      <RewardsHost />
    </>
  );
}

function useStopSpeechOnLeaving(): void {
  const pathname = usePathname();
  const { stop } = useReadAloud();
  useEffect(() => stop, [pathname, stop]);
  useAppStateListener('background', stop);
}
