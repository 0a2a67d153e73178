import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { Card } from './Card';
import { layout } from './layout';
import { Mascot, type MascotPose } from './mascot/Mascot';

type Props = { pose?: MascotPose; children: ReactNode };

/** The mascot beside a speech bubble that holds `children`. */
export function MascotPrompt({ pose, children }: Props): ReactElement {
  return (
    <View style={layout.row}>
      <Mascot pose={pose} size={96} />
      <Card style={styles.bubble}>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: { flex: 1, gap: spacing.sm, borderBottomLeftRadius: spacing.xs },
});
