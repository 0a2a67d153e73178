import confusedFace from '@iconify-icons/fluent-emoji-flat/confused-face';
import fearfulFace from '@iconify-icons/fluent-emoji-flat/fearful-face';
import speechBubble from '@iconify-icons/fluent-emoji-flat/left-speech-bubble';
import thinkingFace from '@iconify-icons/fluent-emoji-flat/thinking-face';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { PressableCard } from '@/components/Card';
import { Illustration } from '@/components/Illustration';
import { ListenButton } from '@/components/ListenButton';
import { Sheet } from '@/components/Sheet';
import { layout } from '@/components/layout';
import type { Language, ReportReason } from '@/domain/enums';
import type { IllustrationSource } from '@/theme/appearances';
import { colors, spacing } from '@/theme/tokens';

type Props = {
  language: Language;
  onReport: (reason: ReportReason) => void;
  onClose: () => void;
};

const REASONS: readonly { reason: ReportReason; illustration: IllustrationSource }[] = [
  { reason: 'upsetting', illustration: fearfulFace },
  { reason: 'incorrect', illustration: thinkingFace },
  { reason: 'confusing', illustration: confusedFace },
  { reason: 'other', illustration: speechBubble },
];

export function ReportSheet({ language, onReport, onClose }: Props): ReactElement {
  const { t } = useTranslation(undefined, { lng: language });

  const title = t('safety.report.title');
  const message = t('safety.report.message');
  return (
    <Sheet isTitleHidden title={title} onClose={onClose}>
      <View style={layout.row}>
        <View style={styles.introduction}>
          <AppText role="heading" variant="heading" language={language}>
            {title}
          </AppText>
          <AppText color={colors.textSecondary} language={language}>
            {message}
          </AppText>
        </View>
        <ListenButton isCompact text={`${title} ${message}`} language={language} />
      </View>
      <View style={styles.reasons}>
        {REASONS.map(({ reason, illustration }) => (
          <View key={reason} style={layout.row}>
            <PressableCard
              onPress={() => onReport(reason)}
              style={layout.fill}
              faceStyle={[layout.row, styles.reason]}
            >
              <Illustration source={illustration} size={36} />
              <AppText variant="label" language={language} style={layout.fill}>
                {t(`safety.report.reasons.${reason}`)}
              </AppText>
            </PressableCard>
            <ListenButton
              isCompact
              variant="plain"
              text={t(`safety.report.reasons.${reason}`)}
              language={language}
            />
          </View>
        ))}
      </View>
      <Button variant="quiet" label={t('common.cancel')} language={language} onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  introduction: { flex: 1, gap: spacing.xs },
  reasons: { gap: spacing.sm },
  reason: { padding: spacing.md },
});
