import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card, PressableCard } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { RaisedPressable } from '@/components/RaisedPressable';
import { getButtonColors } from '@/components/button-variants';
import { layout } from '@/components/layout';
import type { Language } from '@/domain/enums';
import type { TextRange } from '@/services/speech/speech-service';
import { colors, radii, sizes, spacing } from '@/theme/tokens';

import { isTermTooLong } from '../logic/lookup-rules';
import {
  containsHan,
  doRangesOverlap,
  findSentences,
  findTokens,
  sliceRange,
} from '../logic/segmentation';
import { toggleToken } from '../logic/word-selection';

type TextProps = { text: string; language: Language; onPick: (range: TextRange) => void };
type Props = TextProps & { onCancel: () => void };

const SELECTED_COLORS = { fill: colors.accent, edge: colors.accentEdge, text: colors.onPrimary };

/** The sentences of `text`. The open one shows its words as tiles large enough to tap. */
export function WordPicker({ text, language, onPick, onCancel }: Props): ReactElement {
  const { t } = useTranslation();
  const [openIndex, setOpenIndex] = useState(0);
  return (
    <View style={styles.sentences}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <AppText role="heading" variant="heading">
            {t('words.lookup.title')}
          </AppText>
          <AppText color={colors.textSecondary}>
            {t(language === 'zh' ? 'words.lookup.pickCharacters' : 'words.lookup.pickWord')}
          </AppText>
        </View>
        <IconButton icon={X} label={t('common.cancel')} onPress={onCancel} />
      </View>
      {findSentences(text).map((sentence, index) =>
        index === openIndex ? (
          <SentenceTiles
            key={sentence.start}
            text={text}
            sentence={sentence}
            language={language}
            onPick={onPick}
          />
        ) : (
          <PressableCard
            key={sentence.start}
            onPress={() => setOpenIndex(index)}
            faceStyle={styles.card}
          >
            <AppText language={language}>{sliceRange(text, sentence)}</AppText>
          </PressableCard>
        )
      )}
      <AppText variant="caption" color={colors.textSecondary} isCentered>
        {t('words.lookup.parentNotice')}
      </AppText>
    </View>
  );
}

function SentenceTiles({
  text,
  sentence,
  language,
  onPick,
}: TextProps & { sentence: TextRange }): ReactElement {
  const { t } = useTranslation();
  const [selection, setSelection] = useState<TextRange | null>(null);
  const tokens = findTokens(text).filter((token) => doRangesOverlap(token, sentence));
  const selectedTerm = selection ? sliceRange(text, selection) : '';

  // A Chinese word spans several tokens, so the child marks its characters and then confirms.
  function pressToken(token: TextRange): void {
    if (containsHan(sliceRange(text, token))) {
      setSelection(toggleToken(selection, token));
    } else {
      onPick(token);
    }
  }

  return (
    <Card tint="violet" style={styles.card}>
      <View style={styles.tiles}>
        {tokens.map((token) => {
          const isSelected = selection !== null && doRangesOverlap(token, selection);
          const tileColors = isSelected ? SELECTED_COLORS : getButtonColors('neutral', false);
          return (
            <RaisedPressable
              key={token.start}
              {...(containsHan(sliceRange(text, token)) && {
                role: 'checkbox',
                'aria-checked': isSelected,
              })}
              onPress={() => pressToken(token)}
              colors={tileColors}
              radius={radii.tile}
              style={styles.tile}
              faceStyle={styles.tileFace}
            >
              <AppText variant="answer" weight="bold" color={tileColors.text} language={language}>
                {sliceRange(text, token)}
              </AppText>
            </RaisedPressable>
          );
        })}
      </View>
      {selection && (
        <Button
          label={t('words.lookup.submitTerm', { term: selectedTerm })}
          isDisabled={isTermTooLong(selectedTerm)}
          onPress={() => onPick(selection)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  sentences: { gap: spacing.sm },
  card: { gap: spacing.md, padding: spacing.md },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs + 2 },
  tile: { minWidth: sizes.target, maxWidth: '100%' },
  tileFace: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.sm + 2 },
});
