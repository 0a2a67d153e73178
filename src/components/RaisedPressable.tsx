import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { radii, sizes } from '@/theme/tokens';

export interface RaisedColors {
  fill: string;
  edge: string;
  /** Defaults to `edge`. */
  border?: string;
}

export type RaisedPressableProps = Omit<PressableProps, 'children' | 'onPress' | 'style'> & {
  colors: RaisedColors;
  onPress: () => void;
  radius?: number;
  /** Positions the control in its parent. */
  style?: StyleProp<ViewStyle>;
  /** Lays out `children`. Add `layout.grow` when the control is taller than its content. */
  faceStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** The base of every control: a face on a thicker lower edge, which sinks with a light haptic. */
export function RaisedPressable({
  colors,
  onPress,
  radius = radii.button,
  style,
  faceStyle,
  children,
  ...pressableProps
}: RaisedPressableProps): ReactElement {
  const faceColors = {
    backgroundColor: colors.fill,
    borderColor: colors.border ?? colors.edge,
    borderRadius: radius,
  };

  function handlePress(): void {
    void impactAsync(ImpactFeedbackStyle.Light);
    onPress();
  }

  return (
    <Pressable
      role="button"
      onPress={handlePress}
      style={[styles.container, { borderRadius: radius }, style]}
      {...pressableProps}
    >
      {({ pressed }) => (
        <>
          <View style={[styles.edge, { backgroundColor: colors.edge, borderRadius: radius }]} />
          <View style={[styles.face, faceColors, faceStyle, pressed && styles.pressedFace]}>
            {children}
          </View>
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: sizes.edge },
  edge: { position: 'absolute', top: sizes.edge, right: 0, bottom: 0, left: 0 },
  face: { minHeight: sizes.target - sizes.edge, borderWidth: sizes.border },
  pressedFace: { transform: [{ translateY: sizes.edge }] },
});
