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
import { useChat } from '../chat-context';

/** What follows the latest reply: an adventure's finale, and the suggestions or choices. */
export function FollowUps({ conversation }: { conversation: Conversation }): ReactElement {
  const { thread, exchanges, answerCount } = conversation;
  const { mode } = useChat().reference;
  const { ageBracket } = useProfile();
  const indent = useBubbleIndent();

  const isFinale =
    mode === 'adventure' &&
    answerCount === ADVENTURE_STEP_COUNT &&
    exchanges.at(-1)?.question.status === 'answered';
  return (
    <View style={layout.stack}>
      {isFinale && <AdventureFinale />}
      <View style={indent}>
        <SuggestionList
          appearance={thread && isAdventureInProgress(thread) ? 'choice' : 'pill'}
          suggestions={getFollowUps(exchanges, mode, ageBracket)}
        />
      </View>
    </View>
  );
}
