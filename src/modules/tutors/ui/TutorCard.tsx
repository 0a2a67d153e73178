import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { PressableCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IllustrationTile } from '@/components/Illustration';
import { layout } from '@/components/layout';
import { useHeightVariant } from '@/components/use-is-compact';
import { useHasLargeText } from '@/components/use-is-narrow';
import type { TutorMode } from '@/domain/enums';
import { modeAppearances } from '@/theme/appearances';
import { spacing, tints } from '@/theme/tokens';
import type { TextVariant } from '@/theme/typography';

type Props = { mode: TutorMode; onPress: () => void };

interface CardSize {
  tileSize: number;
  padding: number;
  titleSize: number;
  descriptionVariant: TextVariant;
}

const SIZES = {
  compact: { tileSize: 60, padding: spacing.md, titleSize: 20, descriptionVariant: 'caption' },
  regular: { tileSize: 88, padding: spacing.lg, titleSize: 24, descriptionVariant: 'caption' },
  tall: { tileSize: 144, padding: spacing.xl, titleSize: 32, descriptionVariant: 'answerLarge' },
} as const;

export function TutorCard({ mode, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { tileSize, padding, titleSize, descriptionVariant } = useHeightVariant<CardSize>(SIZES);
  const isStacked = useHasLargeText();
  const { illustration, tint } = modeAppearances[mode];
  const color = tints[tint].text;
  const description = t(`tutors.descriptions.${mode}`);
  return (
    <PressableCard
      aria-label={t(`common.modes.${mode}`)}
      accessibilityHint={description}
      tint={tint}
      onPress={onPress}
      faceStyle={[isStacked ? layout.stack : layout.row, { padding, gap: padding }]}
    >
      <IllustrationTile source={illustration} size={tileSize} tint="neutral" />
      <View style={!isStacked && layout.fill}>
        <AppText
          weight="black"
          color={color}
          style={{ fontSize: titleSize, lineHeight: titleSize + 6 }}
        >
          {t(`common.modes.${mode}`)}
        </AppText>
        <AppText variant={descriptionVariant} color={color}>
          {description}
        </AppText>
      </View>
      {!isStacked && <Icon icon={ChevronRight} color={color} />}
    </PressableCard>
  );
}
