import magicWand from '@iconify-icons/fluent-emoji-flat/magic-wand';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Illustration } from '@/components/Illustration';
import { TextField } from '@/components/TextField';
import { BAR_MAX_FONT_SCALE, MaxFontScaleContext } from '@/components/font-scale';
import { layout } from '@/components/layout';
import { useIsNarrow } from '@/components/use-is-narrow';
import {
  cleanQuestionText,
  getQuestionLength,
  MAX_QUESTION_LENGTH,
} from '@/modules/chat/logic/question';
import { colors, spacing } from '@/theme/tokens';

type Props = { isDisabled: boolean; onSubmit: (topic: string) => void };

export function TopicForm({ isDisabled, onSubmit }: Props): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const [topic, setTopic] = useState('');
  const length = getQuestionLength(topic);
  const limit = MAX_QUESTION_LENGTH;
  const isTooLong = length > limit;
  const canSubmit = !isDisabled && length > 0 && !isTooLong;

  function submitTopic(): void {
    if (canSubmit) {
      onSubmit(cleanQuestionText(topic));
    }
  }

  return (
    <MaxFontScaleContext value={BAR_MAX_FONT_SCALE}>
      <Card style={styles.card}>
        <View style={styles.header}>
          <Illustration source={magicWand} size={26} />
          <AppText role="heading" variant="label" style={layout.fill}>
            {t('adventures.topic.title')}
          </AppText>
          {length > 0 && (
            <AppText variant="caption" color={isTooLong ? colors.danger : colors.textSecondary}>
              {t('chat.composer.characterCount', { length, maximum: limit })}
            </AppText>
          )}
        </View>
        <View style={styles.inputRow}>
          <TextField
            isLabelHidden
            enterKeyHint="go"
            label={t('adventures.topic.title')}
            placeholder={t(`adventures.topic.${isNarrow ? 'shortPlaceholder' : 'placeholder'}`)}
            value={topic}
            error={isTooLong ? t('adventures.topic.tooLong', { limit }) : undefined}
            onChangeText={setTopic}
            onSubmitEditing={submitTopic}
            containerStyle={layout.fill}
            style={styles.input}
          />
          <Button
            label={t('adventures.topic.submit')}
            isDisabled={!canSubmit}
            onPress={submitTopic}
            style={styles.submit}
          />
        </View>
      </Card>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  inputRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  input: { minHeight: 59, paddingHorizontal: spacing.md, backgroundColor: colors.background },
  submit: { minWidth: 60 },
});
