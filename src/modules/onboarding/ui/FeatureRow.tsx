import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IllustrationTile } from '@/components/Illustration';
import { layout } from '@/components/layout';
import { useIsCompact } from '@/components/use-is-compact';
import { useHasLargeText } from '@/components/use-is-narrow';
import type { Appearance } from '@/theme/appearances';
import { colors } from '@/theme/tokens';

type Props = Appearance & { title: string; description: string };

export function FeatureRow({ illustration, tint, title, description }: Props): ReactElement {
  const isCompact = useIsCompact();
  const hasLargeText = useHasLargeText();
  return (
    <View accessible style={layout.row}>
      {!hasLargeText && (
        <IllustrationTile source={illustration} tint={tint} size={isCompact ? 44 : 52} />
      )}
      <View style={layout.fill}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="caption" color={colors.textSecondary}>
          {description}
        </AppText>
      </View>
    </View>
  );
}
