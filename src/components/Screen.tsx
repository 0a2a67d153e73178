import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/theme/tokens';

import { DoubleTapGuard } from './DoubleTapGuard';
import { layout } from './layout';

type Props = {
  header?: ReactNode;
  /** Stays above the keyboard and the home bar; holds the primary action. */
  footer?: ReactNode;
  /** Gives `children` the full width and no scroll view, for a screen that has its own list. */
  hasOwnScrolling?: boolean;
  /** The tab bar already covers the home bar. */
  isTab?: boolean;
  children: ReactNode;
};

export function Screen({
  header,
  footer,
  hasOwnScrolling = false,
  isTab = false,
  children,
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const bottomInset = isTab ? 0 : insets.bottom;
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: bottomInset,
    paddingLeft: insets.left,
  };
  return (
    <View style={[styles.screen, safeAreaStyle]}>
      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        {header}
        {hasOwnScrolling ? (
          <View style={layout.fill}>{children}</View>
        ) : (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[layout.column, styles.content]}
          >
            {children}
          </ScrollView>
        )}
        {footer && <View style={[layout.column, styles.footer]}>{footer}</View>}
      </KeyboardAvoidingView>
      <DoubleTapGuard />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.xl },
  footer: { gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.lg },
});
