import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { layout } from '@/components/layout';
import { Mascot } from '@/components/mascot/Mascot';
import { useAppLanguage } from '@/i18n/i18n';
import { useProfile } from '@/modules/profile/data/profile.queries';
import { colors, spacing } from '@/theme/tokens';

import { SuggestionList } from './SuggestionList';
import { useChat } from './chat-context';
import { getStarters } from '../logic/suggestions';

const MASCOT_HEIGHT_RATIO = 0.16;

export function EmptyChat(): ReactElement {
  const { t } = useTranslation();
  const language = useAppLanguage();
  const { ageBracket } = useProfile();
  const { mode } = useChat().reference;
  const { height } = useWindowDimensions();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[layout.column, styles.content]}
    >
      <View style={styles.greeting}>
        <Mascot size={Math.round(height * MASCOT_HEIGHT_RATIO)} />
        <AppText role="heading" variant="title" isCentered>
          {t(`chat.greetings.${mode}`)}
        </AppText>
        <View style={styles.notice}>
          <Icon icon={Eye} size={16} />
          <AppText variant="caption" color={colors.textSecondary} style={styles.noticeText}>
            {t('chat.parentNotice')}
          </AppText>
        </View>
      </View>
      <SuggestionList appearance="card" suggestions={getStarters(mode, ageBracket, language)} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg, paddingBottom: spacing.lg },
  greeting: { alignItems: 'center', gap: spacing.xs },
  notice: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs + 2, maxWidth: '100%' },
  noticeText: { flexShrink: 1 },
});
