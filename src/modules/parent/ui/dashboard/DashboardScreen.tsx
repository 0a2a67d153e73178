import crown from '@iconify-icons/fluent-emoji-flat/crown';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/Pill';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Skeleton } from '@/components/Skeleton';
import { useIsNarrow } from '@/components/use-is-narrow';
import { useIsPremium } from '@/modules/premium/data/entitlement.queries';

import { ActivityCard } from './ActivityCard';
import { ReviewLinks } from './ReviewLinks';
import { SupportNotice } from './SupportNotice';
import { TopicsCard } from './TopicsCard';
import { useDashboard } from '../../data/dashboard.queries';
import { ParentQueryView } from '../ParentQueryView';
import { AccountSettings } from '../settings/AccountSettings';
import { ChildSettings } from '../settings/ChildSettings';

export function DashboardScreen(): ReactElement {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const isNarrow = useIsNarrow();
  const dashboard = useDashboard();
  return (
    <Screen
      header={
        <ScreenHeader title={t('parent.title')}>
          {isPremium && !isNarrow && (
            <Pill label={t('parent.account.premium')} tint="amber" illustration={crown} />
          )}
        </ScreenHeader>
      }
    >
      <ParentQueryView query={dashboard} skeleton={<Skeleton rowCount={2} rowHeight={160} />}>
        {({ days, topics, flagCounts }) => (
          <>
            {flagCounts.support > 0 && <SupportNotice count={flagCounts.support} />}
            <ActivityCard days={days} />
            <TopicsCard topics={topics} />
          </>
        )}
      </ParentQueryView>
      <ReviewLinks flagCounts={dashboard.data?.flagCounts} />
      <ChildSettings />
      <AccountSettings />
    </Screen>
  );
}
