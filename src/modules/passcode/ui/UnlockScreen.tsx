import locked from '@iconify-icons/fluent-emoji-flat/locked';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Illustration } from '@/components/Illustration';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { StateView } from '@/components/StateView';

import { UnlockForm } from './UnlockForm';
import { useAttemptStateQuery } from '../data/parent-lock.queries';

type Props = Omit<ComponentProps<typeof UnlockForm>, 'attempts'> & { onClose: () => void };

export function UnlockScreen({ onClose, ...formProps }: Props): ReactElement {
  const { t } = useTranslation();
  const attemptStateQuery = useAttemptStateQuery();
  return (
    <Screen header={<ScreenHeader leading="close" onBack={onClose} />}>
      {/* The read takes a few milliseconds, so a skeleton would only flicker. */}
      <QueryView query={attemptStateQuery} skeleton={null}>
        {(attempts) =>
          attempts ? (
            <UnlockForm attempts={attempts} {...formProps} />
          ) : (
            <StateView
              picture={<Illustration source={locked} size={72} />}
              title={t('passcode.gate.missingTitle')}
              message={t('passcode.reinstallAdvice')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
