import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/components/layout';
import { spacing } from '@/theme/tokens';

import { MessageRowView } from './MessageRowView';
import { RiseIn } from './RiseIn';
import { useReplyScroll } from './use-reply-scroll';
import { getRowKey, type MessageRow } from '../../logic/message-rows';

type Props = { rows: MessageRow[]; followUps: ReactElement | null; onLoadOlder?: () => void };

// An item and not a list footer, because `scrollToIndex` never scrolls a footer into view.
const FOLLOW_UPS_ITEM = { kind: 'followUps' } as const;

type Item = MessageRow | typeof FOLLOW_UPS_ITEM;

const getItemKey = (item: Item): string =>
  item.kind === 'followUps' ? item.kind : getRowKey(item);
const getItemType = (item: Item): string => item.kind;

export function MessageList({ rows, followUps, onLoadOlder }: Props): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);
  const items = useMemo(() => [...rows, FOLLOW_UPS_ITEM], [rows]);
  const latestQuestionIndex = rows.findLastIndex(({ kind }) => kind === 'question');
  const latestRowKeys = rows.slice(latestQuestionIndex).map(getRowKey);
  // FlashList leaves the items after `initialScrollIndex` at stale offsets, so it is the last one.
  const [initial] = useState({
    index: latestQuestionIndex > 0 ? items.length - 1 : undefined,
    rowKeys: latestRowKeys,
  });
  const [isLoaded, setIsLoaded] = useState(false);
  useReplyScroll(listRef, latestQuestionIndex, isLoaded ? latestRowKeys.at(-1) : undefined);

  function renderItem({ item }: { item: Item }): ReactElement {
    if (item.kind === 'followUps') {
      return <View style={[layout.column, styles.followUps]}>{followUps}</View>;
    }
    const key = getRowKey(item);
    const content = (
      <View style={[layout.column, styles.row]}>
        <MessageRowView row={item} />
      </View>
    );
    const isNew = latestRowKeys.includes(key) && !initial.rowKeys.includes(key);
    return isNew ? <RiseIn key={key}>{content}</RiseIn> : content;
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      renderItem={renderItem}
      initialScrollIndex={initial.index}
      onLoad={() => setIsLoaded(true)}
      onStartReached={onLoadOlder}
      onStartReachedThreshold={1}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs + 2 },
  followUps: { paddingTop: spacing.xs + 2, paddingBottom: spacing.md },
});
