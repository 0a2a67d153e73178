import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { isNicknameValid } from '@/modules/profile/logic/profile-rules';
import { NicknameField } from '@/modules/profile/ui/NicknameField';

import { StepLayout } from './StepLayout';
import { openSetupStep, useSetup } from '../data/setup-context';

export function NicknameStep(): ReactElement {
  const { t } = useTranslation();
  const { draft, updateDraft } = useSetup();
  const isValid = isNicknameValid(draft.nickname);
  const openNextStep = (): void => openSetupStep('age');

  return (
    <StepLayout
      step="nickname"
      pose="greeting"
      title={t('onboarding.nickname.title')}
      description={t('onboarding.nickname.description')}
      footer={<Button label={t('common.continue')} isDisabled={!isValid} onPress={openNextStep} />}
    >
      <NicknameField
        value={draft.nickname}
        returnKeyType="next"
        onChange={(nickname) => updateDraft({ nickname })}
        onSubmit={openNextStep}
      />
    </StepLayout>
  );
}
