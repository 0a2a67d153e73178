import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { getButtonColors, type ButtonVariant } from '@/components/button-variants';
import { radii } from '@/theme/tokens';

type Props = { level: number; size: number; variant?: ButtonVariant };

/** A decorative coin with the level's number; the caller supplies the level's name. */
export function LevelMedal({ level, size, variant = 'reward' }: Props): ReactElement {
  const { fill, edge, text } = getButtonColors(variant, false);
  const fontSize = Math.round(size * 0.44);

  return (
    <View
      aria-hidden
      style={[styles.circle, { paddingBottom: size * 0.06, backgroundColor: edge }]}
    >
      <View style={[styles.circle, { width: size, height: size, backgroundColor: fill }]}>
        <AppText
          weight="black"
          language="en"
          color={text}
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * 1.3 }}
        >
          {level}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
});
