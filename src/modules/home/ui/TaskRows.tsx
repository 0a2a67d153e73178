import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { ProgressBar } from '@/components/ProgressBar';
import { RaisedPressable } from '@/components/RaisedPressable';
import { getButtonColors } from '@/components/button-variants';
import { layout } from '@/components/layout';
import { useHasLargeText } from '@/components/use-is-narrow';
import { TASK_TARGETS, type DailyTask } from '@/modules/progress/logic/tasks';
import { XP_VALUES } from '@/modules/progress/logic/xp';
import { colors, sizes, spacing } from '@/theme/tokens';

/** At the default text size. With less, the reward moves to its own line. */
const MIN_TITLE_WIDTH = 112;

export function OpenTaskRow({
  task,
  onPress,
}: {
  task: DailyTask;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const { taskType, actionCount } = task;
  const title = t(`home.tasks.${taskType}`);
  const target = TASK_TARGETS[taskType];
  const hasSteps = target > 1;
  const progressLabel = t('common.countOf', { current: actionCount, total: target });

  return (
    <RaisedPressable
      aria-label={hasSteps ? `${title}, ${progressLabel}` : title}
      onPress={onPress}
      colors={getButtonColors('plain', false)}
      faceStyle={[styles.row, styles.openFace]}
    >
      <Icon icon={Circle} size={26} color={colors.inactive} />
      <AppText variant="label" style={[layout.fill, styles.title]}>
        {title}
      </AppText>
      {hasSteps ? (
        <View aria-hidden style={styles.row}>
          {!hasLargeText && (
            <ProgressBar
              value={actionCount}
              total={target}
              label={progressLabel}
              style={styles.bar}
            />
          )}
          <AppText
            variant="caption"
            color={colors.textSecondary}
          >{`${actionCount}/${target}`}</AppText>
        </View>
      ) : (
        <Icon icon={ChevronRight} size={20} />
      )}
    </RaisedPressable>
  );
}

export function UpcomingTaskRow({ task }: { task: DailyTask }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible style={[styles.row, styles.upcomingRow]}>
      <Icon icon={Sunrise} size={26} />
      <View style={layout.fill}>
        <AppText variant="label" color={colors.textSecondary} style={styles.title}>
          {t(`home.tasks.${task.taskType}`)}
        </AppText>
        <AppText variant="caption" color={colors.textSecondary}>
          {t('home.tasks.upcoming')}
        </AppText>
      </View>
    </View>
  );
}

export function DoneTaskRow({
  task,
  onClaim,
}: {
  task: DailyTask;
  onClaim: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const title = t(`home.tasks.${task.taskType}`);
  const { fontScale } = useWindowDimensions();
  const amount = XP_VALUES.task;
  const isClaimed = task.status === 'claimed';

  return (
    <View style={[styles.row, styles.doneRow]}>
      <View
        accessible
        role="checkbox"
        aria-checked
        aria-disabled
        aria-label={title}
        style={[styles.row, styles.doneTitle, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}
      >
        <Icon icon={CircleCheck} size={26} color={colors.primary} />
        <AppText
          variant="label"
          color={isClaimed ? colors.textSecondary : colors.text}
          style={[layout.fill, styles.title]}
        >
          {title}
        </AppText>
      </View>
      {isClaimed ? (
        <AppText variant="caption" weight="extraBold" color={colors.primary}>
          {t('common.xpGain', { amount })}
        </AppText>
      ) : (
        <Button
          size="small"
          variant="reward"
          label={t('home.tasks.claim', { amount })}
          accessibilityLabel={t('home.tasks.claimLabel', { amount, task: title })}
          onPress={onClaim}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.sm },
  openFace: { paddingVertical: spacing.xs, borderWidth: 0 },
  doneRow: {
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignContent: 'center',
    paddingVertical: 2,
  },
  doneTitle: { flexGrow: 1, minHeight: sizes.target - 4 },
  upcomingRow: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  title: { fontSize: 16, lineHeight: 20 },
  bar: { width: 56 },
});
