import { Image } from 'expo-image';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { ListenButton } from '@/components/ListenButton';
import type { Message } from '@/database/schema/chat';
import { useIsPremium } from '@/modules/premium/data/entitlement.queries';
import { useProfile } from '@/modules/profile/data/profile.queries';
import { ReportButton } from '@/modules/reports/ui/ReportButton';
import { openShareCard } from '@/modules/sharing/data/open-share-card';
import type { WordSelection } from '@/modules/words/logic/word-selection';
import { AnswerText } from '@/modules/words/ui/AnswerText';
import { LookUpButton } from '@/modules/words/ui/LookUpButton';
import { useServices } from '@/services/services';
import { colors, radii, spacing } from '@/theme/tokens';

import { AssistantBubble } from './AssistantBubble';
import { useAnswerVariant } from './use-answer-variant';
import { hasClosingQuestion } from '../../logic/exchange';
import { useChat } from '../chat-context';

type Props = { question: Message; answer: Message };

export function AnswerBubble({ question, answer }: Props): ReactElement {
  const { t } = useTranslation();
  const { reference, threadTitle, openOverlay } = useChat();
  const variant = useAnswerVariant();
  const { text, language, wordMeanings } = answer;

  const wordProps = {
    text,
    language,
    wordMeanings,
    onSelectWord: (selection: WordSelection) =>
      openOverlay({ kind: 'meaning', selection, answerId: answer.id }),
  };

  function shareAnswer(): void {
    // An attempt or a choice, such as "12", means nothing on a card.
    const subject = reference.mode === 'ask' ? question.text : threadTitle;
    const title = subject || t('chat.photo.question', { lng: language });
    openShareCard({ kind: 'answer', title, body: text, language });
  }

  return (
    <AssistantBubble>
      <AnswerPicture answer={answer} />
      <AnswerText
        {...wordProps}
        variant={variant}
        isLastParagraphBold={reference.mode !== 'ask' && hasClosingQuestion(text)}
      />
      <View style={styles.actions}>
        <ListenButton text={text} language={language} />
        <View style={styles.secondaryActions}>
          <LookUpButton {...wordProps} />
          <IconButton
            variant="quiet"
            icon={Share2}
            label={t('chat.reply.share')}
            onPress={shareAnswer}
          />
          <ReportButton onPress={() => openOverlay({ kind: 'report', question })} />
        </View>
      </View>
    </AssistantBubble>
  );
}

function AnswerPicture({ answer }: Pick<Props, 'answer'>): ReactElement | null {
  const { t } = useTranslation();
  const { images } = useServices();
  const { picturesEnabled } = useProfile();
  const isPremium = useIsPremium();

  if (!answer.pictureUrl || !isPremium || !picturesEnabled) {
    return null;
  }
  return (
    <View style={styles.figure}>
      <Image
        accessible
        accessibilityLabel={t('chat.picture.label')}
        source={images.getUri(answer.pictureUrl)}
        recyclingKey={answer.id}
        cachePolicy="memory"
        style={styles.picture}
      />
      {answer.pictureCredit !== null && (
        <AppText variant="footnote" color={colors.textSecondary}>
          {t('chat.picture.credit', { credit: answer.pictureCredit })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  secondaryActions: { flexDirection: 'row', marginLeft: 'auto', marginRight: -spacing.md },
  figure: { gap: spacing.xs, maxWidth: 400 },
  // The size is fixed, so that a picture that loads late does not move the text.
  picture: {
    width: '100%',
    aspectRatio: 3 / 2,
    borderRadius: radii.tile,
    backgroundColor: colors.disabled,
  },
});
