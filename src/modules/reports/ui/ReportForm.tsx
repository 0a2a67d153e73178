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
import { ErrorText } from '@/components/ErrorText';
import { Illustration } from '@/components/Illustration';
import { ListenButton } from '@/components/ListenButton';
import { layout } from '@/components/layout';
import { useHasLargeText } from '@/components/use-is-narrow';
import type { ReportReason } from '@/domain/enums';
import type { IllustrationSource } from '@/theme/appearances';
import { colors, spacing } from '@/theme/tokens';

import { useReportAnswer, type ReportTarget } from '../data/report.mutations';

type Props = { target: ReportTarget; onClose: () => void };

const REASONS: readonly { reason: ReportReason; illustration: IllustrationSource }[] = [
  { reason: 'upsetting', illustration: fearfulFace },
  { reason: 'incorrect', illustration: thinkingFace },
  { reason: 'confusing', illustration: confusedFace },
  { reason: 'other', illustration: speechBubble },
];

/** A sheet's content: asks for a reason, reports `target` and closes. */
export function ReportForm({ target, onClose }: Props): ReactElement {
  const { language } = target;
  const hasLargeText = useHasLargeText();
  const report = useReportAnswer(target);
  const { t } = useTranslation(undefined, { lng: language });

  const title = t('reports.title');
  const message = t('reports.message');
  return (
    <View style={styles.form}>
      <View style={hasLargeText ? layout.stack : layout.row}>
        <View style={[styles.introduction, !hasLargeText && layout.fill]}>
          <AppText role="heading" variant="heading" language={language}>
            {title}
          </AppText>
          <AppText color={colors.textSecondary} language={language}>
            {message}
          </AppText>
        </View>
        <ListenButton isCompact text={`${title} ${message}`} language={language} />
      </View>
      {report.isError && <ErrorText message={t('common.saveFailed')} />}
      <View style={styles.reasons}>
        {REASONS.map(({ reason, illustration }) => (
          <View key={reason} style={layout.row}>
            <PressableCard
              disabled={report.isPending}
              onPress={() => report.mutate(reason, { onSuccess: onClose })}
              style={layout.fill}
              faceStyle={[layout.row, styles.reason]}
            >
              {!hasLargeText && <Illustration source={illustration} size={36} />}
              <AppText variant="label" language={language} style={layout.fill}>
                {t(`reports.reasons.${reason}`)}
              </AppText>
            </PressableCard>
            <ListenButton
              isCompact
              variant="plain"
              text={t(`reports.reasons.${reason}`)}
              language={language}
            />
          </View>
        ))}
      </View>
      <Button variant="quiet" label={t('common.cancel')} language={language} onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg },
  introduction: { gap: spacing.xs },
  reasons: { gap: spacing.sm },
  reason: { padding: spacing.md },
});
