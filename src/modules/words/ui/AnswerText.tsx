import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { doRangesOverlap, findParagraphs, sliceRange } from '@/domain/segmentation';
import { useSpokenRange } from '@/services/speech/read-aloud';
import { colors, spacing, tints } from '@/theme/tokens';
import { getFontStyle, type TextVariant } from '@/theme/typography';

import { findHighlights, splitIntoSegments, type Highlight } from '../logic/highlights';
import type { AnswerContent, WordSelection } from '../logic/word-selection';

type Props = AnswerContent & {
  variant?: TextVariant;
  /** For a closing question. */
  isLastParagraphBold?: boolean;
  onSelectWord: (selection: WordSelection) => void;
};

/** An answer's paragraphs, with its tricky words and the word being read aloud highlighted. */
export function AnswerText({
  text,
  language,
  wordMeanings,
  variant = 'answer',
  isLastParagraphBold = false,
  onSelectWord,
}: Props): ReactElement {
  const { t } = useTranslation();
  const spokenRange = useSpokenRange(text);
  const highlights = useMemo(() => findHighlights(text, wordMeanings), [text, wordMeanings]);
  const paragraphs = findParagraphs(text);
  const boldIndex = isLastParagraphBold ? paragraphs.length - 1 : -1;

  function selectWord(range: Highlight | undefined): void {
    onSelectWord({ text, language, wordMeanings, range: range ?? null });
  }

  return (
    <View style={styles.paragraphs}>
      {paragraphs.map((paragraph, index) => (
        <AppText
          key={paragraph.start}
          variant={variant}
          weight={index === boldIndex ? 'extraBold' : undefined}
          language={language}
          // Screen readers can miss nested text, so each tricky word is also an action.
          accessibilityActions={highlights
            .filter((highlight) => doRangesOverlap(highlight, paragraph))
            .map(({ term }) => ({ name: `define:${term}`, label: t('words.meaningOf', { term }) }))}
          onAccessibilityAction={({ nativeEvent }) =>
            selectWord(highlights.find(({ term }) => `define:${term}` === nativeEvent.actionName))
          }
        >
          {splitIntoSegments(paragraph, highlights, spokenRange).map((segment) => (
            <Text
              key={segment.start}
              role={segment.highlight && 'button'}
              onPress={segment.highlight && (() => selectWord(segment.highlight))}
              style={[
                segment.highlight && [styles.trickyWord, getFontStyle('extraBold', language)],
                segment.isSpoken && styles.spokenWord,
              ]}
            >
              {sliceRange(text, segment)}
            </Text>
          ))}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  paragraphs: { gap: spacing.sm },
  trickyWord: {
    paddingHorizontal: 2,
    borderRadius: spacing.xs,
    backgroundColor: tints.violet.fill,
    color: colors.accent,
    textDecorationLine: 'underline',
    textDecorationStyle: 'dotted',
  },
  spokenWord: { borderRadius: spacing.xs, backgroundColor: tints.amber.border },
});
