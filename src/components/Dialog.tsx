import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { Overlay } from './Overlay';
import { useHasLargeText } from './use-is-narrow';

type Props = {
  title: string;
  message?: string;
  /** Drawn above the title: a mascot or an illustration. Large text takes its space. */
  picture?: ReactNode;
  onClose: () => void;
  /** The buttons, and any field. */
  children: ReactNode;
};

/** A centred dialog, open while mounted. */
export function Dialog({ title, message, picture, onClose, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const hasLargeText = useHasLargeText();
  return (
    <Overlay label={title} position="center" onClose={onClose}>
      <View style={[styles.dialog, { marginBottom: insets.bottom }]}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {picture && !hasLargeText && <View style={styles.picture}>{picture}</View>}
          <AppText role="heading" variant="heading" isCentered>
            {title}
          </AppText>
          {message !== undefined && (
            <AppText color={colors.textSecondary} isCentered>
              {message}
            </AppText>
          )}
          <View style={styles.actions}>{children}</View>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.sm, padding: 20 },
  picture: { alignItems: 'center' },
  actions: { gap: spacing.sm, marginTop: spacing.sm },
});
