import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Language } from '@/domain/enums';
import { requireParent } from '@/modules/passcode/data/gate';
import { useServices } from '@/services/services';
import { showToast } from '@/state/toast';

import { VoiceSheet } from './VoiceSheet';
import { usePermissionGuard } from '../permission/use-permission-guard';

interface Options {
  /** The language to listen for, until the child picks another. */
  language: Language;
  onSend: (text: string, language: Language) => void;
}

interface VoiceInput {
  startListening: () => void;
  overlay: ReactNode;
}

export function useVoiceInput({ language, onSend }: Options): VoiceInput {
  const { t } = useTranslation();
  const { recognition } = useServices();
  const { runWithPermission, dialog } = usePermissionGuard('microphone');
  const [isOpen, setIsOpen] = useState(false);
  const [pickedLanguage, setPickedLanguage] = useState<Language | null>(null);
  const spokenLanguage = pickedLanguage ?? language;

  const { mutate: downloadModel } = useMutation({
    mutationFn: () => recognition.downloadModel(spokenLanguage),
    onSuccess: () => showToast(t('voice.downloadStarted')),
  });

  const sheet = (
    <VoiceSheet
      language={spokenLanguage}
      onLanguageChange={setPickedLanguage}
      onClose={() => setIsOpen(false)}
      onSend={(text) => {
        setIsOpen(false);
        onSend(text, spokenLanguage);
      }}
      onDownloadModel={() => {
        setIsOpen(false);
        requireParent({ reason: 'permission', onUnlock: () => downloadModel() });
      }}
    />
  );

  return {
    startListening: () => runWithPermission(() => setIsOpen(true)),
    overlay: isOpen ? sheet : dialog,
  };
}
