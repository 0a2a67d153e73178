import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';

import { Card } from '@/components/Card';
import { Mascot, MascotHead, type MascotPose } from '@/components/mascot/Mascot';
import { colors, radii, spacing, tints, type TintName } from '@/theme/tokens';

type Props = {
  tint?: TintName;
  /** Replaces the round avatar with the whole mascot. */
  pose?: MascotPose;
  children: ReactNode;
};

const AVATAR_SIZE = 40;

/** Below this width, in unscaled text points, the avatar gives its space to the text. */
const MIN_AVATAR_WINDOW_WIDTH = 360;

/** Returns the style that aligns a view with the left edge of the assistant's bubbles. */
export function useBubbleIndent(): ViewStyle | null {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= MIN_AVATAR_WINDOW_WIDTH ? styles.indent : null;
}

export function AssistantBubble({ tint, pose, children }: Props): ReactElement {
  const indent = useBubbleIndent();
  return (
    <View style={indent}>
      {indent && (
        <View style={styles.avatar}>
          {pose ? <Mascot pose={pose} size={AVATAR_SIZE} /> : <MascotHead size={AVATAR_SIZE} />}
        </View>
      )}
      <Card tint={tint} style={[styles.bubble, tint === 'pink' && styles.caring]}>
        {children}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  indent: { paddingLeft: AVATAR_SIZE + spacing.sm },
  avatar: {
    position: 'absolute',
    top: 0,
    left: 0,
    borderRadius: radii.round,
    backgroundColor: tints.green.fill,
  },
  bubble: { gap: spacing.md, padding: spacing.md + 2, borderTopLeftRadius: spacing.xs },
  caring: { backgroundColor: colors.caringSurface },
});
