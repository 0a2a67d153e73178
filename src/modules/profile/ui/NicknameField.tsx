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
  return (
    <View style={styles.container}>
      <TextField
        label={t('profile.nickname.label')}
        value={value}
        error={isValid ? undefined : t('profile.nickname.tooLong', { max: MAX_NICKNAME_LENGTH })}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType={returnKeyType}
        onChangeText={onChange}
        onSubmitEditing={() => isValid && onSubmit()}
      />
      <AppText
        variant="caption"
        color={isValid ? colors.textSecondary : colors.danger}
        style={styles.counter}
      >
        {`${countCharacters(normalizeNickname(value))}/${MAX_NICKNAME_LENGTH}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  counter: { alignSelf: 'flex-end' },
});
