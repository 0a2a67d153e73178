import star from '@iconify-icons/fluent-emoji-flat/star';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { GradientPanel } from '@/components/GradientPanel';
import { Illustration } from '@/components/Illustration';
import { Screen } from '@/components/Screen';
import { layout } from '@/components/layout';
import { Mascot } from '@/components/mascot/Mascot';
import { goBack } from '@/components/navigation';
import { useIsCompact } from '@/components/use-is-compact';
import { useAppLanguage } from '@/i18n/i18n';
import { useNarration } from '@/modules/profile/ui/use-narration';
import { XP_VALUES } from '@/modules/progress/logic/xp';
import { colors, gradients, radii, spacing, tints, type TintName } from '@/theme/tokens';

import { getMissedWords, getRating, getScore, type QuizAnswer } from '../../logic/quiz';
import { WordSummary } from '../WordSummary';

type Props = { answers: readonly QuizAnswer[]; onPlayAgain: () => void };

const STAR_DELAY_MS = 140;

export function QuizResult({ answers, onPlayAgain }: Props): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const score = getScore(answers);
  const missedWords = getMissedWords(answers);
  const title = t(`words.quiz.result.${getRating(score)}`);
  const summary = `${title} ${t('words.quiz.result.spokenScore', { score, total: answers.length })}`;
  useNarration(summary, useAppLanguage());

  return (
    <Screen footer={<Button label={t('common.done')} onPress={goBack} />}>
      <View style={styles.content}>
        <GradientPanel gradient={gradients.primary} style={styles.hero}>
          <Mascot pose="celebrating" size={isCompact ? 96 : 150} />
          <AppText role="heading" variant="title" color={colors.onPrimary} isCentered>
            {title}
          </AppText>
          <View style={styles.stars}>
            {answers.map((_, index) => (
              <Animated.View key={index} entering={ZoomIn.delay(index * STAR_DELAY_MS)}>
                <View style={index >= score && styles.unearnedStar}>
                  <Illustration source={star} size={40} />
                </View>
              </Animated.View>
            ))}
          </View>
        </GradientPanel>
        <View style={styles.statistics}>
          <Statistic
            tint="green"
            label={t('words.quiz.result.score')}
            value={`${score}/${answers.length}`}
          />
          <Statistic
            tint="amber"
            label={t('words.quiz.result.earned')}
            value={t('common.xpGain', { amount: score * XP_VALUES.quizAnswer })}
          />
        </View>
        <Button
          variant="secondary"
          icon={RotateCcw}
          label={t('words.quiz.result.playAgain')}
          onPress={onPlayAgain}
        />
        {missedWords.length > 0 && (
          <Card style={layout.stack}>
            <AppText role="heading" variant="label" color={colors.textSecondary}>
              {t('words.quiz.result.review')}
            </AppText>
            {missedWords.map((word) => (
              <WordSummary key={word.id} word={word} />
            ))}
          </Card>
        )}
      </View>
    </Screen>
  );
}

type StatisticProps = { tint: TintName; label: string; value: string };

function Statistic({ tint, label, value }: StatisticProps): ReactElement {
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label} ${value}`}
      tint={tint}
      style={styles.statistic}
    >
      <AppText variant="caption" color={tints[tint].text} isCentered>
        {label}
      </AppText>
      <AppText variant="title" maxFontSizeMultiplier={1.2} color={tints[tint].text} isCentered>
        {value}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.md, paddingTop: spacing.md },
  hero: { alignItems: 'center', gap: spacing.sm, padding: spacing.lg, borderRadius: radii.sheet },
  stars: { flexDirection: 'row', gap: spacing.xs },
  unearnedStar: { opacity: 0.25 },
  statistics: { flexDirection: 'row', gap: spacing.md },
  statistic: { flex: 1, paddingHorizontal: spacing.xs, paddingVertical: spacing.md },
});
