import spiralCalendar from '@iconify-icons/fluent-emoji-flat/spiral-calendar';
import Share2 from 'lucide-react-native/icons/share-2';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { Button } from '@/components/Button';
import { ErrorText } from '@/components/ErrorText';
import { IllustrationTile } from '@/components/Illustration';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Skeleton } from '@/components/Skeleton';
import { StateView } from '@/components/StateView';
import { toLocalDate } from '@/domain/local-date';
import { useProfile } from '@/modules/profile/data/profile.queries';
import { useShareView } from '@/modules/sharing/data/share-view.mutations';
import { CaptureFrame } from '@/modules/sharing/ui/CaptureFrame';
import { useToday } from '@/state/clock';

import { MonthPicker } from './MonthPicker';
import { ReportCard } from './ReportCard';
import { useMonthlyReport, type MonthlyReport } from '../../data/report.queries';
import { getMonthStart } from '../../logic/month';
import { ParentQueryView, STATE_PICTURE_SIZE } from '../ParentQueryView';

function hasActivity({ questionCount, wordCount, badgeIds }: MonthlyReport): boolean {
  return questionCount + wordCount + badgeIds.length > 0;
}

export function ReportScreen(): ReactElement {
  const { t } = useTranslation();
  const firstMonthStart = getMonthStart(toLocalDate(useProfile().createdAt));
  const currentMonthStart = getMonthStart(useToday());
  const [monthStart, setMonthStart] = useState(currentMonthStart);
  const reportQuery = useMonthlyReport(monthStart);
  const cardRef = useRef<View>(null);
  const share = useShareView(cardRef);

  const footer = (
    <>
      {share.isError && <ErrorText message={t('parent.report.exportFailed')} />}
      <Button
        label={t('parent.report.export')}
        icon={Share2}
        isDisabled={!reportQuery.data || !hasActivity(reportQuery.data)}
        isBusy={share.isPending}
        onPress={() => share.mutate()}
      />
    </>
  );
  return (
    <Screen header={<ScreenHeader title={t('parent.report.title')} />} footer={footer}>
      <MonthPicker
        value={monthStart}
        min={firstMonthStart}
        max={currentMonthStart}
        onChange={setMonthStart}
      />
      <ParentQueryView query={reportQuery} skeleton={<Skeleton rowCount={3} rowHeight={160} />}>
        {(report) =>
          hasActivity(report) ? (
            <CaptureFrame ref={cardRef}>
              <ReportCard monthStart={monthStart} report={report} />
            </CaptureFrame>
          ) : (
            <StateView
              picture={
                <IllustrationTile source={spiralCalendar} tint="violet" size={STATE_PICTURE_SIZE} />
              }
              title={t('parent.report.empty.title')}
              message={t('parent.report.empty.message')}
            />
          )
        }
      </ParentQueryView>
    </Screen>
  );
}
