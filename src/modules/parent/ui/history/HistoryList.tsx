import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ErrorText } from '@/components/ErrorText';
import { Skeleton } from '@/components/Skeleton';
import { layout } from '@/components/layout';
import { spacing } from '@/theme/tokens';

import { DayHeading } from './DayHeading';
import { HistoryCard } from './HistoryCard';
import type { History } from '../../data/history.queries';
import type { HistoryEntry } from '../../logic/history-entry';

type Props = History & { query: UseInfiniteQueryResult<History> };

export function HistoryList({ entries, criteria, query }: Props): ReactElement {
  const listRef = useRef<FlashListRef<HistoryEntry>>(null);
  const criteriaKey = JSON.stringify(criteria);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [criteriaKey]);

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) {
      void query.fetchNextPage();
    }
  }

  return (
    <FlashList
      ref={listRef}
      data={entries}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <View style={[layout.column, styles.item]}>
          {item.localDate !== entries[index - 1]?.localDate && <DayHeading date={item.localDate} />}
          <HistoryCard entry={item} />
        </View>
      )}
      ListFooterComponent={<ListFooter query={query} onRetry={loadNextPage} />}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}

function ListFooter({
  query,
  onRetry,
}: Pick<Props, 'query'> & { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[layout.column, styles.item]}>
      {query.isFetchingNextPage && <Skeleton rowCount={1} rowHeight={140} />}
      {query.isFetchNextPageError && (
        <>
          <ErrorText message={t('parent.history.pageFailed')} />
          <Button label={t('common.retry')} variant="secondary" onPress={onRetry} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { gap: spacing.sm, paddingBottom: spacing.md },
});
