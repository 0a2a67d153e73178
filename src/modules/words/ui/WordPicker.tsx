import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { PressableCard } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { layout } from '@/components/layout';
import type { Language } from '@/domain/enums';
import { findSentences, sliceRange, type TextRange } from '@/domain/segmentation';
import { useAppLanguage } from '@/i18n/i18n';
import { useNarration } from '@/modules/profile/ui/use-narration';
import { colors, spacing } from '@/theme/tokens';

import { SentenceTiles } from './SentenceTiles';

type Props = {
  text: string;
  language: Language;
  onPick: (range: TextRange) => void;
  onCancel: () => void;
};

/** The sentences of `text`. The open one shows its words as tiles large enough to tap. */
export function WordPicker({ text, language, onPick, onCancel }: Props): ReactElement {
  const { t } = useTranslation();
  const [openIndex, setOpenIndex] = useState(0);
  const instruction = t(
    language === 'zh' ? 'words.lookup.pickCharacters' : 'words.lookup.pickWord'
  );

  useNarration(instruction, useAppLanguage());
  return (
    <View style={styles.sentences}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <AppText role="heading" variant="heading">
            {t('words.lookup.title')}
          </AppText>
          <AppText color={colors.textSecondary}>{instruction}</AppText>
        </View>
        <IconButton icon={X} label={t('common.cancel')} onPress={onCancel} />
      </View>
      {findSentences(text).map((sentence, index) =>
        index === openIndex ? (
          <SentenceTiles
            key={sentence.start}
            sentence={sliceRange(text, sentence)}
            language={language}
            onPick={({ start, end }) =>
              onPick({ start: sentence.start + start, end: sentence.start + end })
            }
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

const styles = StyleSheet.create({
  sentences: { gap: spacing.sm },
  card: { padding: spacing.md },
});
