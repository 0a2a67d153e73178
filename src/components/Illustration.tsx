import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import type { IllustrationSource } from '@/theme/appearances';
import { tints, type TintName } from '@/theme/tokens';

type Props = { source: IllustrationSource; size: number };

export function Illustration({ source, size }: Props): ReactElement {
  const xml = `<svg viewBox="0 0 ${source.width} ${source.height}">${source.body}</svg>`;
  return (
    <View aria-hidden>
      <SvgXml xml={xml} width={size} height={size} />
    </View>
  );
}

/** An illustration on a tinted rounded square of `size` points. */
export function IllustrationTile({ source, size, tint }: Props & { tint: TintName }): ReactElement {
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: size * 0.3,
    backgroundColor: tints[tint].fill,
  };
  return (
    <View style={[styles.tile, tileStyle]}>
      <Illustration source={source} size={Math.round(size * 0.64)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
