import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { useReadAloud } from '@/services/speech/read-aloud';

import { SupportSheet } from './SupportSheet';

/** A header's "Need help?" button and its sheet, which need no connection and no passcode. */
export function SupportButton(): ReactElement {
  const { t } = useTranslation();
  const { stop: stopSpeaking } = useReadAloud();
  const [isOpen, setIsOpen] = useState(false);

  function openSheet(): void {
    stopSpeaking();
    setIsOpen(true);
  }

  return (
    <>
      <IconButton icon={LifeBuoy} label={t('safety.support.title')} onPress={openSheet} />
      {isOpen && <SupportSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
