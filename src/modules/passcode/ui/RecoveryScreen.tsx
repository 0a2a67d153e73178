import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { TextField } from '@/components/TextField';
import { colors, spacing, tints } from '@/theme/tokens';

import { SECRET_INPUT_PROPS } from './secret-input';
import { useVerifyRecoveryPhrase } from '../data/parent-lock.mutations';
import { parsePhraseWords, PHRASE_WORD_COUNT, type PhraseError } from '../logic/recovery-phrase';

type Props = { onBack: () => void; onVerified: () => void };

function getErrorMessage(error: PhraseError, t: TFunction): string {
  switch (error.type) {
    case 'wordCount':
      return t('passcode.recovery.errors.wordCount', { count: error.wordCount });
    case 'unknownWord':
      return t('passcode.recovery.errors.unknownWord', { position: error.position });
    case 'mismatch':
      return t('passcode.recovery.errors.mismatch');
  }
}

export function RecoveryScreen({ onBack, onVerified }: Props): ReactElement {
  const { t } = useTranslation();
  const [phrase, setPhrase] = useState('');
  const verification = useVerifyRecoveryPhrase();
  const wordCount = parsePhraseWords(phrase).length;
  const error = verification.variables === phrase ? verification.data : null;

  function submitPhrase(): void {
    verification.mutate(phrase, { onSuccess: (phraseError) => !phraseError && onVerified() });
  }

  return (
    <Screen
      header={<ScreenHeader title={t('passcode.recovery.title')} onBack={onBack} />}
      footer={
        <Button label={t('common.continue')} isDisabled={wordCount === 0} onPress={submitPhrase} />
      }
    >
      <AppText color={colors.textSecondary}>{t('passcode.recovery.description')}</AppText>
      <TextField
        {...SECRET_INPUT_PROPS}
        multiline
        label={t('passcode.recovery.label')}
        value={phrase}
        error={error ? getErrorMessage(error, t) : undefined}
        onChangeText={setPhrase}
        style={styles.input}
      />
      {!error && (
        <AppText variant="caption" color={colors.textSecondary} style={styles.counter}>
          {t('passcode.recovery.counter', { current: wordCount, total: PHRASE_WORD_COUNT })}
        </AppText>
      )}
      <Card tint="amber" style={styles.advice}>
        <AppText role="heading" variant="label" color={tints.amber.text}>
          {t('passcode.recovery.bothLostTitle')}
        </AppText>
        <AppText variant="caption" weight="regular" color={tints.amber.text}>
          {t('passcode.reinstallAdvice')}
        </AppText>
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 124, textAlignVertical: 'top' },
  counter: { alignSelf: 'flex-end', marginTop: -spacing.xs },
  advice: { gap: spacing.xs },
});
