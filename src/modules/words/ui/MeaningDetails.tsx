import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ListenButton } from '@/components/ListenButton';
import { layout } from '@/components/layout';
import { useNarration } from '@/modules/profile/ui/use-narration';
import { ReportButton } from '@/modules/reports/ui/ReportButton';
import { colors, spacing, tints } from '@/theme/tokens';

import { AddWordButton } from './AddWordButton';
import { findTermRanges } from '../logic/highlights';
import type { SelectedWord } from '../logic/word-selection';

type Props = {
  word: SelectedWord;
  meaning: string;
  sourceMessageId: string | null;
  onReport: () => void;
};

export function MeaningDetails({ word, meaning, sourceMessageId, onReport }: Props): ReactElement {
  const { term, language } = word;
  const { t } = useTranslation(undefined, { lng: language });
  const spokenText = t('words.spokenMeaning', { term, meaning });
  useNarration(spokenText, language);
  return (
    <View style={styles.container}>
      <View style={layout.wrappingRow}>
        <AppText
          role="heading"
          variant="title"
          color={tints.violet.text}
          language={language}
          style={styles.term}
        >
          {term}
        </AppText>
        <View style={styles.actions}>
          <ReportButton onPress={onReport} />
          <ListenButton isCompact variant="violet" text={spokenText} language={language} />
        </View>
      </View>
      <AppText variant="answerLarge" language={language}>
        {meaning}
      </AppText>
      {word.sentence !== '' && <SentenceCard word={word} />}
      <AddWordButton word={{ term, language, meaning, sourceMessageId }} />
    </View>
  );
}

function SentenceCard({ word: { term, language, sentence } }: Pick<Props, 'word'>): ReactElement {
  const { t } = useTranslation(undefined, { lng: language });
  const quotation = t('words.quotation', { text: sentence });
  const { start, end } = findTermRanges(quotation, term)[0] ?? { start: 0, end: 0 };
  return (
    <Card style={styles.sentenceCard}>
      <AppText color={colors.textSecondary} language={language}>
        {quotation.slice(0, start)}
        <AppText weight="extraBold" color={colors.accent} language={language}>
          {quotation.slice(start, end)}
        </AppText>
        {quotation.slice(end)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.lg },
  term: { flexShrink: 1 },
  actions: { flexDirection: 'row', marginLeft: 'auto' },
  sentenceCard: { paddingVertical: spacing.md, backgroundColor: colors.background },
});
