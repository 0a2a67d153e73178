import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { layout } from '@/components/layout';
import { Mascot } from '@/components/mascot/Mascot';
import type { Language } from '@/domain/enums';

import { HelplineList } from './HelplineList';
import { SpokenMessage } from './SpokenMessage';
import { useStopSpeechOnUnmount } from './use-stop-speech-on-unmount';

type Props = { language: Language };

/** The content of "Need help?", for a sheet. */
export function SupportPanel({ language }: Props): ReactElement {
  const { t } = useTranslation(undefined, { lng: language });
  useStopSpeechOnUnmount();
  return (
    <>
      <View style={layout.row}>
        <Mascot pose="caring" size={72} />
        <AppText role="heading" variant="title" language={language} style={layout.fill}>
          {t('safety.support.title')}
        </AppText>
      </View>
      <SpokenMessage text={t('safety.support.message')} language={language} />
      <HelplineList language={language} />
    </>
  );
}
