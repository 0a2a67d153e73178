import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { layout } from '@/components/layout';
import { Mascot } from '@/components/mascot/Mascot';
import { useHasLargeText } from '@/components/use-is-narrow';
import type { Language } from '@/domain/enums';

import { HelplineList } from './HelplineList';
import { SpokenMessage } from './SpokenMessage';

type Props = {
  language: Language;
  /** Follows the title. */
  children?: ReactNode;
};

/** The content of "Need help?", for a sheet. */
export function SupportPanel({ language, children }: Props): ReactElement {
  const { t } = useTranslation(undefined, { lng: language });
  const hasLargeText = useHasLargeText();
  return (
    <>
      <View style={layout.row}>
        {!hasLargeText && <Mascot pose="caring" size={64} />}
        <AppText
          role="heading"
          variant="heading"
          weight="black"
          language={language}
          style={layout.fill}
        >
          {t('safety.support.title')}
        </AppText>
        {children}
      </View>
      <SpokenMessage variant="body" text={t('safety.support.message')} language={language} />
      <HelplineList language={language} />
    </>
  );
}
