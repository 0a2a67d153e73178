import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LanguageSwitch } from '@/components/LanguageSwitch';
import { Sheet } from '@/components/Sheet';
import type { Language } from '@/domain/enums';
import { useAppStateListener } from '@/state/app-state';

import { VoiceAttempt, type VoiceActions } from './VoiceAttempt';

type Props = Omit<VoiceActions, 'onRetry'> & {
  language: Language;
  onLanguageChange: (language: Language) => void;
};

export function VoiceSheet({ language, onLanguageChange, ...actions }: Props): ReactElement {
  const { t } = useTranslation();
  const [attemptCount, setAttemptCount] = useState(1);
  useAppStateListener('background', actions.onClose);

  return (
    <Sheet title={t('voice.title')} isTitleHidden onClose={actions.onClose}>
      <LanguageSwitch value={language} onChange={onLanguageChange} />
      <VoiceAttempt
        key={`${language}-${attemptCount}`}
        language={language}
        onRetry={() => setAttemptCount(attemptCount + 1)}
        {...actions}
      />
    </Sheet>
  );
}
