import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListenButton } from '@/components/ListenButton';
import { RaisedPressable } from '@/components/RaisedPressable';
import { getButtonColors } from '@/components/button-variants';
import { layout } from '@/components/layout';
import type { Language } from '@/domain/enums';
import {
  containsHan,
  doRangesOverlap,
  findTokens,
  sliceRange,
  type TextRange,
} from '@/domain/segmentation';
import { useSpokenRange } from '@/services/speech/read-aloud';
import { colors, radii, sizes, spacing } from '@/theme/tokens';

import { isTermTooLong } from '../logic/lookup-rules';
import { toggleToken } from '../logic/word-selection';

type Props = {
  sentence: string;
  language: Language;
  /** Receives a range of `sentence`. */
  onPick: (range: TextRange) => void;
};

const SELECTED_COLORS = { fill: colors.accent, edge: colors.accentEdge, text: colors.onPrimary };

/** A sentence's words as tiles large enough to tap. The tile being read aloud is highlighted. */
export function SentenceTiles({ sentence, language, onPick }: Props): ReactElement {
  const { t } = useTranslation();
  const [selection, setSelection] = useState<TextRange | null>(null);
  const spokenRange = useSpokenRange(sentence);
  const selectedTerm = selection ? sliceRange(sentence, selection) : '';

  function renderTile(token: TextRange): ReactElement {
    const label = sliceRange(sentence, token);
    const isIn = (range: TextRange | null): boolean =>
      range !== null && doRangesOverlap(token, range);
    const tileColors = isIn(selection)
      ? SELECTED_COLORS
      : getButtonColors(isIn(spokenRange) ? 'amber' : 'neutral', false);
    // A Chinese word spans several tokens, so the child marks its characters and then confirms.
    const isCheckbox = containsHan(label);

    return (
      <RaisedPressable
        key={token.start}
        role={isCheckbox ? 'checkbox' : 'button'}
        aria-checked={isCheckbox ? isIn(selection) : undefined}
        onPress={() => (isCheckbox ? setSelection(toggleToken(selection, token)) : onPick(token))}
        colors={tileColors}
        radius={radii.tile}
        style={styles.tile}
        faceStyle={styles.tileFace}
      >
        <AppText variant="answer" weight="bold" color={tileColors.text} language={language}>
          {label}
        </AppText>
      </RaisedPressable>
    );
  }

  return (
    <Card tint="violet" style={styles.card}>
      <View style={styles.tiles}>{findTokens(sentence).map(renderTile)}</View>
      <View style={layout.wrappingRow}>
        <ListenButton variant="secondary" text={sentence} language={language} />
        {selection && (
          <Button
            size="small"
            label={t('words.lookup.submitTerm', { term: selectedTerm })}
            isDisabled={isTermTooLong(selectedTerm)}
            style={styles.submit}
            onPress={() => onPick(selection)}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs + 2 },
  tile: { minWidth: sizes.target, maxWidth: '100%' },
  tileFace: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.sm + 2 },
  submit: { flexGrow: 1, flexShrink: 1 },
});
