import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { ListenButton } from '@/components/ListenButton';
import { RaisedPressable } from '@/components/RaisedPressable';
import type { ButtonColors } from '@/components/button-variants';
import { layout } from '@/components/layout';
import { useHeightVariant } from '@/components/use-is-compact';
import { colors, radii, spacing, tints } from '@/theme/tokens';

import type { QuizWord } from '../../logic/quiz';

export type OptionStatus = 'open' | 'correct' | 'incorrect' | 'unchosen';

type Props = { word: QuizWord; status: OptionStatus; onPress: () => void };

const STATUS_COLORS: Record<OptionStatus, ButtonColors> = {
  open: { fill: colors.surface, edge: colors.border, text: colors.text },
  correct: { fill: tints.green.fill, edge: colors.decorative, text: tints.green.text },
  incorrect: { fill: tints.amber.fill, edge: colors.reward, text: tints.amber.text },
  unchosen: { fill: colors.surface, edge: colors.border, text: colors.textSecondary },
};

export function QuizOption({ word: { term, language }, status, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const minHeight = useHeightVariant({ compact: 45, regular: 62, tall: 96 });
  const optionColors = STATUS_COLORS[status];
  const isMarked = status === 'correct' || status === 'incorrect';
  return (
    <View style={styles.row}>
      <RaisedPressable
        aria-label={isMarked ? t(`words.quiz.options.${status}`, { term }) : term}
        disabled={status !== 'open'}
        onPress={onPress}
        colors={optionColors}
        radius={radii.card}
        style={layout.fill}
        faceStyle={[layout.wrappingRow, styles.face, { minHeight }]}
      >
        <AppText
          variant="heading"
          color={optionColors.text}
          language={language}
          maxFontSizeMultiplier={1.5}
          style={styles.term}
        >
          {term}
        </AppText>
        {isMarked && (
          <Icon
            icon={status === 'correct' ? CircleCheck : CircleX}
            size={26}
            color={optionColors.text}
          />
        )}
      </RaisedPressable>
      <ListenButton isCompact variant="plain" text={term} language={language} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  term: { flexShrink: 1 },
  face: {
    alignContent: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
