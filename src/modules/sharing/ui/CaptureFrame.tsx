import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/theme/tokens';

type Props = { ref: Ref<View>; children: ReactNode };

/** Gives `ref` an opaque rectangle to capture. Only the preview has rounded corners. */
export function CaptureFrame({ ref, children }: Props): ReactElement {
  return (
    <View style={styles.frame}>
      <View ref={ref} collapsable={false} style={styles.capturedView}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 440,
    borderRadius: radii.sheet,
    overflow: 'hidden',
  },
  capturedView: { backgroundColor: colors.surface },
});
