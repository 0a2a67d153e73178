import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { ListenButton } from '@/components/ListenButton';
import { layout } from '@/components/layout';
import { useAppLanguage } from '@/i18n/i18n';
import { colors } from '@/theme/tokens';

import { AssistantBubble } from './AssistantBubble';

export function ReportedBubble(): ReactElement {
  const { t } = useTranslation();
  const language = useAppLanguage();
  return (
    <AssistantBubble pose="caring" tint="gray">
      <View style={layout.row}>
        <Icon icon={Flag} />
        <View style={layout.fill}>
          <AppText variant="label">{t('chat.reply.reportedTitle')}</AppText>
          <AppText variant="caption" color={colors.textSecondary}>
            {t('chat.reply.reported')}
          </AppText>
        </View>
        <ListenButton
          isCompact
          variant="quiet"
          text={t('chat.reply.reported')}
          language={language}
        />
      </View>
    </AssistantBubble>
  );
}
