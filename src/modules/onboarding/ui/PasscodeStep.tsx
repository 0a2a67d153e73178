import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { NewPasscodeForm } from '@/modules/passcode/ui/NewPasscodeForm';

import { SetupHeader } from './StepLayout';
import { openSetupStep, useSetup } from '../data/setup-context';

export function PasscodeStep(): ReactElement {
  const { t } = useTranslation();
  const { draft, updateDraft } = useSetup();

  function savePasscode(passcode: string): void {
    updateDraft({ passcode });
    openSetupStep('phrase');
  }

  return (
    <Screen header={<SetupHeader step="passcode" />}>
      <NewPasscodeForm title={t('onboarding.passcode.title')} onConfirm={savePasscode}>
        {draft.passcode === null ? undefined : (
          <Button
            variant="plain"
            size="small"
            label={t('onboarding.passcode.keep')}
            onPress={() => openSetupStep('phrase')}
          />
        )}
      </NewPasscodeForm>
    </Screen>
  );
}
