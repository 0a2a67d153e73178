import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ListenButton } from '@/components/ListenButton';
import { layout } from '@/components/layout';
import { useHasLargeText } from '@/components/use-is-narrow';
import type { Word } from '@/database/schema/words';
import { spacing, tints } from '@/theme/tokens';

type Props = { word: Pick<Word, 'term' | 'meaning' | 'language'> };

export function WordSummary({ word: { term, meaning, language } }: Props): ReactElement {
  const { t } = useTranslation(undefined, { lng: language });
  const hasLargeText = useHasLargeText();
  return (
    <View style={hasLargeText ? layout.stack : styles.row}>
      <View style={[styles.text, !hasLargeText && layout.fill]}>
        <AppText variant="heading" weight="black" color={tints.violet.text} language={language}>
          {term}
        </AppText>
        <AppText language={language}>{meaning}</AppText>
      </View>
      <ListenButton
        isCompact
        variant="violet"
        text={t('words.spokenMeaning', { term, meaning })}
        language={language}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  text: { gap: 2 },
});
