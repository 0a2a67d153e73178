import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AGE_BRACKETS, type AgeBracket } from '@/domain/enums';
import { ageIllustrations } from '@/theme/appearances';
import { spacing } from '@/theme/tokens';

import { ChoiceCard } from './ChoiceCard';

type Props = { value: AgeBracket | null; onChange: (ageBracket: AgeBracket) => void };

export function AgeBracketPicker({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" style={styles.group}>
      {AGE_BRACKETS.map((ageBracket) => (
        <ChoiceCard
          key={ageBracket}
          title={t(`common.ages.${ageBracket}.title`)}
          description={t(`common.ages.${ageBracket}.description`)}
          illustration={ageIllustrations[ageBracket]}
          isSelected={ageBracket === value}
          onPress={() => onChange(ageBracket)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md },
});
