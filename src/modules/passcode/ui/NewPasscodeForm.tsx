import key from '@iconify-icons/fluent-emoji-flat/key';
import lockedWithKey from '@iconify-icons/fluent-emoji-flat/locked-with-key';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { useAnnouncement } from '@/components/use-announcement';
import { sizes } from '@/theme/tokens';

import { PasscodeEntry } from './PasscodeEntry';

type Props = {
  title: string;
  isBusy?: boolean;
  /** Receives a passcode that was entered twice. */
  onConfirm: (passcode: string) => void;
  /** Shown under the keypad during the first entry. */
  children?: ReactNode;
};

export function NewPasscodeForm({ title, isBusy, onConfirm, children }: Props): ReactElement {
  const { t } = useTranslation();
  const [firstEntry, setFirstEntry] = useState<string | null>(null);
  const [hasMismatch, setHasMismatch] = useState(false);
  useAnnouncement(firstEntry === null ? undefined : t('passcode.create.repeatTitle'));

  function acceptFirstEntry(passcode: string): void {
    setFirstEntry(passcode);
    setHasMismatch(false);
  }

  function acceptSecondEntry(passcode: string): void {
    setFirstEntry(null);
    setHasMismatch(passcode !== firstEntry);
    if (passcode === firstEntry) {
      onConfirm(passcode);
    }
  }

  return firstEntry === null ? (
    <PasscodeEntry
      key="first"
      illustration={key}
      title={title}
      instruction={t('passcode.create.instruction')}
      error={hasMismatch ? t('passcode.create.mismatch') : undefined}
      isBusy={isBusy}
      onComplete={acceptFirstEntry}
    >
      {children ?? <View style={styles.linkSpacer} />}
    </PasscodeEntry>
  ) : (
    <PasscodeEntry
      key="second"
      illustration={lockedWithKey}
      title={t('passcode.create.repeatTitle')}
      instruction={t('passcode.create.repeatInstruction')}
      onComplete={acceptSecondEntry}
    >
      <Button
        variant="plain"
        size="small"
        label={t('passcode.create.startOver')}
        onPress={() => setFirstEntry(null)}
      />
    </PasscodeEntry>
  );
}

const styles = StyleSheet.create({
  // Keeps the keypad at the same position for both entries.
  linkSpacer: { height: sizes.target },
});
