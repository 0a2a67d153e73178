import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { MascotPrompt } from '@/components/MascotPrompt';
import { OfflineBanner } from '@/components/OfflineBanner';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { TUTOR_MODES } from '@/domain/enums';
import { useOpenChat } from '@/modules/chat/data/open-chat';

import { TutorCard } from './TutorCard';

export function TutorsScreen(): ReactElement {
  const { t } = useTranslation();
  const { startThread } = useOpenChat();
  const header = (
    <>
      <ScreenHeader title={t('tutors.title')} />
      <OfflineBanner />
    </>
  );
  return (
    <Screen header={header}>
      <MascotPrompt>
        <AppText variant="label">{t('tutors.prompt')}</AppText>
      </MascotPrompt>
      {TUTOR_MODES.map((mode) => (
        <TutorCard key={mode} mode={mode} onPress={() => startThread(mode)} />
      ))}
    </Screen>
  );
}
