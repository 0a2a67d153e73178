import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Card } from '@/components/Card';
import { Mascot, MascotHead } from '@/components/mascot/Mascot';
import { useIsNarrow } from '@/components/use-is-narrow';
import { colors, radii, spacing, tints } from '@/theme/tokens';

type Props = {
  /** For bundled text in place of an answer: a pink bubble beside the caring mascot. */
  isCaring?: boolean;
  children: ReactNode;
};

const AVATAR_SIZE = 40;

/** Returns the left indent of the assistant's bubbles, or null when the avatar has no room. */
export function useBubbleIndent(): ViewStyle | null {
  return useIsNarrow() ? null : styles.indent;
}

export function AssistantBubble({ isCaring = false, children }: Props): ReactElement {
  const indent = useBubbleIndent();
  return (
    <View style={indent}>
      {indent && (
        <View style={styles.avatar}>
          {isCaring ? (
            <Mascot pose="caring" size={AVATAR_SIZE} />
          ) : (
            <MascotHead size={AVATAR_SIZE} />
          )}
        </View>
      )}
      <Card tint={isCaring ? 'pink' : 'neutral'} style={[styles.bubble, isCaring && styles.caring]}>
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
