import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { Sheet } from '@/components/Sheet';
import type { Language } from '@/domain/enums';
import { useAppLanguage } from '@/i18n/i18n';

import { SupportPanel } from './SupportPanel';

type Props = {
  /** Defaults to the app's language. */
  language?: Language;
  onClose: () => void;
};

export function SupportSheet({ language: requestedLanguage, onClose }: Props): ReactElement {
  const appLanguage = useAppLanguage();
  const language = requestedLanguage ?? appLanguage;
  const { t } = useTranslation(undefined, { lng: language });
  return (
    <Sheet isTitleHidden title={t('safety.support.title')} onClose={onClose}>
      <SupportPanel language={language}>
        <IconButton icon={X} label={t('common.done')} onPress={onClose} />
      </SupportPanel>
    </Sheet>
  );
}
