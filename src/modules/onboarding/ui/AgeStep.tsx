import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AgeBracketPicker } from '@/components/AgeBracketPicker';
import { Button } from '@/components/Button';

import { StepLayout } from './StepLayout';
import { openSetupStep, useSetup } from '../data/setup-context';
import { normalizeNickname } from '../logic/setup-draft';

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
