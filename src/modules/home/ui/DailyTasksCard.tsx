import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { QueryView } from '@/components/QueryView';
import { Skeleton } from '@/components/Skeleton';
import { layout } from '@/components/layout';
import { useOpenChat } from '@/modules/chat/data/open-chat';
import { useQotd } from '@/modules/progress/data/qotd.queries';
import { useClaimTaskReward } from '@/modules/progress/data/task.mutations';
import { useDailyTasks } from '@/modules/progress/data/task.queries';
import type { DailyTask, TaskType } from '@/modules/progress/logic/tasks';
import { useToday } from '@/state/clock';
import { colors, spacing } from '@/theme/tokens';

import { DoneTaskRow, OpenTaskRow, UpcomingTaskRow } from './TaskRows';

export function DailyTasksCard(): ReactElement {
  const today = useToday();
  const tasksQuery = useDailyTasks(today);
  const { mutate: claimReward } = useClaimTaskReward();
  const qotdState = useQotd();
  const { openLatestChat } = useOpenChat();

  const taskActions: Record<TaskType, () => void> = {
    ask3: () => openLatestChat(),
    addWord: () => router.navigate('/words'),
    quiz: () => router.navigate('/quiz'),
    qotd: () => router.navigate('/qotd'),
  };

  function renderRow(task: DailyTask): ReactElement {
    const { taskType } = task;
    if (task.status !== 'open') {
      const onClaim = (): void => claimReward({ date: today, taskType });
      return <DoneTaskRow key={taskType} task={task} onClaim={onClaim} />;
    }
    // Tasks renew at midnight, and the Question of the Day in the morning.
    if (taskType === 'qotd' && qotdState.status === 'ready' && qotdState.qotd.answered) {
      return <UpcomingTaskRow key={taskType} task={task} />;
    }
    return <OpenTaskRow key={taskType} task={task} onPress={taskActions[taskType]} />;
  }

  return (
    <QueryView query={tasksQuery} skeleton={<Skeleton rowCount={1} rowHeight={240} />}>
      {(tasks) => (
        <Card style={styles.card}>
          <TasksHeading tasks={tasks} />
          {tasks.map(renderRow)}
        </Card>
      )}
    </QueryView>
  );
}

function TasksHeading({ tasks }: { tasks: DailyTask[] }): ReactElement {
  const { t } = useTranslation();
  const doneCount = tasks.filter(({ status }) => status !== 'open').length;
  const isAllDone = doneCount === tasks.length;

  return (
    <View style={[layout.row, styles.heading]}>
      <AppText role="heading" variant="label" style={layout.fill}>
        {t('home.tasks.title')}
      </AppText>
      <AppText variant="caption" color={isAllDone ? colors.primary : colors.textSecondary}>
        {isAllDone
          ? t('home.tasks.allDone')
          : t('common.countOf', { current: doneCount, total: tasks.length })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.md + 2, paddingTop: spacing.md, paddingBottom: spacing.xs },
  heading: { marginBottom: spacing.xs },
});
