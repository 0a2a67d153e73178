import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ListenButton } from '@/components/ListenButton';
import { MascotPrompt } from '@/components/MascotPrompt';
import { layout } from '@/components/layout';
import type { MascotPose } from '@/components/mascot/Mascot';
import { useHeightVariant, useIsCompact } from '@/components/use-is-compact';
import { useNarration } from '@/modules/profile/ui/use-narration';
import { spacing } from '@/theme/tokens';

import { QuizOption, type OptionStatus } from './QuizOption';
import { isCorrect, type QuizAnswer, type QuizItem, type QuizWord } from '../../logic/quiz';

type Props = { item: QuizItem; answer?: QuizAnswer; onAnswer: (answer: QuizAnswer) => void };

function getOptionStatus(option: QuizWord, answer: QuizAnswer | undefined): OptionStatus {
  if (!answer) {
    return 'open';
  }
  if (option.id === answer.word.id) {
    return 'correct';
  }
  return option.id === answer.chosenWordId ? 'incorrect' : 'unchosen';
}

function getMascotPose(answer: QuizAnswer | undefined): MascotPose {
  if (!answer) {
    return 'thinking';
  }
  return isCorrect(answer) ? 'celebrating' : 'greeting';
}

export function QuizQuestion({ item, answer, onAnswer }: Props): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const gap = useHeightVariant({ regular: spacing.md, tall: spacing.xxl });
  const { word, clue, options } = item;
  useNarration(clue, word.language);

  return (
    <View style={{ gap }}>
      <AppText role="heading" variant={isCompact ? 'heading' : 'title'}>
        {t('words.quiz.prompt')}
      </AppText>
      {isCompact ? (
        <Card style={[layout.row, styles.compactClue]}>
          <AppText language={word.language} style={layout.fill}>
            {clue}
          </AppText>
          <ListenButton isCompact text={clue} language={word.language} />
        </Card>
      ) : (
        <MascotPrompt pose={getMascotPose(answer)}>
          <AppText variant="answer" language={word.language}>
            {clue}
          </AppText>
          <View style={layout.wrappingRow}>
            <ListenButton text={clue} language={word.language} />
          </View>
        </MascotPrompt>
      )}
      <View style={styles.options}>
        {options.map((option) => (
          <QuizOption
            key={option.id}
            word={option}
            status={getOptionStatus(option, answer)}
            onPress={() => onAnswer({ word, chosenWordId: option.id })}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  compactClue: { padding: spacing.md },
  options: { gap: spacing.sm + 2 },
});
