import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Pill } from '@/components/Pill';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useIsNarrow } from '@/components/use-is-narrow';
import type { Thread } from '@/database/schema/chat';
import { SupportButton } from '@/modules/safety/ui/SupportButton';
import { spacing } from '@/theme/tokens';

import { useChat } from './chat-context';
import { getThreadTitle } from './thread-title';

type Props = { thread: Thread | null; remaining: number | null };

export function ChatHeader({ thread, remaining }: Props): ReactElement {
  const { t } = useTranslation();
  const { reference } = useChat();
  const isStacked = useIsNarrow() && remaining !== null;

  const title =
    reference.mode === 'ask' && !thread?.title
      ? t('chat.newChat')
      : getThreadTitle({ mode: reference.mode, title: thread?.title ?? '' }, t);
  return (
    <ScreenHeader>
      <View style={isStacked ? styles.stack : styles.row}>
        <AppText
          role="heading"
          variant={thread?.title || isStacked ? 'label' : 'heading'}
          numberOfLines={isStacked ? 1 : 2}
          style={styles.title}
        >
          {title}
        </AppText>
        {remaining !== null && (
          <View
            accessible
            role="status"
            aria-label={t('chat.remainingLabel', { count: remaining })}
          >
            <Pill
              label={t('chat.remaining', { count: remaining })}
              tint={remaining === 0 ? 'amber' : 'green'}
            />
          </View>
        )}
      </View>
      <SupportButton />
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  stack: { flex: 1, alignItems: 'flex-start' },
  title: { flexShrink: 1, maxWidth: '100%' },
});
