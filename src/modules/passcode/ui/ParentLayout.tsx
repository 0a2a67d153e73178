import { Stack, useFocusEffect, useNavigation } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/components/layout';
import { useAppStateListener } from '@/state/app-state';

import { GateFlow } from './GateFlow';
import { lockParentArea, unlockParentArea, useParentAreaStore } from '../data/gate';

/**
 * Guards every route under /parent. While locked, the routes keep their position in the stack but
 * their screens are unmounted, which closes their dialogs too.
 */
export function ParentLayout(): ReactElement {
  const navigation = useNavigation();
  const { isUnlocked, reason } = useParentAreaStore();

  useFocusEffect(useCallback(() => lockParentArea, []));
  useAppStateListener('background', () => isUnlocked && lockParentArea());

  return (
    <View style={layout.fill}>
      <Stack
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <>{isUnlocked && children}</>}
      />
      {!isUnlocked && (
        <View style={StyleSheet.absoluteFill}>
          <GateFlow reason={reason} onUnlock={unlockParentArea} onClose={navigation.goBack} />
        </View>
      )}
    </View>
  );
}
