import sun from '@iconify-icons/fluent-emoji-flat/sun';
import sunBehindCloud from '@iconify-icons/fluent-emoji-flat/sun-behind-cloud';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { PressableCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Illustration } from '@/components/Illustration';
import { layout } from '@/components/layout';
import { useIsNarrow } from '@/components/use-is-narrow';
import { colors, spacing, tints } from '@/theme/tokens';

import { useQotd } from '../../data/qotd.queries';
import { XP_VALUES } from '../../logic/xp';

export function QotdCard(): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const state = useQotd();
  const isUnavailable = state.status === 'offline' || state.status === 'error';
  const qotd = state.status === 'ready' ? state.qotd : undefined;

  return (
    <PressableCard
      tint="amber"
      onPress={() => router.navigate('/qotd')}
      faceStyle={[layout.row, styles.face]}
    >
      {!isNarrow && <Illustration source={isUnavailable ? sunBehindCloud : sun} size={46} />}
      <View style={layout.fill}>
        <AppText variant="caption" weight="extraBold" color={tints.amber.text}>
          {qotd?.answered
            ? t('progress.qotd.titleAnswered')
            : t('progress.qotd.titleWithXp', { amount: XP_VALUES.qotd })}
        </AppText>
        {state.status === 'ready' ? (
          <AppText variant="label" language={state.qotd.language} style={styles.question}>
            {state.qotd.question}
          </AppText>
        ) : (
          <AppText weight="bold" color={colors.textSecondary}>
            {t(`progress.qotd.${state.status}.title`)}
          </AppText>
        )}
      </View>
      <Icon
        icon={qotd?.answered ? CircleCheck : ChevronRight}
        color={qotd?.answered ? colors.primary : tints.amber.text}
      />
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  face: { minHeight: 78, paddingHorizontal: spacing.md + 2, paddingVertical: spacing.md },
  question: { fontSize: 18, lineHeight: 24 },
});
