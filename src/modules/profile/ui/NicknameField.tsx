import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ReturnKeyTypeOptions } from 'react-native';

import { AppText } from '@/components/AppText';
import { TextField } from '@/components/TextField';
import { countCharacters } from '@/domain/text';
import { colors, spacing } from '@/theme/tokens';

import { isNicknameValid, MAX_NICKNAME_LENGTH, normalizeNickname } from '../logic/profile-rules';

type Props = {
  value: string;
  returnKeyType: ReturnKeyTypeOptions;
  onChange: (value: string) => void;
  /** The return key calls it only while `value` is valid. */
  onSubmit: () => void;
};

export function NicknameField({ value, returnKeyType, onChange, onSubmit }: Props): ReactElement {
  const { t } = useTranslation();
  const isValid = isNicknameValid(value);
  const lengths = { length: countCharacters(normalizeNickname(value)), max: MAX_NICKNAME_LENGTH };
  return (
    <View style={styles.container}>
      <TextField
        label={t('profile.nickname.label')}
        value={value}
        error={isValid ? undefined : t('profile.nickname.tooLong', lengths)}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType={returnKeyType}
        onChangeText={onChange}
        onSubmitEditing={() => isValid && onSubmit()}
      />
      {isValid && (
        <AppText variant="caption" color={colors.textSecondary} style={styles.counter}>
          {`${lengths.length}/${lengths.max}`}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  counter: { alignSelf: 'flex-end' },
});
