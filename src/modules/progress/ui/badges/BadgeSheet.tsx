import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ListenButton } from '@/components/ListenButton';
import { Pill } from '@/components/Pill';
import { ProgressBar } from '@/components/ProgressBar';
import { Sheet } from '@/components/Sheet';
import { layout } from '@/components/layout';
import { formatDate } from '@/i18n/format-date';
import { useAppLanguage } from '@/i18n/i18n';
import { colors, spacing } from '@/theme/tokens';

import type { BadgeStatus } from '../../data/badge.queries';
import { BadgeMedal } from '../BadgeMedal';

type Props = { status: BadgeStatus; onClose: () => void };

export function BadgeSheet({ status, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const language = useAppLanguage();
  const { badgeId, value, target, earnedAt } = status;
  const name = t(`progress.badges.${badgeId}.name`);
  const goal = t(`progress.badges.${badgeId}.goal`);
  const progressLabel = t('common.countOf', { current: value, total: target });

  return (
    <Sheet title={name} isTitleHidden onClose={onClose}>
      <View style={styles.summary}>
        <BadgeMedal badgeId={badgeId} size={128} isEarned={earnedAt !== null} />
        <AppText role="heading" variant="title" isCentered>
          {name}
        </AppText>
        <AppText variant="answer" color={colors.textSecondary} isCentered>
          {goal}
        </AppText>
        {earnedAt && (
          <Pill
            tint="green"
            icon={CircleCheck}
            label={t('progress.badge.earnedOn', { date: formatDate(earnedAt, 'date', language) })}
          />
        )}
        <View style={styles.listen}>
          <ListenButton text={`${name}\n${goal}`} language={language} isCompact />
        </View>
      </View>
      {!earnedAt && (
        <View style={layout.row}>
          <ProgressBar value={value} total={target} label={goal} height={14} style={layout.fill} />
          <AppText variant="label">{progressLabel}</AppText>
        </View>
      )}
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.sm },
  listen: { position: 'absolute', top: 0, right: 0 },
});
