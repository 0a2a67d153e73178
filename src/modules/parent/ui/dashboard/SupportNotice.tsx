import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { PressableCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { layout } from '@/components/layout';
import { useHasLargeText } from '@/components/use-is-narrow';
import { tints } from '@/theme/tokens';

import { RECENT_FLAG_DAY_COUNT } from '../../logic/flags';
import { flagAppearances } from '../flag-appearances';

type Props = { count: number };

export function SupportNotice({ count }: Props): ReactElement {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const { icon, tint } = flagAppearances.support;
  const color = tints[tint].text;
  return (
    <PressableCard
      tint={tint}
      faceStyle={layout.row}
      onPress={() => router.navigate({ pathname: '/parent/history', params: { flag: 'support' } })}
    >
      {!hasLargeText && <Icon icon={icon} size={28} color={color} />}
      <View style={layout.fill}>
        <AppText variant="label" color={color}>
          {t('parent.dashboard.supportTitle')}
        </AppText>
        <AppText variant="caption" weight="regular" color={color}>
          {t('parent.dashboard.supportMessage', { count, dayCount: RECENT_FLAG_DAY_COUNT })}
        </AppText>
      </View>
      <Icon icon={ChevronRight} size={20} color={color} />
    </PressableCard>
  );
}
