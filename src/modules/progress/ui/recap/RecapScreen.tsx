import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { goBack } from '@/components/navigation';

import { RecapBanner } from './RecapBanner';
import { RecapDays } from './RecapDays';
import { RecapHighlights } from './RecapHighlights';
import { RecapTotals } from './RecapTotals';
import { useRecap } from '../../data/recap.queries';

export function RecapScreen(): ReactElement {
  const { t } = useTranslation();
  const recapQuery = useRecap();

  return (
    <Screen
      header={<ScreenHeader title={t('progress.recap.title')} />}
      footer={<Button label={t('progress.recap.explore')} onPress={goBack} />}
    >
      <QueryView query={recapQuery}>
        {({ kind, summary }) => (
          <>
            <RecapBanner kind={kind} week={summary.week} />
            {kind !== 'active' && (
              <AppText role="heading" variant="heading">
                {t('progress.recap.thisWeek')}
              </AppText>
            )}
            <RecapTotals summary={summary} />
            <RecapDays days={summary.days} />
            <RecapHighlights summary={summary} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
