import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { PressableCard } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { useOpenChat } from '@/modules/chat/data/open-chat';
import { spacing } from '@/theme/tokens';

const MICROPHONE_SIZE = 54;

export function AskBar(): ReactElement {
  const { t } = useTranslation();
  const { openLatestChat } = useOpenChat();

  // The microphone lies over the card and not inside it: screen readers skip a nested control.
  return (
    <View style={styles.container}>
      <PressableCard onPress={() => openLatestChat()} faceStyle={styles.face}>
        <AppText variant="heading" maxFontSizeMultiplier={1.6}>
          {t('home.ask')}
        </AppText>
      </PressableCard>
      <View style={styles.microphone}>
        <IconButton
          icon={Mic}
          variant="primary"
          size={MICROPHONE_SIZE}
          label={t('home.askByVoice')}
          onPress={() => openLatestChat({ isListening: true })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  face: {
    justifyContent: 'center',
    minHeight: 76,
    paddingVertical: spacing.sm,
    paddingRight: MICROPHONE_SIZE + spacing.lg,
  },
  microphone: { position: 'absolute', right: spacing.md, paddingBottom: 2 },
});
