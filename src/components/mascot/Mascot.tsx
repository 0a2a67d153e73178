import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Svg } from 'react-native-svg';

import { Head, Tail, Torso } from './parts';
import { POSES } from './poses';

export type MascotPose = keyof typeof POSES;

type Props = { pose?: MascotPose; size: number };

export function Mascot({ pose = 'greeting', size }: Props): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 200 200">
        <Tail />
        {POSES[pose].back}
        <Torso />
        <Head />
        {POSES[pose].front}
      </Svg>
    </View>
  );
}

/** The logo and the chat avatar. */
export function MascotHead({ size }: Pick<Props, 'size'>): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 -16 200 200">
        <Head />
        {POSES.greeting.front}
      </Svg>
    </View>
  );
}
