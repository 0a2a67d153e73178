import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StateView } from '@/components/StateView';
import { useAnnouncement } from '@/components/use-announcement';
import { useAppLanguage } from '@/i18n/i18n';
import { useProfile } from '@/modules/profile/data/profile.queries';
import { useReadAloud } from '@/services/speech/read-aloud';

import type { ListeningStatus } from './use-transcript';

type Props = { status: Exclude<ListeningStatus, 'listening'>; children: ReactNode };

/** Says why there is no transcript; aloud too, for a child who cannot read. */
export function VoiceNotice({ status, children }: Props): ReactElement {
  const { t } = useTranslation();
  const language = useAppLanguage();
  const { autoReadAloud } = useProfile();
  const { speak } = useReadAloud();
  const title = t(`voice.notices.${status}.title`);
  const message = t(`voice.notices.${status}.message`);

  useAnnouncement(title);
  useEffect(() => {
    if (autoReadAloud) {
      void speak(`${title}\n${message}`, language);
    }
  }, [autoReadAloud, language, message, speak, title]);

  return (
    <StateView pose={status === 'ended' ? 'thinking' : 'caring'} title={title} message={message}>
      {children}
    </StateView>
  );
}
