import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { IllustrationTile } from '@/components/Illustration';
import { ListenButton } from '@/components/ListenButton';
import { useIsCompact } from '@/components/use-is-compact';
import { useAppLanguage } from '@/i18n/i18n';
import { useNarration } from '@/modules/profile/ui/use-narration';
import type { IllustrationSource } from '@/theme/appearances';
import { spacing } from '@/theme/tokens';

type Props = {
  illustration: IllustrationSource;
  title: string;
  message: string;
  confirmLabel: string;
  closeLabel: string;
  /** Runs after `onClose`, and opens the passcode gate. */
  onConfirm: () => void;
  onClose: () => void;
};

/** Explains why a feature needs a parent; aloud too, for a child who cannot read. */
export function AskParentDialog({
  illustration,
  title,
  message,
  confirmLabel,
  closeLabel,
  onConfirm,
  onClose,
}: Props): ReactElement {
  const language = useAppLanguage();
  const isCompact = useIsCompact();
  const narration = `${title}\n${message}`;
  useNarration(narration, language);

  function handleConfirm(): void {
    onClose();
    onConfirm();
  }

  return (
    <Dialog
      title={title}
      message={message}
      picture={<IllustrationTile source={illustration} size={isCompact ? 64 : 88} tint="blue" />}
      onClose={onClose}
    >
      <View style={styles.listen}>
        <ListenButton text={narration} language={language} />
      </View>
      <Button label={confirmLabel} onPress={handleConfirm} />
      <Button variant="plain" label={closeLabel} onPress={onClose} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  listen: { alignItems: 'center', marginBottom: spacing.sm },
});
