import { useRecyclingState } from '@shopify/flash-list';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { colors, radii, spacing } from '@/theme/tokens';

import { HistoryImage } from './HistoryImage';
import type { HistoryAnswer } from '../../logic/history-entry';

type Props = { entryId: string; answer: HistoryAnswer };

const COLLAPSED_LINE_COUNT = 2;

/** The start of an answer, which expands to its whole text and its picture. */
export function ExpandableAnswer({ entryId, answer }: Props): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [entryId]);
  return (
    <Pressable
      role="button"
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
      style={({ pressed }) => [styles.answer, pressed && styles.pressedAnswer]}
    >
      <View style={styles.header}>
        <AppText variant="caption" weight="extraBold" color={colors.primary}>
          {t('parent.history.answer')}
        </AppText>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} color={colors.primary} />
      </View>
      <AppText
        language={answer.language}
        numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}
        style={styles.text}
      >
        {answer.text}
      </AppText>
      {isExpanded && answer.pictureUrl && (
        <>
          <HistoryImage fileName={answer.pictureUrl} label={t('parent.history.picture')} />
          <AppText variant="footnote" color={colors.textSecondary}>
            {answer.pictureCredit}
          </AppText>
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  answer: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.background,
  },
  pressedAnswer: { backgroundColor: colors.disabled },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  text: { fontSize: 15, lineHeight: 22 },
});
