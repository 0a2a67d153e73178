import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Language } from '@/domain/enums';
import type { IllustrationSource } from '@/theme/appearances';
import { colors, radii, spacing, tints } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Illustration } from './Illustration';
import { RaisedPressable } from './RaisedPressable';
import { useHasLargeText } from './use-is-narrow';

type Props = {
  title: string;
  description?: string;
  illustration?: IllustrationSource;
  language?: Language;
  isSelected: boolean;
  onPress: () => void;
};

const SELECTED_COLORS = { fill: tints.green.fill, edge: colors.decorative };
const UNSELECTED_COLORS = { fill: colors.surface, edge: colors.border };

/** One option of a single choice. Put the options in a view with `role="radiogroup"`. */
export function ChoiceCard({
  title,
  description,
  illustration,
  language,
  isSelected,
  onPress,
}: Props): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <RaisedPressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      colors={isSelected ? SELECTED_COLORS : UNSELECTED_COLORS}
      radius={radii.card}
      faceStyle={styles.face}
    >
      {illustration && !hasLargeText && <Illustration source={illustration} size={52} />}
      <View style={styles.text}>
        <AppText variant={illustration ? 'heading' : 'label'} language={language}>
          {title}
        </AppText>
        {description !== undefined && (
          <AppText variant="caption" color={colors.textSecondary}>
            {description}
          </AppText>
        )}
      </View>
      <Icon icon={CircleCheck} size={26} color={isSelected ? colors.primary : colors.transparent} />
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  face: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  text: { flex: 1 },
});
