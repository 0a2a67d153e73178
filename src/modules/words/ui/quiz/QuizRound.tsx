import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { StepHeader } from '@/components/ScreenHeader';
import { layout } from '@/components/layout';
import { useDatabaseMutation } from '@/database/hooks';
import { colors, spacing } from '@/theme/tokens';

import { LeaveQuizGuard } from './LeaveQuizGuard';
import { QuizFeedback } from './QuizFeedback';
import { QuizQuestion } from './QuizQuestion';
import { QuizResult } from './QuizResult';
import { finishQuiz } from '../../data/quiz.mutations';
import { isCorrect, type QuizAnswer, type QuizItem } from '../../logic/quiz';

type Props = { quizId: string; items: readonly QuizItem[]; onPlayAgain: () => void };

export function QuizRound({ quizId, items, onPlayAgain }: Props): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [itemIndex, setItemIndex] = useState(0);
  const [answers, setAnswers] = useState<QuizAnswer[]>([]);
  const saveResult = useDatabaseMutation((transaction) =>
    finishQuiz(transaction, quizId, answers, new Date())
  );

  const item = items[itemIndex];
  const answer = answers[itemIndex];
  const isLastItem = itemIndex === items.length - 1;

  function recordAnswer(newAnswer: QuizAnswer): void {
    setAnswers([...answers, newAnswer]);
    if (isCorrect(newAnswer)) {
      void notificationAsync(NotificationFeedbackType.Success);
    }
  }

  function showNext(): void {
    if (isLastItem) {
      saveResult.mutate(undefined, { onSuccess: () => setItemIndex(items.length) });
    } else {
      setItemIndex(itemIndex + 1);
    }
  }

  if (!item) {
    return <QuizResult answers={answers} onPlayAgain={onPlayAgain} />;
  }
  // Not a `Screen`, because the feedback panel extends under the home bar.
  return (
    <View style={styles.screen}>
      <View style={{ paddingTop: insets.top }}>
        <StepHeader leading="close" step={itemIndex + 1} stepCount={items.length} />
      </View>
      <ScrollView
        key={itemIndex}
        contentContainerStyle={[layout.column, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        <QuizQuestion item={item} answer={answer} onAnswer={recordAnswer} />
      </ScrollView>
      {answer && (
        <QuizFeedback
          answer={answer}
          buttonLabel={t(isLastItem ? 'words.quiz.finish' : 'words.quiz.next')}
          isBusy={saveResult.isPending}
          onContinue={showNext}
        />
      )}
      <LeaveQuizGuard hasAnswers={answers.length > 0} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
});
