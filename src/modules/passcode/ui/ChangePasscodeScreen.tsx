import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { goBack } from '@/components/navigation';
import { showToast } from '@/state/toast';

import { NewPasscodeForm } from './NewPasscodeForm';
import { useChangePasscode } from '../data/parent-lock.mutations';

type Props = { onBack?: () => void; onChanged?: () => void };

/** Render it only after the passcode or the recovery phrase was verified. */
export function ChangePasscodeScreen({ onBack, onChanged = goBack }: Props): ReactElement {
  const { t } = useTranslation();
  const change = useChangePasscode();

  function handleSuccess(): void {
    showToast(t('passcode.change.saved'));
    onChanged();
  }

  return (
    <Screen header={<ScreenHeader title={t('passcode.change.title')} onBack={onBack} />}>
      <NewPasscodeForm
        title={t('passcode.change.heading')}
        isBusy={change.isPending || change.isSuccess}
        onConfirm={(passcode) => change.mutate(passcode, { onSuccess: handleSuccess })}
      />
    </Screen>
  );
}
