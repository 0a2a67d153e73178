import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing, tints } from '@/theme/tokens';

import { AppText } from './AppText';
import { RaisedPressable } from './RaisedPressable';
import { getButtonColors } from './button-variants';
import { layout } from './layout';

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.xs) }]}>
      <View role="tablist" style={[layout.column, styles.tabs]}>
        {state.routes.map((route, index) => {
          const options = descriptors[route.key]?.options;
          const focused = index === state.index;
          const tabColors = getButtonColors(focused ? 'plain' : 'quiet', false);
          return (
            <RaisedPressable
              key={route.key}
              role="tab"
              aria-selected={focused}
              onPress={() => navigation.navigate(route.name)}
              colors={tabColors}
              style={layout.fill}
              faceStyle={styles.tab}
            >
              <View style={[styles.icon, focused && styles.focusedIcon]}>
                {options?.tabBarIcon?.({ focused, color: tabColors.text, size: 24 })}
              </View>
              <AppText
                variant="footnote"
                weight="extraBold"
                color={tabColors.text}
                maxFontSizeMultiplier={1.3}
              >
                {options?.title}
              </AppText>
            </RaisedPressable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingTop: spacing.xs,
    borderTopWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tabs: { flexDirection: 'row', paddingHorizontal: spacing.xs },
  tab: { alignItems: 'center', gap: 2 },
  icon: {
    paddingHorizontal: spacing.lg + 2,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
    overflow: 'hidden',
  },
  focusedIcon: { backgroundColor: tints.green.fill },
});
