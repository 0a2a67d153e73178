import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useReadAloud } from '@/services/speech/read-aloud';
import { useOverlayRegistration } from '@/state/overlays';
import { colors, spacing } from '@/theme/tokens';

import { DoubleTapGuard } from './DoubleTapGuard';
import { MAX_FONT_SCALE, MaxFontScaleContext } from './font-scale';

type Props = {
  /** Read by screen readers. */
  label: string;
  position: 'bottom' | 'center';
  onClose: () => void;
  children: ReactNode;
};

/**
 * Covers the app while mounted. It stays above any route pushed meanwhile, and iOS shows one at a
 * time, so unmount it before navigating or opening another.
 */
export function Overlay({ label, position, onClose, children }: Props): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const { stop: stopSpeaking } = useReadAloud();
  useOverlayRegistration();
  // Closing removes the Stop button of whatever is being read aloud.
  useEffect(() => stopSpeaking, [stopSpeaking]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View
          // A view that only lays out its children is flattened, and would lose this handler.
          collapsable={false}
          onAccessibilityEscape={onClose}
          style={[styles[position], { paddingTop: insets.top + spacing.xl }]}
        >
          <Pressable
            role="button"
            aria-label={t('common.close')}
            onPress={onClose}
            // Without it VoiceOver taps the centre of the screen, which is inside the content.
            onAccessibilityTap={onClose}
            style={styles.backdrop}
          />
          {/* An overlay that a bar opens does not inherit the bar's limit. */}
          <MaxFontScaleContext value={MAX_FONT_SCALE}>{children}</MaxFontScaleContext>
        </View>
      </KeyboardAvoidingView>
      <DoubleTapGuard />
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  backdrop: { ...StyleSheet.absoluteFill, outlineStyle: 'solid', outlineWidth: 0 },
  bottom: { flex: 1, justifyContent: 'flex-end' },
  center: { flex: 1, justifyContent: 'center', padding: spacing.xl },
});
