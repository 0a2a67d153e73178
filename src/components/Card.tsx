import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radii, sizes, spacing, tints, type TintName } from '@/theme/tokens';

import { RaisedPressable, type RaisedPressableProps } from './RaisedPressable';
import { layout } from './layout';

type TintProps = { tint?: TintName };

export function Card({
  tint = 'neutral',
  style,
  ...viewProps
}: ViewProps & TintProps): ReactElement {
  const { fill, border } = tints[tint];
  return (
    <View
      style={[styles.card, { backgroundColor: fill, borderColor: border }, style]}
      {...viewProps}
    />
  );
}

export function PressableCard({
  tint = 'neutral',
  faceStyle,
  ...pressableProps
}: Omit<RaisedPressableProps, 'colors'> & TintProps): ReactElement {
  const { fill, border } = tints[tint];
  return (
    <RaisedPressable
      colors={{ fill, edge: border }}
      radius={radii.card}
      faceStyle={[styles.card, layout.grow, faceStyle]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderWidth: sizes.border, borderRadius: radii.card },
});
