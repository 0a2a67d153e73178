import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Pill } from '@/components/Pill';
import { BAR_MAX_FONT_SCALE } from '@/components/font-scale';
import { layout } from '@/components/layout';
import { useNarration } from '@/modules/profile/ui/use-narration';
import { XP_VALUES } from '@/modules/progress/logic/xp';
import { radii, spacing, tints } from '@/theme/tokens';

import { isCorrect, type QuizAnswer } from '../../logic/quiz';

type Props = { answer: QuizAnswer; buttonLabel: string; isBusy: boolean; onContinue: () => void };

export function QuizFeedback({ answer, buttonLabel, isBusy, onContinue }: Props): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { term, language } = answer.word;
  const outcome = isCorrect(answer) ? 'correct' : 'incorrect';
  const tint = outcome === 'correct' ? tints.green : tints.amber;

  // One voice speaks the whole sentence, so it is in the word's language.
  const spokenOptions = { term, lng: language };
  const spokenText = `${t(`words.quiz.${outcome}`, spokenOptions)} ${t('words.quiz.reveal', spokenOptions)}`;
  useNarration(spokenText, language);

  return (
    <Animated.View
      entering={FadeInDown.duration(180)}
      style={[styles.panel, { backgroundColor: tint.fill, paddingBottom: insets.bottom }]}
    >
      <View style={[layout.column, styles.content]}>
        <View style={layout.row}>
          <View style={layout.fill}>
            <AppText
              variant="heading"
              weight="black"
              color={tint.text}
              maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            >
              {t(`words.quiz.${outcome}`)}
            </AppText>
            {outcome === 'incorrect' && (
              <AppText weight="bold" color={tint.text} maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
                {t('words.quiz.reveal', { term })}
              </AppText>
            )}
          </View>
          {outcome === 'correct' && (
            <Pill tint="reward" label={t('common.xpGain', { amount: XP_VALUES.quizAnswer })} />
          )}
        </View>
        <Button label={buttonLabel} isBusy={isBusy} onPress={onContinue} />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  content: { gap: spacing.md, paddingVertical: spacing.lg },
});
