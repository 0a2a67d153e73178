import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StateView } from '@/components/StateView';
import { useAppLanguage } from '@/i18n/i18n';
import { useNarration } from '@/modules/profile/ui/use-narration';

import type { ListeningStatus } from './use-transcript';

type Props = { status: Exclude<ListeningStatus, 'listening'>; children: ReactNode };

/** Says why there is no transcript; aloud too, for a child who cannot read. */
export function VoiceNotice({ status, children }: Props): ReactElement {
  const { t } = useTranslation();
  const title = t(`voice.notices.${status}.title`);
  const message = t(`voice.notices.${status}.message`);
  useNarration(`${title}\n${message}`, useAppLanguage());

  return (
    <StateView pose={status === 'ended' ? 'thinking' : 'caring'} title={title} message={message}>
      {children}
    </StateView>
  );
}
