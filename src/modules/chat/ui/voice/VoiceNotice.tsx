import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StateView } from '@/components/StateView';
import { Mascot } from '@/components/mascot/Mascot';
import { useAppLanguage } from '@/i18n/i18n';
import { useNarration } from '@/modules/profile/ui/use-narration';

import { usePictureSize } from './use-picture-size';
import type { ListeningStatus } from './use-transcript';

type Props = { status: Exclude<ListeningStatus, 'listening'>; children: ReactNode };

/** Says why there is no transcript; aloud too, for a child who cannot read. */
export function VoiceNotice({ status, children }: Props): ReactElement {
  const { t } = useTranslation();
  const pictureSize = usePictureSize();
  const title = t(`voice.notices.${status}.title`);
  const message = t(`voice.notices.${status}.message`);
  useNarration(`${title}\n${message}`, useAppLanguage());

  return (
    <StateView
      picture={<Mascot pose={status === 'ended' ? 'thinking' : 'caring'} size={pictureSize} />}
      title={title}
      message={message}
    >
      {children}
    </StateView>
  );
}
