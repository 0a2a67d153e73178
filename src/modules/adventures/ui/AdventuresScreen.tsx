import { usePathname } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { OfflineBanner } from '@/components/OfflineBanner';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useDatabaseMutation } from '@/database/hooks';
import { useAppLanguage } from '@/i18n/i18n';
import { useOpenChat } from '@/modules/chat/data/open-chat';
import { saveSupportMessage } from '@/modules/chat/data/question.mutations';
import { checkKeywords } from '@/modules/safety/logic/keyword-filter';
import { SupportSheet } from '@/modules/safety/ui/SupportSheet';
import { useIsConnected } from '@/services/network/use-is-connected';
import { colors, spacing } from '@/theme/tokens';

import { PresetCard } from './PresetCard';
import { ResumeCard } from './ResumeCard';
import { TopicForm } from './TopicForm';
import { useAdventureOverview } from '../data/adventure.queries';
import { ADVENTURE_PRESETS } from '../logic/presets';

export function AdventuresScreen(): ReactElement {
  const { t } = useTranslation();
  const language = useAppLanguage();
  const isConnected = useIsConnected();
  const { openThread, startThread } = useOpenChat();
  const { resumableThread, isAtThreadLimit } = useAdventureOverview().data ?? {};
  const isChatOpen = usePathname() === '/chat';
  const [isSupportOpen, setIsSupportOpen] = useState(false);
  const { mutate: saveSupportTopic } = useDatabaseMutation((transaction, text: string) =>
    saveSupportMessage(transaction, { mode: 'adventure', text, appLanguage: language }, new Date())
  );

  function submitTopic(topic: string): void {
    // At the limit `startThread` opens the passcode gate, which must never precede support.
    if (isAtThreadLimit && checkKeywords(topic).verdict === 'support') {
      setIsSupportOpen(true);
      saveSupportTopic(topic);
    } else {
      startThread('adventure', topic);
    }
  }

  const header = (
    <>
      <ScreenHeader title={t('adventures.title')} />
      <OfflineBanner />
    </>
  );
  // As the footer, the form stays above the keyboard. The key clears it when a chat or support
  // opens, and keeps the typed topic when the passcode gate opens instead.
  const footer = (
    <TopicForm
      key={String(isChatOpen || isSupportOpen)}
      isDisabled={!isConnected}
      onSubmit={submitTopic}
    />
  );
  return (
    <Screen header={header} footer={footer}>
      {!isConnected && (
        <AppText variant="caption" color={colors.textSecondary} isCentered style={styles.notice}>
          {t('adventures.offline')}
        </AppText>
      )}
      {resumableThread && (
        <ResumeCard thread={resumableThread} onPress={() => openThread(resumableThread.id)} />
      )}
      <View style={styles.grid}>
        {ADVENTURE_PRESETS.map((preset) => (
          <PresetCard
            key={preset.id}
            preset={preset}
            isDisabled={!isConnected}
            onPress={() => startThread('adventure', preset.title[language])}
          />
        ))}
      </View>
      {isSupportOpen && <SupportSheet onClose={() => setIsSupportOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm + 2 },
});
