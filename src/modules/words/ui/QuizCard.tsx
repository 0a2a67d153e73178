import puzzlePiece from '@iconify-icons/fluent-emoji-flat/puzzle-piece';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IllustrationTile } from '@/components/Illustration';
import { ProgressBar } from '@/components/ProgressBar';
import { layout } from '@/components/layout';
import { useHasLargeText } from '@/components/use-is-narrow';
import { XP_VALUES } from '@/modules/progress/logic/xp';
import { colors, spacing, tints } from '@/theme/tokens';

import { getMissingWordCount, QUIZ_ITEM_COUNT, QUIZ_OPTION_COUNT } from '../logic/quiz';

type Props = { distinctTermCount: number };

/** Starts the quiz, or shows how many more words unlock it. */
export function QuizCard({ distinctTermCount }: Props): ReactElement {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const missingWordCount = getMissingWordCount(distinctTermCount);
  const isLocked = missingWordCount > 0;
  const description = isLocked
    ? t('words.quiz.locked', { count: missingWordCount })
    : t('words.quiz.ready', {
        itemCount: QUIZ_ITEM_COUNT,
        xp: QUIZ_ITEM_COUNT * XP_VALUES.quizAnswer,
      });
  return (
    <Card tint="violet" style={layout.stack}>
      <View style={layout.row}>
        {!hasLargeText && <IllustrationTile source={puzzlePiece} size={60} tint="neutral" />}
        <View style={layout.fill}>
          <AppText role="heading" variant="heading" color={tints.violet.text}>
            {t('words.quiz.title')}
          </AppText>
          <AppText variant="caption" color={tints.violet.text}>
            {description}
          </AppText>
          {isLocked && (
            <ProgressBar
              value={distinctTermCount}
              total={QUIZ_OPTION_COUNT}
              label={description}
              trackColor={colors.surface}
              height={10}
              style={styles.progress}
            />
          )}
        </View>
      </View>
      <Button
        icon={isLocked ? Lock : Play}
        label={t('words.quiz.start')}
        isDisabled={isLocked}
        onPress={() => router.navigate('/quiz')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  progress: { marginTop: spacing.xs + 2 },
});
