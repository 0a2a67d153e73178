import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { sizes, spacing } from '@/theme/tokens';

import { BadgeSheet } from './BadgeSheet';
import { BadgeTile } from './BadgeTile';
import type { BadgeStatus } from '../../data/badge.queries';
import type { BadgeId } from '../../logic/badges';

type Props = { statuses: BadgeStatus[] };

const LARGE_FONT_SCALE = 1.3;

export function BadgeGrid({ statuses }: Props): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const [selectedId, setSelectedId] = useState<BadgeId | null>(null);
  const selectedStatus = statuses.find(({ badgeId }) => badgeId === selectedId);
  const columnCount =
    (width >= sizes.maxContentWidth ? 4 : 3) - (fontScale > LARGE_FONT_SCALE ? 1 : 0);
  const earnedFirst = [
    ...statuses.filter(({ earnedAt }) => earnedAt !== null),
    ...statuses.filter(({ earnedAt }) => earnedAt === null),
  ];

  return (
    <View style={styles.grid}>
      {earnedFirst.map((status) => (
        <BadgeTile
          key={status.badgeId}
          status={status}
          style={{ width: `${Math.floor(1000 / columnCount) / 10}%` }}
          onPress={() => setSelectedId(status.badgeId)}
        />
      ))}
      {selectedStatus && <BadgeSheet status={selectedStatus} onClose={() => setSelectedId(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.xs,
    marginHorizontal: -spacing.sm,
  },
});
