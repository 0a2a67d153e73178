import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OfflineBanner } from '@/components/OfflineBanner';
import { layout } from '@/components/layout';
import { QotdCard } from '@/modules/progress/ui/qotd/QotdCard';
import { colors, spacing } from '@/theme/tokens';

import { AskBar } from './AskBar';
import { DailyTasksCard } from './DailyTasksCard';
import { HEADER_GRADIENT, HEADER_OVERLAP, HomeHeader } from './HomeHeader';
import { Shortcuts } from './Shortcuts';

export function HomeScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      {/* Does not scroll, so that the light status bar never lies over light content. */}
      <View style={[styles.headerFill, { height: insets.top }]} />
      <OfflineBanner />
      <ScrollView>
        <View style={[styles.headerFill, styles.overscroll]} />
        <HomeHeader />
        <View style={[layout.column, styles.content]}>
          <AskBar />
          <QotdCard />
          <Shortcuts />
          <DailyTasksCard />
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  headerFill: { backgroundColor: HEADER_GRADIENT[0] },
  overscroll: { position: 'absolute', top: -1000, width: '100%', height: 1000 },
  content: { gap: spacing.sm + 2, marginTop: -HEADER_OVERLAP, paddingBottom: spacing.lg },
});
