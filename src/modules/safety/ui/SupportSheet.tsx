import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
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
      <SupportPanel language={language} />
      <Button variant="secondary" label={t('common.done')} language={language} onPress={onClose} />
    </Sheet>
  );
}
