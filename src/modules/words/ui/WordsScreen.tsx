import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Skeleton } from '@/components/Skeleton';

export function WordsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen isTab header={<ScreenHeader leading="none" title={t('common.tabs.words')} />}>
      <Skeleton />
    </Screen>
  );
}
