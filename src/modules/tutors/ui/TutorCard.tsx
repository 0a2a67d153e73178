import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { PressableCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IllustrationTile } from '@/components/Illustration';
import { layout } from '@/components/layout';
import { useIsCompact } from '@/components/use-is-compact';
import type { TutorMode } from '@/domain/enums';
import { modeAppearances } from '@/theme/appearances';
import { spacing, tints } from '@/theme/tokens';

type Props = { mode: TutorMode; onPress: () => void };

export function TutorCard({ mode, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const { illustration, tint } = modeAppearances[mode];
  const color = tints[tint].text;
  const description = t(`tutors.descriptions.${mode}`);
  return (
    <PressableCard
      aria-label={t(`common.modes.${mode}`)}
      accessibilityHint={description}
      tint={tint}
      onPress={onPress}
      faceStyle={[layout.row, isCompact ? styles.compactFace : styles.face]}
    >
      <IllustrationTile source={illustration} size={isCompact ? 60 : 80} tint="neutral" />
      <View style={layout.fill}>
        <AppText variant="heading" weight="black" color={color} style={!isCompact && styles.title}>
          {t(`common.modes.${mode}`)}
        </AppText>
        <AppText variant="caption" color={color}>
          {description}
        </AppText>
      </View>
      <Icon icon={ChevronRight} color={color} />
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  face: { gap: spacing.lg, minHeight: 124 },
  compactFace: { padding: spacing.md },
  title: { fontSize: 24, lineHeight: 30 },
});
