import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import type { TFunction } from 'i18next';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Dialog } from '@/components/Dialog';
import { layout } from '@/components/layout';
import { useHasLargeText } from '@/components/use-is-narrow';
import { useAppLanguage } from '@/i18n/i18n';
import { useNarration } from '@/modules/profile/ui/use-narration';
import { colors, spacing, tints } from '@/theme/tokens';

import type { Celebration } from '../../data/celebration.queries';
import { BadgeMedal } from '../BadgeMedal';
import { CelebrationStage } from './CelebrationStage';
import { LevelMedal } from '../levels/LevelMedal';

type Props = { celebration: Celebration; onClose: () => void };

interface RewardItem {
  name: string;
  description: string;
  renderMedal: (size: number) => ReactElement;
}

function getTitle({ level, badgeIds }: Celebration, t: TFunction): string {
  if (level === undefined) {
    return t('progress.celebration.badges', { count: badgeIds.length });
  }
  return t(
    badgeIds.length > 0 ? 'progress.celebration.levelAndBadges' : 'progress.celebration.level'
  );
}

function getRewardItems({ level, badgeIds }: Celebration, t: TFunction): RewardItem[] {
  const badgeItems = badgeIds.map<RewardItem>((badgeId) => ({
    name: t(`progress.badges.${badgeId}.name`),
    description: t(`progress.badges.${badgeId}.goal`),
    renderMedal: (size) => <BadgeMedal badgeId={badgeId} size={size} isEarned />,
  }));
  if (level === undefined) {
    return badgeItems;
  }
  const levelItem: RewardItem = {
    name: t(`progress.levels.level${level}`),
    description: t('progress.level.number', { level }),
    renderMedal: (size) => <LevelMedal level={level} size={size} />,
  };
  return [levelItem, ...badgeItems];
}

export function CelebrationDialog({ celebration, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const title = getTitle(celebration, t);
  const items = getRewardItems(celebration, t);
  const singleItem = items.length === 1 ? items[0] : undefined;

  useNarration([title, ...items.map(({ name }) => name)].join('\n'), useAppLanguage());

  useEffect(() => {
    void notificationAsync(NotificationFeedbackType.Success);
  }, []);

  return (
    <Dialog
      title={title}
      picture={<CelebrationStage medal={singleItem?.renderMedal(96)} />}
      onClose={onClose}
    >
      {singleItem ? (
        <View style={styles.single}>
          {/* The dialog drops its picture, and the medal in it, for large text. */}
          {hasLargeText && <View style={styles.medal}>{singleItem.renderMedal(72)}</View>}
          <AppText variant="title" color={colors.accent} maxFontSizeMultiplier={1.2} isCentered>
            {singleItem.name}
          </AppText>
          <AppText color={colors.textSecondary} isCentered>
            {singleItem.description}
          </AppText>
        </View>
      ) : (
        items.map((item) => <RewardRow key={item.name} item={item} />)
      )}
      <Button label={t('progress.celebration.dismiss')} onPress={onClose} />
    </Dialog>
  );
}

function RewardRow({ item }: { item: RewardItem }): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <Card
      accessible
      tint="amber"
      style={[hasLargeText ? layout.wrappingRow : layout.row, styles.row]}
    >
      {item.renderMedal(44)}
      <View style={hasLargeText ? styles.fullWidth : layout.fill}>
        <AppText variant="label">{item.name}</AppText>
        <AppText variant="caption" color={tints.amber.text}>
          {item.description}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  single: { gap: spacing.xs, marginTop: -spacing.md, marginBottom: spacing.sm },
  medal: { alignSelf: 'center', marginTop: spacing.sm },
  fullWidth: { width: '100%' },
  row: { padding: spacing.sm },
});
