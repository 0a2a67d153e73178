import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Rect, Svg } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { useHeightVariant } from '@/components/use-is-compact';
import { parseLocalDate } from '@/domain/local-date';
import { formatDate } from '@/i18n/format-date';
import { useAppLanguage } from '@/i18n/i18n';
import type { DayCount } from '@/modules/progress/data/activity.queries';
import { colors, spacing } from '@/theme/tokens';

const EMPTY_BAR_HEIGHT = 4;
const BAR_RADIUS = 8;
/** Seven weekday names fit the narrowest screen up to this scale. */
const MAX_LABEL_FONT_SCALE = 1.25;

/** Keeps one question in a quiet week from filling the chart. */
const MIN_SCALE = 5;

type Props = { days: DayCount[] };

/** A bar for each of `days`, the last of which is today. */
export function ActivityChart({ days }: Props): ReactElement {
  const scale = Math.max(MIN_SCALE, ...days.map((day) => day.questionCount));
  return (
    <View style={styles.chart}>
      {days.map((day, index) => (
        <DayBar key={day.date} {...day} scale={scale} isToday={index === days.length - 1} />
      ))}
    </View>
  );
}

type DayBarProps = DayCount & { scale: number; isToday: boolean };

function DayBar({ date, questionCount, scale, isToday }: DayBarProps): ReactElement {
  const { t } = useTranslation();
  const language = useAppLanguage();
  const maxHeight = useHeightVariant({ regular: 88, tall: 160 });
  const midnight = parseLocalDate(date);
  const height = EMPTY_BAR_HEIGHT + ((maxHeight - EMPTY_BAR_HEIGHT) * questionCount) / scale;
  const radius = Math.min(BAR_RADIUS, height / 2);
  const activeFill = isToday ? colors.primary : colors.decorativeLight;
  const label = t('parent.dashboard.dayLabel', {
    day: isToday ? t('common.today') : formatDate(midnight, 'fullDay', language),
    questions: t('parent.questionCount', { count: questionCount }),
  });
  return (
    <View accessible role="img" aria-label={label} style={styles.day}>
      <AppText
        variant="caption"
        weight="extraBold"
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        isCentered
      >
        {questionCount}
      </AppText>
      <Svg width="100%" height={height}>
        <Rect
          x="10%"
          width="80%"
          height={height}
          rx={radius}
          ry={radius}
          fill={questionCount === 0 ? colors.border : activeFill}
        />
      </Svg>
      <AppText
        variant="footnote"
        weight={isToday ? 'black' : 'bold'}
        color={isToday ? colors.text : colors.textSecondary}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        isCentered
      >
        {formatDate(midnight, 'weekday', language)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end', marginHorizontal: -spacing.xs },
  day: { flex: 1, gap: spacing.xs },
});
