import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { sizes, spacing } from '@/theme/tokens';

import { BadgeSheet } from './BadgeSheet';
import { BadgeTile, MAX_NAME_FONT_SCALE } from './BadgeTile';
import type { BadgeStatus } from '../../data/badge.queries';
import type { BadgeId } from '../../logic/badges';

type Props = { statuses: BadgeStatus[] };

/** The width that the longest word of a name needs, at the default text size. */
const MIN_TILE_WIDTH = 104;

export function BadgeGrid({ statuses }: Props): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const [selectedId, setSelectedId] = useState<BadgeId | null>(null);
  const selectedStatus = statuses.find(({ badgeId }) => badgeId === selectedId);
  const minTileWidth = MIN_TILE_WIDTH * Math.min(fontScale, MAX_NAME_FONT_SCALE);
  const columnCount = Math.min(
    width >= sizes.maxContentWidth ? 4 : 3,
    Math.floor(width / minTileWidth)
  );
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
