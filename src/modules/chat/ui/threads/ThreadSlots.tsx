import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/ProgressBar';
import { layout } from '@/components/layout';
import { colors, gradients, tints } from '@/theme/tokens';

type Props = { usedCount: number; threadLimit: number };

export function ThreadSlots({ usedCount, threadLimit }: Props): ReactElement {
  const { t } = useTranslation();
  if (usedCount > threadLimit) {
    return (
      <Card tint="amber">
        <AppText variant="caption" color={tints.amber.text}>
          {t('chat.threads.overLimit', { total: threadLimit, excess: usedCount - threadLimit + 1 })}
        </AppText>
      </Card>
    );
  }
  const label = t('chat.threads.slots', { used: usedCount, total: threadLimit });
  return (
    <View style={layout.row}>
      <ProgressBar
        value={usedCount}
        total={threadLimit}
        label={label}
        gradient={gradients.decorative}
        height={8}
        style={layout.fill}
      />
      <AppText variant="caption" color={colors.textSecondary}>
        {label}
      </AppText>
    </View>
  );
}
