import { FlashList } from '@shopify/flash-list';
import BookSearch from 'lucide-react-native/icons/book-search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Pill } from '@/components/Pill';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Skeleton } from '@/components/Skeleton';
import { StateView } from '@/components/StateView';
import type { ButtonVariant } from '@/components/button-variants';
import { layout } from '@/components/layout';
import { useIsNarrow } from '@/components/use-is-narrow';
import type { Word } from '@/database/schema/words';
import { spacing } from '@/theme/tokens';

import { DeleteWordDialog } from './DeleteWordDialog';
import { LookupSheet } from './LookupSheet';
import { QuizCard } from './QuizCard';
import { WordCard } from './WordCard';
import { useWordCounts, useWordPages } from '../data/word.queries';

export function WordsScreen(): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  // The counts are read first, so that the list's header is there when its words arrive.
  const { data: counts } = useWordCounts();
  const wordPages = useWordPages();
  const [isLookupOpen, setIsLookupOpen] = useState(false);
  const [wordToDelete, setWordToDelete] = useState<Word | null>(null);

  const header = (
    <ScreenHeader leading="none" title={t('words.list.title')}>
      {counts && counts.wordCount > 0 && !isNarrow && (
        <Pill tint="violet" label={t('words.list.count', { count: counts.wordCount })} />
      )}
    </ScreenHeader>
  );
  const quizCard = counts && <QuizCard distinctTermCount={counts.distinctTermCount} />;
  const renderLookupButton = (variant: ButtonVariant): ReactElement => (
    <Button
      variant={variant}
      icon={BookSearch}
      label={t('words.lookup.title')}
      onPress={() => setIsLookupOpen(true)}
    />
  );
  const listHeader = (
    <View style={[layout.column, styles.section]}>
      {quizCard}
      {renderLookupButton('secondary')}
    </View>
  );
  const emptyState = (
    <ScrollView tabIndex={0} contentContainerStyle={[layout.column, layout.grow, styles.section]}>
      <StateView title={t('words.list.empty.title')} message={t('words.list.empty.message')}>
        {renderLookupButton('primary')}
      </StateView>
      {quizCard}
    </ScrollView>
  );
  const skeleton = (
    <View style={layout.column}>
      <Skeleton rowHeight={132} />
    </View>
  );

  return (
    <Screen isTab hasOwnScrolling header={header}>
      <QueryView query={wordPages} skeleton={skeleton}>
        {(words) =>
          words.length === 0 ? (
            emptyState
          ) : (
            <FlashList
              data={words}
              keyExtractor={(word) => word.id}
              renderItem={({ item }) => (
                <View style={[layout.column, styles.row]}>
                  <WordCard word={item} onDelete={() => setWordToDelete(item)} />
                </View>
              )}
              ListHeaderComponent={listHeader}
              // A new word is inserted at the top, where it should be seen.
              maintainVisibleContentPosition={{ disabled: true }}
              onEndReached={() => void wordPages.fetchNextPage({ cancelRefetch: false })}
            />
          )
        }
      </QueryView>
      {isLookupOpen && <LookupSheet onClose={() => setIsLookupOpen(false)} />}
      {wordToDelete && (
        <DeleteWordDialog word={wordToDelete} onClose={() => setWordToDelete(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, paddingBottom: spacing.lg },
  row: { paddingBottom: spacing.md },
});
