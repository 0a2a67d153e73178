import type { TFunction } from 'i18next';
import Lock from 'lucide-react-native/icons/lock';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '@/components/AppText';
import { PressableCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { IllustrationTile } from '@/components/Illustration';
import { layout } from '@/components/layout';
import { useHeightVariant } from '@/components/use-is-compact';
import { useHasLargeText } from '@/components/use-is-narrow';
import { addLocalDays, toLocalDate } from '@/domain/local-date';
import { formatDate } from '@/i18n/format-date';
import { useAppLanguage } from '@/i18n/i18n';
import { useToday } from '@/state/clock';
import { modeAppearances } from '@/theme/appearances';
import { colors, radii, sizes, spacing, tints } from '@/theme/tokens';

import type { ThreadSummary } from '../../data/thread.queries';
import { getThreadTitle } from '../thread-title';

type Props = {
  summary: ThreadSummary;
  isReadOnly: boolean;
  onOpen: () => void;
  onDelete: () => void;
};

function getPreview({ latestStatus, previewText }: ThreadSummary, t: TFunction): string {
  if (latestStatus === 'sending') {
    return t('chat.reply.thinking');
  }
  if (latestStatus === 'failed') {
    return t('chat.question.failed');
  }
  return previewText?.replace(/\s+/g, ' ') ?? t('chat.threads.noAnswer');
}

function useDayLabel(instant: Date): string {
  const { t } = useTranslation();
  const language = useAppLanguage();
  const today = useToday();
  switch (toLocalDate(instant)) {
    case today:
      return t('common.today');
    case addLocalDays(today, -1):
      return t('common.yesterday');
    default:
      return formatDate(instant, 'day', language);
  }
}

/** A swipe to the left and the delete button both call `onDelete`. */
export function ThreadRow({ summary, isReadOnly, onOpen, onDelete }: Props): ReactElement {
  const { t } = useTranslation();
  const swipeableRef = useRef<SwipeableMethods>(null);
  // Lifting the pointer at the end of a swipe must not count as a press.
  const isSwipingRef = useRef(false);
  const hasLargeText = useHasLargeText();
  const tileSize = useHeightVariant({ regular: 52, tall: 96 });
  const previewLineCount = useHeightVariant({ compact: 1, regular: 2, tall: 3 });
  const { thread } = summary;
  const { illustration, tint } = modeAppearances[thread.mode];
  const title = getThreadTitle(thread, t);
  const dayLabel = useDayLabel(thread.updatedAt);
  const label = t(isReadOnly ? 'chat.readOnly.label' : `common.modes.${thread.mode}`);
  const labelColor = isReadOnly ? colors.textSecondary : tints[tint].text;

  function handlePress(): void {
    if (!isSwipingRef.current) {
      onOpen();
    }
  }

  function handleSwipe(): void {
    swipeableRef.current?.close();
    onDelete();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      renderRightActions={renderSwipeHint}
      onSwipeableOpenStartDrag={() => (isSwipingRef.current = true)}
      onSwipeableOpen={handleSwipe}
      onSwipeableClose={() => (isSwipingRef.current = false)}
    >
      <PressableCard onPress={handlePress} faceStyle={[layout.row, styles.card]}>
        {!hasLargeText && (
          <IllustrationTile
            source={illustration}
            size={tileSize}
            tint={isReadOnly ? 'gray' : tint}
          />
        )}
        <View style={styles.text}>
          <AppText variant="label" numberOfLines={hasLargeText ? 4 : 2}>
            {title}
          </AppText>
          <AppText
            variant="caption"
            weight="regular"
            color={colors.textSecondary}
            numberOfLines={previewLineCount}
          >
            {getPreview(summary, t)}
          </AppText>
          <View style={styles.details}>
            {isReadOnly && <Icon icon={Lock} size={12} />}
            <AppText variant="footnote" weight="extraBold" color={labelColor} style={layout.fill}>
              {label} · {dayLabel}
            </AppText>
          </View>
        </View>
      </PressableCard>
      <View style={styles.deleteButton}>
        <IconButton
          variant="quiet"
          icon={Trash}
          label={t('chat.threads.deleteLabel', { title })}
          onPress={onDelete}
        />
      </View>
    </Swipeable>
  );
}

function renderSwipeHint(): ReactElement {
  return (
    <View aria-hidden style={styles.swipeHint}>
      <Icon icon={Trash} size={26} color={colors.onPrimary} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, paddingRight: sizes.target },
  text: { flex: 1, gap: 2 },
  details: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  deleteButton: {
    position: 'absolute',
    top: 0,
    right: sizes.border,
    bottom: 0,
    justifyContent: 'center',
  },
  swipeHint: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 80,
    marginLeft: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.danger,
  },
});
