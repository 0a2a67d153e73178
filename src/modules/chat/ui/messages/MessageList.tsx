import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { layout } from '@/components/layout';
import { spacing } from '@/theme/tokens';

import { MessageRowView } from './MessageRowView';
import { getRowKey, type MessageRow } from '../../logic/message-rows';

type Props = { rows: MessageRow[]; footer: ReactElement | null; onLoadOlder?: () => void };

/** Keeps the last line of the question in view above its reply. */
const QUESTION_PREVIEW_HEIGHT = 64;

export function MessageList({ rows, footer, onLoadOlder }: Props): ReactElement {
  const listRef = useRef<FlashListRef<MessageRow>>(null);
  const isMotionReduced = useReducedMotion();
  const [isLoaded, setIsLoaded] = useState(false);
  const latestQuestionIndex = rows.findLastIndex(({ kind }) => kind === 'question');
  const [initialIndex] = useState(latestQuestionIndex);
  const lastRow = rows.at(-1);
  const lastRowKey = lastRow && getRowKey(lastRow);

  // Scrolling to the end would open a long answer at its last line.
  const revealLatestReply = useEffectEvent(() =>
    listRef.current?.scrollToIndex({
      index: latestQuestionIndex + 1,
      viewOffset: -QUESTION_PREVIEW_HEIGHT,
      animated: !isMotionReduced,
    })
  );
  useEffect(() => {
    if (isLoaded) {
      void revealLatestReply();
    }
  }, [isLoaded, lastRowKey]);

  // A tutor's question is the last paragraph, and the child needs it while typing the attempt.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      listRef.current?.scrollToEnd({ animated: !isMotionReduced })
    );
    return () => subscription.remove();
  }, [isMotionReduced]);

  return (
    <FlashList
      ref={listRef}
      data={rows}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      renderItem={renderRow}
      initialScrollIndex={initialIndex}
      onLoad={() => setIsLoaded(true)}
      onStartReached={onLoadOlder}
      onStartReachedThreshold={1}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListFooterComponent={<View style={[layout.column, styles.footer]}>{footer}</View>}
    />
  );
}

function getRowType({ kind }: MessageRow): string {
  return kind;
}

function renderRow({ item }: { item: MessageRow }): ReactElement {
  return (
    <View style={[layout.column, styles.row]}>
      <MessageRowView row={item} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs + 2 },
  footer: { paddingTop: spacing.xs + 2, paddingBottom: spacing.lg },
});
