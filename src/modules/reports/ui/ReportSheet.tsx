import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/Sheet';

import { ReportForm } from './ReportForm';

type Props = ComponentProps<typeof ReportForm>;

export function ReportSheet({ target, onClose }: Props): ReactElement {
  const { t } = useTranslation(undefined, { lng: target.language });
  return (
    <Sheet isTitleHidden title={t('reports.title')} onClose={onClose}>
      <ReportForm target={target} onClose={onClose} />
    </Sheet>
  );
}
