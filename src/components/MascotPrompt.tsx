import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { Card } from './Card';
import { layout } from './layout';
import { Mascot, type MascotPose } from './mascot/Mascot';
import { useHeightVariant } from './use-is-compact';
import { useHasLargeText } from './use-is-narrow';

type Props = { pose?: MascotPose; children: ReactNode };

/** The mascot beside a speech bubble that holds `children`; above it with large text. */
export function MascotPrompt({ pose, children }: Props): ReactElement {
  const mascotSize = useHeightVariant({ regular: 96, tall: 180 });
  const isStacked = useHasLargeText();
  return (
    <View style={isStacked ? styles.stack : layout.row}>
      <Mascot pose={pose} size={mascotSize} />
      <Card style={[styles.bubble, isStacked ? styles.lowerBubble : styles.sideBubble]}>
        {children}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.xs },
  bubble: { gap: spacing.sm },
  sideBubble: { flex: 1, borderBottomLeftRadius: spacing.xs },
  lowerBubble: { borderTopLeftRadius: spacing.xs },
});
