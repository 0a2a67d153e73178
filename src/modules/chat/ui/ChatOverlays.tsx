import camera from '@iconify-icons/fluent-emoji-flat/camera';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { openUpgrade } from '@/modules/premium/data/open-upgrade';
import { ReportSheet } from '@/modules/reports/ui/ReportSheet';
import { SupportSheet } from '@/modules/safety/ui/SupportSheet';
import { MeaningSheet } from '@/modules/words/ui/MeaningSheet';

import { AskParentDialog } from './AskParentDialog';
import { useChat, type ChatOverlay } from './chat-context';
import { getReportTarget } from '../data/report.mutations';

type Props = { overlay: ChatOverlay; onClose: () => void };

export function ChatOverlays({ overlay, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { reference } = useChat();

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
        <ReportSheet target={getReportTarget(overlay.question, reference.mode)} onClose={onClose} />
      );
    case 'photoLocked':
      return (
        <AskParentDialog
          illustration={camera}
          title={t('chat.photo.lockedTitle')}
          message={t('chat.photo.lockedMessage')}
          confirmLabel={t('common.askParent')}
          closeLabel={t('chat.photo.notNow')}
          onConfirm={() => openUpgrade('premiumFeature')}
          onClose={onClose}
        />
      );
  }
}
