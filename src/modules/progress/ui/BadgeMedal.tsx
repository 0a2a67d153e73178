import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Illustration } from '@/components/Illustration';
import { colors, radii, tints } from '@/theme/tokens';

import { getBadge, type BadgeId } from '../logic/badges';

type Props = { badgeId: BadgeId; size: number; isEarned: boolean };

/** A decorative medal of `size` points; the caller supplies the badge's name. */
export function BadgeMedal({ badgeId, size, isEarned }: Props): ReactElement {
  const { illustration, tint } = getBadge(badgeId);
  const rimWidth = Math.max(2, Math.round(size * 0.045));
  const faceStyle = {
    width: size,
    height: size,
    borderWidth: rimWidth,
    borderColor: isEarned ? colors.reward : colors.border,
    backgroundColor: isEarned ? tints[tint].fill : colors.disabled,
  };

  return (
    <View aria-hidden style={{ width: size, height: size + rimWidth }}>
      {isEarned && <View style={[styles.edge, { height: size }]} />}
      <View style={[styles.circle, faceStyle]}>
        <View style={!isEarned && styles.faded}>
          <Illustration source={illustration} size={Math.round(size * 0.58)} />
        </View>
      </View>
      {!isEarned && (
        <View style={[styles.circle, styles.lock, { width: size * 0.3, height: size * 0.3 }]}>
          <Icon icon={Lock} size={Math.round(size * 0.16)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
  edge: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    borderRadius: radii.round,
    backgroundColor: colors.rewardEdge,
  },
  faded: { opacity: 0.35 },
  lock: { position: 'absolute', right: 0, bottom: '4%', backgroundColor: colors.surface },
});
