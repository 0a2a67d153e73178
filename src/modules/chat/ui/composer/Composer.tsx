import Mic from 'lucide-react-native/icons/mic';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import type { Language } from '@/domain/enums';
import { useIsPremium } from '@/modules/premium/data/entitlement.queries';
import { useIsConnected } from '@/services/network/use-is-connected';
import { useReadAloud } from '@/services/speech/read-aloud';
import { spacing } from '@/theme/tokens';

import { BottomBar } from './BottomBar';
import { CameraButton } from './CameraButton';
import { ComposerCaption } from './ComposerCaption';
import { PhotoAttachment } from './PhotoAttachment';
import { QuestionField } from './QuestionField';
import { updateDraft, useDraft } from '../../data/draft-store';
import { consumeListeningRequest } from '../../data/open-chat';
import { useSender } from '../../data/use-sender';
import { getQuestionLength, isDraftEmpty, isDraftSendable } from '../../logic/question';
import { useChat } from '../chat-context';
import { useVoiceInput } from '../voice/use-voice-input';

export type PlaceholderName = 'question' | 'attempt' | 'idea';

type Props = { placeholderName: PlaceholderName; threadLanguage: Language };

const ROUND_BUTTON_SIZE = 50;

/** The only subscriber to the draft, so that typing renders nothing else. */
export function Composer({ placeholderName, threadLanguage }: Props): ReactElement {
  const { t } = useTranslation();
  const { reference, canSend, openOverlay } = useChat();
  const { threadId } = reference;
  const draft = useDraft(threadId);
  const hasPhoto = draft.photoBase64 !== null;
  const isConnected = useIsConnected();
  const isPremium = useIsPremium();
  const { sendDraft, sendText } = useSender();
  const { stop: stopSpeaking } = useReadAloud();

  function submitDraft(language?: Language): void {
    if (hasPhoto && !isPremium) {
      openOverlay({ kind: 'photoLocked' });
      return;
    }
    Keyboard.dismiss();
    stopSpeaking();
    sendDraft(reference, language);
  }

  function submitTranscript(text: string, language: Language): void {
    // Home's microphone can open a thread that has typed text, which is not part of the question.
    if (getQuestionLength(draft.text) > 0) {
      sendText(reference, text, language);
      return;
    }
    // In the draft, the transcript stays if it cannot be sent.
    updateDraft(threadId, { text });
    submitDraft(language);
  }

  const { startListening, overlay } = useVoiceInput({
    language: threadLanguage,
    onSend: submitTranscript,
  });

  const listenIfRequested = useEffectEvent(() => {
    if (consumeListeningRequest(threadId) && canSend) {
      startListening();
    }
  });
  useEffect(() => listenIfRequested(), []);

  const roundButton =
    isConnected && isDraftEmpty(draft)
      ? {
          icon: Mic,
          label: t('chat.composer.speak'),
          isDisabled: !canSend,
          onPress: startListening,
        }
      : {
          icon: SendHorizontal,
          label: t('chat.composer.send'),
          isDisabled: !canSend || !isDraftSendable(draft),
          onPress: () => submitDraft(),
        };

  return (
    <BottomBar>
      {hasPhoto && (
        <PhotoAttachment onRemove={() => updateDraft(threadId, { photoBase64: null })} />
      )}
      <View style={styles.controls}>
        <CameraButton />
        <QuestionField
          value={draft.text}
          placeholder={t(`chat.composer.placeholders.${hasPhoto ? 'photo' : placeholderName}`)}
          onChangeText={(text) => updateDraft(threadId, { text })}
          onSubmit={() => submitDraft()}
        />
        <IconButton variant="primary" size={ROUND_BUTTON_SIZE} {...roundButton} />
      </View>
      <ComposerCaption length={getQuestionLength(draft.text)} />
      {overlay}
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
});
