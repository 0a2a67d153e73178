import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ErrorText } from '@/components/ErrorText';
import { Illustration } from '@/components/Illustration';
import { BAR_MAX_FONT_SCALE } from '@/components/font-scale';
import { useHeightVariant, useIsCompact } from '@/components/use-is-compact';
import { useHasLargeText } from '@/components/use-is-narrow';
import { useAppStateListener } from '@/state/app-state';
import type { IllustrationSource } from '@/theme/appearances';
import { colors, spacing } from '@/theme/tokens';

import { Keypad } from './Keypad';
import { PasscodeDots } from './PasscodeDots';
import { PASSCODE_LENGTH } from '../logic/lockout';

type Props = {
  illustration: IllustrationSource;
  title: string;
  description?: string;
  instruction: string;
  /** Replaces `instruction` until the next digit. */
  error?: string;
  /** Replaces the dots and disables the keypad. */
  lockoutNotice?: ReactNode;
  /** Shows a full row of dots and ignores the keys. */
  isBusy?: boolean;
  onComplete: (passcode: string) => void;
  /** Links under the keypad. */
  children?: ReactNode;
};

export function PasscodeEntry({
  illustration,
  title,
  description,
  instruction,
  error,
  lockoutNotice,
  isBusy = false,
  onComplete,
  children,
}: Props): ReactElement {
  const isCompact = useIsCompact();
  const hasLargeText = useHasLargeText();
  const pictureSize = useHeightVariant({ compact: null, regular: 64, tall: 120 });
  const [digits, setDigits] = useState('');
  const isErrorVisible = error !== undefined && digits === '';
  useAppStateListener('background', () => setDigits(''));

  function appendDigit(digit: string): void {
    if (isBusy) {
      return;
    }
    const nextDigits = digits + digit;
    if (nextDigits.length < PASSCODE_LENGTH) {
      setDigits(nextDigits);
    } else {
      setDigits('');
      onComplete(nextDigits);
    }
  }

  return (
    <View style={styles.container}>
      {pictureSize !== null && !hasLargeText && (
        <Illustration source={illustration} size={pictureSize} />
      )}
      <AppText
        role="heading"
        variant={isCompact ? 'heading' : 'title'}
        weight="black"
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        isCentered
      >
        {title}
      </AppText>
      {description !== undefined && (
        <AppText variant={isCompact ? 'caption' : 'body'} isCentered style={styles.description}>
          {description}
        </AppText>
      )}
      {isErrorVisible ? (
        <ErrorText message={error} />
      ) : (
        <AppText variant="caption" color={colors.textSecondary} isCentered>
          {instruction}
        </AppText>
      )}
      <View style={[styles.indicator, isCompact && styles.compactIndicator]}>
        {lockoutNotice ?? (
          <PasscodeDots
            digitCount={isBusy ? PASSCODE_LENGTH : digits.length}
            isInvalid={isErrorVisible}
          />
        )}
      </View>
      <Keypad
        isDisabled={lockoutNotice !== undefined}
        onDigit={appendDigit}
        onDelete={() => setDigits(digits.slice(0, -1))}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  description: { maxWidth: 340 },
  indicator: { justifyContent: 'center', minHeight: 64 },
  compactIndicator: { minHeight: 36 },
});
