import camera from '@iconify-icons/fluent-emoji-flat/camera';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { IllustrationTile } from '@/components/Illustration';
import { ListenButton } from '@/components/ListenButton';
import { useAppLanguage } from '@/i18n/i18n';
import { openUpgrade } from '@/modules/premium/data/open-upgrade';
import { ReportSheet } from '@/modules/safety/ui/ReportSheet';
import { SupportSheet } from '@/modules/safety/ui/SupportSheet';
import { MeaningSheet } from '@/modules/words/ui/MeaningSheet';

import { useChat, type ChatOverlay } from './chat-context';
import { useReportMutation } from '../data/report.mutations';

type Props = { overlay: ChatOverlay; onClose: () => void };

export function ChatOverlays({ overlay, onClose }: Props): ReactElement {
  const { reference } = useChat();
  const { mutate: reportAnswer } = useReportMutation();

  switch (overlay.kind) {
    case 'support':
      return <SupportSheet language={overlay.language} onClose={onClose} />;
    case 'meaning':
      return (
        <MeaningSheet
          selection={overlay.selection}
          sourceMessageId={overlay.answerId}
          onClose={onClose}
        />
      );
    case 'report':
      return (
        <ReportSheet
          language={overlay.question.language}
          onClose={onClose}
          onReport={(reason) => {
            reportAnswer({ question: overlay.question, mode: reference.mode, reason });
            onClose();
          }}
        />
      );
    case 'photoLocked':
      return <PhotoLockedDialog onClose={onClose} />;
  }
}

function PhotoLockedDialog({ onClose }: Pick<Props, 'onClose'>): ReactElement {
  const { t } = useTranslation();
  const language = useAppLanguage();

  function askParent(): void {
    onClose();
    openUpgrade('premiumFeature');
  }

  return (
    <Dialog
      title={t('chat.photo.lockedTitle')}
      message={t('chat.photo.lockedMessage')}
      picture={<IllustrationTile source={camera} size={88} tint="blue" />}
      onClose={onClose}
    >
      <ListenButton text={t('chat.photo.lockedMessage')} language={language} />
      <Button label={t('common.askParent')} onPress={askParent} />
      <Button variant="plain" label={t('chat.photo.notNow')} onPress={onClose} />
    </Dialog>
  );
}
