import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, type Gradient } from '@/theme/tokens';

type Props = { gradient: Gradient; style?: StyleProp<ViewStyle>; children: ReactNode };

const BUBBLES: ViewStyle[] = [
  { width: 150, height: 150, top: '10%', right: -40 },
  { width: 92, height: 92, top: '52%', left: -18 },
  { width: 28, height: 28, top: '14%', left: '27%' },
  { width: 44, height: 44, bottom: '12%', right: '10%' },
];

/** A gradient with faint water bubbles behind `children`. */
export function GradientPanel({ gradient, style, children }: Props): ReactElement {
  return (
    <LinearGradient colors={gradient} style={[styles.panel, style]}>
      {BUBBLES.map((bubble, index) => (
        <View key={index} style={[styles.bubble, bubble]} />
      ))}
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  panel: { overflow: 'hidden' },
  bubble: { position: 'absolute', borderRadius: radii.round, backgroundColor: colors.highlight },
});
