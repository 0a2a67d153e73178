import { Image } from 'expo-image';
import type { LucideIcon } from 'lucide-react-native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import type { Message } from '@/database/schema/chat';
import { useActiveThemeId } from '@/modules/premium/data/entitlement.queries';
import { useServices } from '@/services/services';
import { bubbleThemes, colors, radii, spacing } from '@/theme/tokens';

import { useAnswerVariant } from './use-answer-variant';
import { isQuestionHidden } from '../../logic/question';

type Props = { question: Message };

const PHOTO_SIZE = 176;

export function QuestionBubble({ question }: Props): ReactElement {
  const { t } = useTranslation();
  const backgroundColor = bubbleThemes[useActiveThemeId()].fill;
  const variant = useAnswerVariant();

  if (isQuestionHidden(question)) {
    return <WithheldContent icon={EyeOff} label={t('chat.question.hidden')} />;
  }
  return (
    <View style={styles.question}>
      <QuestionPhoto question={question} />
      {question.text !== '' && (
        <View style={[styles.bubble, { backgroundColor }]}>
          <AppText
            variant={variant}
            weight="bold"
            color={colors.onPrimary}
            language={question.language}
          >
            {question.text}
          </AppText>
        </View>
      )}
    </View>
  );
}

/** The server screens a photo before answering, so only an answered question shows it. */
function QuestionPhoto({ question }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { images } = useServices();

  if (question.blockReason === 'photo') {
    return <WithheldContent icon={ImageOff} label={t('chat.photo.removed')} />;
  }
  if (question.imageUri === null) {
    return null;
  }
  if (question.status !== 'answered') {
    return (
      <View style={[styles.photo, styles.placeholder]}>
        <Icon icon={ScanEye} size={40} />
        <AppText variant="caption" color={colors.textSecondary} isCentered>
          {t('chat.photo.unchecked')}
        </AppText>
      </View>
    );
  }
  return (
    <Image
      accessible
      accessibilityLabel={t('chat.photo.label')}
      source={images.getUri(question.imageUri)}
      recyclingKey={question.id}
      cachePolicy="memory"
      style={styles.photo}
    />
  );
}

function WithheldContent({ icon, label }: { icon: LucideIcon; label: string }): ReactElement {
  return (
    <View style={[styles.bubble, styles.withheld]}>
      <Icon icon={icon} size={18} />
      <AppText variant="caption" color={colors.textSecondary} style={styles.withheldLabel}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  question: { alignItems: 'flex-end', gap: spacing.xs },
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '86%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + 2,
    borderRadius: radii.card,
    borderBottomRightRadius: spacing.xs,
  },
  withheld: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 44,
    backgroundColor: colors.disabled,
  },
  withheldLabel: { flexShrink: 1 },
  photo: { width: PHOTO_SIZE, height: PHOTO_SIZE, borderRadius: radii.card },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    backgroundColor: colors.disabled,
  },
});
