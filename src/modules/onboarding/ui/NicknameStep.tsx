import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { TextField } from '@/components/TextField';
import { countCharacters } from '@/domain/text';
import {
  isNicknameValid,
  MAX_NICKNAME_LENGTH,
  normalizeNickname,
} from '@/modules/profile/logic/profile-rules';
import { colors, spacing } from '@/theme/tokens';

import { StepLayout } from './StepLayout';
import { openSetupStep, useSetup } from '../data/setup-context';

export function NicknameStep(): ReactElement {
  const { t } = useTranslation();
  const { draft, updateDraft } = useSetup();
  const isValid = isNicknameValid(draft.nickname);
  const length = countCharacters(normalizeNickname(draft.nickname));
  const openNextStep = (): void => openSetupStep('age');

  return (
    <StepLayout
      step="nickname"
      pose="greeting"
      title={t('onboarding.nickname.title')}
      description={t('onboarding.nickname.description')}
      footer={<Button label={t('common.continue')} isDisabled={!isValid} onPress={openNextStep} />}
    >
      <TextField
        label={t('onboarding.nickname.label')}
        value={draft.nickname}
        error={isValid ? undefined : t('onboarding.nickname.tooLong', { max: MAX_NICKNAME_LENGTH })}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        onChangeText={(nickname) => updateDraft({ nickname })}
        onSubmitEditing={() => isValid && openNextStep()}
      />
      <AppText
        variant="caption"
        color={isValid ? colors.textSecondary : colors.danger}
        style={styles.counter}
      >
        {`${length}/${MAX_NICKNAME_LENGTH}`}
      </AppText>
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  counter: { alignSelf: 'flex-end', marginTop: -spacing.xs },
});
