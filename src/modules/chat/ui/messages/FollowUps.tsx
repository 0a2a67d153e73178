import type { ReactElement } from 'react';
import { View } from 'react-native';

import { layout } from '@/components/layout';
import { useProfile } from '@/modules/profile/data/profile.queries';

import { AdventureFinale } from './AdventureFinale';
import { useBubbleIndent } from './AssistantBubble';
import type { Conversation } from '../../data/conversation.queries';
import { ADVENTURE_STEP_COUNT, isAdventureInProgress } from '../../logic/adventure';
import { getFollowUps } from '../../logic/suggestions';
import { SuggestionList } from '../SuggestionList';

/** What follows the latest reply: an adventure's finale, and the suggestions or choices. */
export function FollowUps({ conversation }: { conversation: Conversation }): ReactElement | null {
  const { thread, exchanges, answerCount } = conversation;
  const { ageBracket } = useProfile();
  const indent = useBubbleIndent();

  if (!thread) {
    return null;
  }
  const isFinale =
    thread.mode === 'adventure' &&
    answerCount === ADVENTURE_STEP_COUNT &&
    exchanges.at(-1)?.question.status === 'answered';
  return (
    <View style={layout.stack}>
      {isFinale && <AdventureFinale />}
      <View style={indent}>
        <SuggestionList
          appearance={isAdventureInProgress(thread) ? 'choice' : 'pill'}
          suggestions={getFollowUps(exchanges, thread, ageBracket)}
        />
      </View>
    </View>
  );
}
