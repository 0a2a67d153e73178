import locked from '@iconify-icons/fluent-emoji-flat/locked';
import microphone from '@iconify-icons/fluent-emoji-flat/studio-microphone';
import wrappedGift from '@iconify-icons/fluent-emoji-flat/wrapped-gift';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ErrorText } from '@/components/ErrorText';
import { Pill } from '@/components/Pill';
import { layout } from '@/components/layout';
import {
  FREE_DAILY_MESSAGE_LIMIT,
  WELCOME_DAILY_MESSAGE_LIMIT,
} from '@/modules/premium/logic/plan-limits';

import { FeatureRow } from './FeatureRow';
import { StepLayout } from './StepLayout';
import { useMicrophonePermission } from '../data/microphone-permission';
import { useCompleteSetup } from '../data/setup.mutations';

export function MicrophoneStep(): ReactElement {
  const { t } = useTranslation();
  const { permission, requestPermission } = useMicrophonePermission();
  const completion = useCompleteSetup();

  const footer = (
    <>
      {completion.isError && <ErrorText message={t('onboarding.saveFailed')} />}
      <Button
        label={t('onboarding.finish')}
        isBusy={completion.isPending}
        onPress={() => completion.mutate()}
      />
    </>
  );

  return (
    <StepLayout
      step="microphone"
      pose="celebrating"
      title={t('onboarding.microphone.title')}
      description={t('onboarding.microphone.description')}
      footer={footer}
    >
      <Card style={layout.stack}>
        <FeatureRow
          illustration={microphone}
          tint="violet"
          title={t('onboarding.microphone.cardTitle')}
          description={t('onboarding.microphone.privacy')}
        />
        {permission === 'undetermined' && (
          <Button
            variant="green"
            icon={Mic}
            label={t('onboarding.microphone.enable')}
            onPress={requestPermission}
          />
        )}
        {permission === 'granted' && (
          <View style={layout.row}>
            <Pill tint="green" icon={CircleCheck} label={t('onboarding.microphone.granted')} />
          </View>
        )}
        {permission === 'denied' && (
          <AppText variant="caption">{t('onboarding.microphone.denied')}</AppText>
        )}
      </Card>
      <Card style={layout.stack}>
        <FeatureRow
          illustration={wrappedGift}
          tint="pink"
          title={t('onboarding.welcomeWeek.title')}
          description={t('onboarding.welcomeWeek.description', {
            welcomeLimit: WELCOME_DAILY_MESSAGE_LIMIT,
            freeLimit: FREE_DAILY_MESSAGE_LIMIT,
          })}
        />
        <FeatureRow
          illustration={locked}
          tint="amber"
          title={t('parent.title')}
          description={t('onboarding.parentAreaHint')}
        />
      </Card>
    </StepLayout>
  );
}
