import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Skeleton } from '@/components/Skeleton';
import { StateView } from '@/components/StateView';

import { QuizRound } from './QuizRound';
import { useQuizItems } from '../../data/quiz.queries';
import { QUIZ_OPTION_COUNT } from '../../logic/quiz';

export function QuizScreen(): ReactElement {
  const { t } = useTranslation();
  const [quizId, setQuizId] = useState(() => randomUUID());
  const itemsQuery = useQuizItems(quizId);

  if (itemsQuery.data) {
    return (
      <QuizRound
        key={quizId}
        quizId={quizId}
        items={itemsQuery.data}
        onPlayAgain={() => setQuizId(randomUUID())}
      />
    );
  }
  return (
    <Screen header={<ScreenHeader leading="close" title={t('words.quiz.title')} />}>
      <QueryView query={itemsQuery} skeleton={<Skeleton rowCount={5} />}>
        {() => (
          <StateView
            title={t('words.quiz.unavailable.title')}
            message={t('words.quiz.unavailable.message', { wordCount: QUIZ_OPTION_COUNT })}
          >
            <Button
              label={t('words.quiz.unavailable.action')}
              onPress={() => router.dismissTo('/words')}
            />
          </StateView>
        )}
      </QueryView>
    </Screen>
  );
}
