import locked from '@iconify-icons/fluent-emoji-flat/locked';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Illustration } from '@/components/Illustration';
import { ListenButton } from '@/components/ListenButton';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { StateView } from '@/components/StateView';
import { layout } from '@/components/layout';
import { useAppLanguage } from '@/i18n/i18n';
import { SupportButton } from '@/modules/safety/ui/SupportButton';

import { UnlockForm } from './UnlockForm';
import { useAttemptStateQuery } from '../data/parent-lock.queries';

type Props = Omit<ComponentProps<typeof UnlockForm>, 'attempts'> & { onClose: () => void };

export function UnlockScreen({ reason, onClose, ...formProps }: Props): ReactElement {
  const { t } = useTranslation();
  const language = useAppLanguage();
  const attemptStateQuery = useAttemptStateQuery();

  const header = (
    <ScreenHeader leading="close" onBack={onClose}>
      <View style={layout.fill} />
      {reason !== 'parentArea' && (
        <>
          <ListenButton isCompact text={t(`passcode.gate.reasons.${reason}`)} language={language} />
          <SupportButton />
        </>
      )}
    </ScreenHeader>
  );

  return (
    <Screen header={header}>
      {/* The read takes a few milliseconds, so a skeleton would only flicker. */}
      <QueryView query={attemptStateQuery} skeleton={null}>
        {(attempts) =>
          attempts ? (
            <UnlockForm reason={reason} attempts={attempts} {...formProps} />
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
