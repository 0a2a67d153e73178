import trophy from '@iconify-icons/fluent-emoji-flat/trophy';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Pill } from '@/components/Pill';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import { layout } from '@/components/layout';
import { useHasLargeText } from '@/components/use-is-narrow';

import { useBadgeStatuses } from '../data/badge.queries';
import { BadgeGrid } from './badges/BadgeGrid';
import { LevelLadder } from './levels/LevelLadder';

export function BadgesScreen(): ReactElement {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const [section, setSection] = useState<'badges' | 'levels'>('badges');
  const statusesQuery = useBadgeStatuses();
  const statuses = statusesQuery.data;

  const countPill = statuses && (
    <Pill
      tint="amber"
      illustration={trophy}
      label={t('common.countOf', {
        current: statuses.filter(({ earnedAt }) => earnedAt !== null).length,
        total: statuses.length,
      })}
    />
  );
  const header = (
    <ScreenHeader leading="none" title={t('common.tabs.badges')}>
      {!hasLargeText && countPill}
    </ScreenHeader>
  );

  return (
    <Screen isTab header={header}>
      {hasLargeText && <View style={layout.wrappingRow}>{countPill}</View>}
      <SegmentedControl
        value={section}
        onChange={setSection}
        options={[
          { value: 'badges', label: t('common.tabs.badges') },
          { value: 'levels', label: t('progress.level.tab') },
        ]}
      />
      {section === 'levels' ? (
        <LevelLadder />
      ) : (
        <QueryView query={statusesQuery}>{(data) => <BadgeGrid statuses={data} />}</QueryView>
      )}
    </Screen>
  );
}
