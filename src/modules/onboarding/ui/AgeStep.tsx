import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AgeBracketPicker } from '@/components/AgeBracketPicker';
import { Button } from '@/components/Button';
import { normalizeNickname } from '@/modules/profile/logic/profile-rules';

import { StepLayout } from './StepLayout';
import { openSetupStep, useSetup } from '../data/setup-context';

export function AgeStep(): ReactElement {
  const { t } = useTranslation();
  const { draft, updateDraft } = useSetup();
  const nickname = normalizeNickname(draft.nickname);
  return (
    <StepLayout
      step="age"
      pose="thinking"
      title={nickname ? t('onboarding.age.namedTitle', { nickname }) : t('onboarding.age.title')}
      description={t('onboarding.age.description')}
      footer={
        <Button
          label={t('common.continue')}
          isDisabled={draft.ageBracket === null}
          onPress={() => openSetupStep('passcode')}
        />
      }
    >
      <AgeBracketPicker
        value={draft.ageBracket}
        onChange={(ageBracket) => updateDraft({ ageBracket })}
      />
    </StepLayout>
  );
}
