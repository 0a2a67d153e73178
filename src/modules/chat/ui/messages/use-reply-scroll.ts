import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import { Keyboard } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const MAX_QUESTION_HEIGHT_RATIO = 0.4;

/** Returns the row to put at the top: the question, unless it would push its reply out of view. */
function getTopIndex<Item>(list: FlashListRef<Item>, questionIndex: number): number {
  const questionHeight = list.getLayout(questionIndex)?.height ?? 0;
  const maxHeight = list.getWindowSize().height * MAX_QUESTION_HEIGHT_RATIO;
  return questionHeight <= maxHeight ? questionIndex : questionIndex + 1;
}

/**
 * The list's only automatic scrolling. Whenever `replyKey` changes it reveals the start of the reply
 * to the row at `questionIndex`; scrolling to the end would open a long answer at its last line.
 */
export function useReplyScroll<Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
  questionIndex: number,
  replyKey: string | undefined
): void {
  const isMotionReduced = useReducedMotion();
  const hasRevealedRef = useRef(false);

  // `scrollToIndex` falls short when it has to measure rows on the way.
  const correctOffset = useEffectEvent((animated: boolean) => {
    const list = listRef.current;
    const topLayout = list?.getLayout(getTopIndex(list, questionIndex));
    if (topLayout) {
      list?.scrollToOffset({ offset: topLayout.y, animated });
    }
  });
  const revealReply = useEffectEvent(async () => {
    // The first reveal is part of opening the thread.
    const animated = hasRevealedRef.current && !isMotionReduced;
    hasRevealedRef.current = true;
    const list = listRef.current;
    await list?.scrollToIndex({ index: getTopIndex(list, questionIndex), animated });
    correctOffset(animated);
  });
  useEffect(() => {
    if (replyKey !== undefined) {
      void revealReply();
    }
  }, [replyKey]);

  // A tutor's question is the last paragraph, and the child needs it while typing the attempt.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      listRef.current?.scrollToEnd({ animated: !isMotionReduced })
    );
    return () => subscription.remove();
  }, [isMotionReduced, listRef]);
}
