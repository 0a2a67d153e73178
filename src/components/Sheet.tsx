import type { ReactElement, ReactNode } from 'react';
import { PanResponder, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, sizes, spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { Overlay } from './Overlay';

type Props = {
  title: string;
  /** Leaves `title` to screen readers. */
  isTitleHidden?: boolean;
  onClose: () => void;
  children: ReactNode;
};

const DISMISS_DRAG_DISTANCE = 40;

/** A bottom sheet, open while mounted. */
export function Sheet({ title, isTitleHidden = false, onClose, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const { panHandlers } = PanResponder.create({
    onStartShouldSetPanResponder: () => true,
    onPanResponderRelease: (_, { dy }) => dy > DISMISS_DRAG_DISTANCE && onClose(),
  });
  return (
    <Overlay label={title} position="bottom" onClose={onClose}>
      <Animated.View
        // SlideInDown fixes its target position at the start, before the content has settled.
        entering={FadeInDown.duration(220)}
        style={[styles.sheet, { paddingBottom: insets.bottom }]}
      >
        <View style={styles.handleArea} {...panHandlers}>
          <View style={styles.handle} />
        </View>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {!isTitleHidden && (
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
          )}
          {children}
        </ScrollView>
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handleArea: { alignItems: 'center', paddingVertical: spacing.md },
  handle: { width: 44, height: 5, borderRadius: radii.round, backgroundColor: colors.border },
  content: { gap: spacing.lg, paddingHorizontal: 20, paddingBottom: spacing.xl },
});
