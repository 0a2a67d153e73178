import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { Button } from '@/components/Button';
import { TextField } from '@/components/TextField';
import { goBack } from '@/components/navigation';
import { SECRET_INPUT_PROPS } from '@/modules/passcode/ui/secret-input';

import { StepLayout } from './StepLayout';
import { openSetupStep, useSetup } from '../data/setup-context';
import { findUnconfirmedIndexes } from '../logic/setup-draft';

export function ConfirmationStep(): ReactElement {
  const { t } = useTranslation();
  const { draft, updateDraft, phrase } = useSetup();
  const [invalidIndexes, setInvalidIndexes] = useState<number[]>([]);
  const fieldRefs = useRef<(TextInput | null)[]>([]);

  function updateInput(index: number, input: string): void {
    updateDraft({
      confirmations: draft.confirmations.map((item) =>
        item.index === index ? { index, input } : item
      ),
    });
    setInvalidIndexes(invalidIndexes.filter((invalidIndex) => invalidIndex !== index));
  }

  function submitWords(): void {
    const unconfirmedIndexes = findUnconfirmedIndexes(draft, phrase);
    setInvalidIndexes(unconfirmedIndexes);
    if (unconfirmedIndexes.length === 0) {
      openSetupStep('microphone');
    } else {
      // Focusing scrolls the field and its error into view.
      const fieldIndex = draft.confirmations.findIndex(({ index }) =>
        unconfirmedIndexes.includes(index)
      );
      fieldRefs.current[fieldIndex]?.focus();
    }
  }

  return (
    <StepLayout
      step="confirmation"
      title={t('onboarding.confirmation.title')}
      description={t('onboarding.confirmation.description')}
      footer={<Button label={t('common.continue')} onPress={submitWords} />}
    >
      {draft.confirmations.map(({ index, input }, fieldIndex) => {
        const position = index + 1;
        const isLastField = fieldIndex === draft.confirmations.length - 1;
        const error = t(`onboarding.confirmation.${input.trim() ? 'mismatch' : 'empty'}`, {
          position,
        });
        return (
          <TextField
            key={index}
            {...SECRET_INPUT_PROPS}
            ref={(field) => void (fieldRefs.current[fieldIndex] = field)}
            label={t('onboarding.confirmation.label', { position })}
            value={input}
            error={invalidIndexes.includes(index) ? error : undefined}
            returnKeyType={isLastField ? 'done' : 'next'}
            submitBehavior="submit"
            onChangeText={(text) => updateInput(index, text)}
            onSubmitEditing={
              isLastField ? submitWords : () => fieldRefs.current[fieldIndex + 1]?.focus()
            }
          />
        );
      })}
      <Button
        variant="plain"
        size="small"
        label={t('onboarding.confirmation.showPhrase')}
        onPress={goBack}
      />
    </StepLayout>
  );
}
