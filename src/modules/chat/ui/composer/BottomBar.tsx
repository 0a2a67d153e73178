import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BAR_MAX_FONT_SCALE, MaxFontScaleContext } from '@/components/font-scale';
import { layout } from '@/components/layout';
import { colors, sizes, spacing } from '@/theme/tokens';

/** The white bar under the messages. Its colour continues behind the home bar. */
export function BottomBar({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.bar}>
      <View style={[layout.column, styles.content]}>
        <MaxFontScaleContext value={BAR_MAX_FONT_SCALE}>{children}</MaxFontScaleContext>
      </View>
      <View style={[styles.homeBarFill, { height: insets.bottom, bottom: -insets.bottom }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    borderTopWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.xs + 2, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  homeBarFill: { position: 'absolute', right: 0, left: 0, backgroundColor: colors.surface },
});
