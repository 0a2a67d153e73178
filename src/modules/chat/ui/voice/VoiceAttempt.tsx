import Mic from 'lucide-react-native/icons/mic';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ErrorText } from '@/components/ErrorText';
import { layout } from '@/components/layout';
import { Mascot } from '@/components/mascot/Mascot';
import type { Language } from '@/domain/enums';
import { useIsConnected } from '@/services/network/use-is-connected';
import { useReadAloud } from '@/services/speech/read-aloud';
import { colors, spacing } from '@/theme/tokens';

import { MicrophonePulse } from './MicrophonePulse';
import { VoiceNotice } from './VoiceNotice';
import { usePictureSize } from './use-picture-size';
import { useTranscript } from './use-transcript';
import { getQuestionLength, MAX_QUESTION_LENGTH } from '../../logic/question';

export interface VoiceActions {
  onSend: (text: string) => void;
  onRetry: () => void;
  onDownloadModel: () => void;
  onClose: () => void;
}

type Props = VoiceActions & { language: Language };

/** In the title's size, a longer transcript would push Send out of view. */
const MAX_TITLE_LENGTH = 60;

/** One recording and its result. A new `key` starts another. */
export function VoiceAttempt({
  language,
  onSend,
  onRetry,
  onDownloadModel,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const pictureSize = usePictureSize();
  const { stop: stopSpeaking } = useReadAloud();
  useEffect(stopSpeaking, [stopSpeaking]);
  const { transcript, status } = useTranscript(language);

  if (status !== 'listening' && transcript === '') {
    return (
      <VoiceNotice status={status}>
        {(status === 'ended' || status === 'failed') && (
          <Button icon={Mic} label={t('voice.retry')} onPress={onRetry} />
        )}
        {status === 'modelMissing' && (
          <Button label={t('common.askParent')} onPress={onDownloadModel} />
        )}
        <Button variant="secondary" label={t('voice.typeInstead')} onPress={onClose} />
      </VoiceNotice>
    );
  }

  const length = getQuestionLength(transcript);
  const isTooLong = length > MAX_QUESTION_LENGTH;
  return (
    <>
      <View style={styles.transcript}>
        <AppText variant="caption" color={colors.textSecondary} isCentered>
          {t(status === 'listening' ? 'voice.listening' : 'voice.heard')}
        </AppText>
        {transcript === '' ? (
          <AppText variant="title" color={colors.textSecondary} isCentered>
            {t('voice.prompt')}
          </AppText>
        ) : (
          <AppText
            variant={length > MAX_TITLE_LENGTH ? 'answer' : 'title'}
            language={language}
            isCentered
          >
            {transcript}
          </AppText>
        )}
      </View>
      <View style={styles.picture}>
        {status === 'listening' ? (
          <MicrophonePulse size={pictureSize} />
        ) : (
          <Mascot pose={isTooLong ? 'thinking' : 'greeting'} size={pictureSize} />
        )}
      </View>
      {isTooLong && <ErrorText message={t('voice.tooLong')} />}
      {!isConnected && <ErrorText message={t('voice.offline')} />}
      <View style={layout.wrappingRow}>
        <Button
          variant="secondary"
          icon={RotateCcw}
          label={t('voice.retry')}
          onPress={onRetry}
          style={styles.action}
        />
        <Button
          icon={SendHorizontal}
          label={t('voice.send')}
          isDisabled={transcript === '' || isTooLong || !isConnected}
          onPress={() => onSend(transcript)}
          style={styles.action}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  transcript: { gap: spacing.sm },
  picture: { alignItems: 'center' },
  action: { flexGrow: 1, minWidth: '45%' },
});
