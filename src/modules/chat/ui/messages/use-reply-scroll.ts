import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, type RefObject } from 'react';
import { Keyboard } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** Keeps the last line of the question in view above its reply. */
const QUESTION_PREVIEW_HEIGHT = 64;

/**
 * The list's only automatic scrolling. Whenever `replyKey` changes it reveals the start of the row
 * at `replyIndex`; scrolling to the end would open a long answer at its last line.
 */
export function useReplyScroll<Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
  replyIndex: number,
  replyKey: string | undefined
): void {
  const animated = !useReducedMotion();

  // `scrollToIndex` falls short when it has to measure rows on the way.
  const correctOffset = useEffectEvent(() => {
    const replyLayout = listRef.current?.getLayout(replyIndex);
    if (replyLayout) {
      const offset = Math.max(0, replyLayout.y - QUESTION_PREVIEW_HEIGHT);
      listRef.current?.scrollToOffset({ offset, animated });
    }
  });
  const revealReply = useEffectEvent(async () => {
    const viewOffset = -QUESTION_PREVIEW_HEIGHT;
    await listRef.current?.scrollToIndex({ index: replyIndex, viewOffset, animated });
    correctOffset();
  });
  useEffect(() => {
    if (replyKey !== undefined) {
      void revealReply();
    }
  }, [replyKey]);

  // A tutor's question is the last paragraph, and the child needs it while typing the attempt.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      listRef.current?.scrollToEnd({ animated })
    );
    return () => subscription.remove();
  }, [animated, listRef]);
}
