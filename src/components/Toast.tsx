import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hideToast, useToastStore } from '@/state/toast';
import { colors, radii, spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { layout } from './layout';
import { useAnnouncement } from './use-announcement';

const TOAST_DURATION_MS = 5000;

/** Shows the message of `showToast`. */
export function Toast(): ReactElement | null {
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useAnnouncement(toast?.message);
  useEffect(() => {
    const timer = toast && setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer ?? undefined);
  }, [toast]);

  if (!toast) {
    return null;
  }
  return (
    <View style={[layout.column, styles.container, { top: insets.top + spacing.sm }]}>
      <Animated.View entering={FadeInUp} style={styles.toast}>
        <AppText role="alert" weight="bold" color={colors.onPrimary}>
          {toast.message}
        </AppText>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', pointerEvents: 'none' },
  toast: { padding: spacing.lg, borderRadius: radii.button, backgroundColor: colors.text },
});
