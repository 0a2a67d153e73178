import { router } from 'expo-router';
import BookHeart from 'lucide-react-native/icons/book-heart';
import FileChartColumn from 'lucide-react-native/icons/file-chart-column';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Pill } from '@/components/Pill';
import { layout } from '@/components/layout';
import { spacing } from '@/theme/tokens';

import type { FlagCounts } from '../../data/dashboard.queries';
import { flagAppearances } from '../flag-appearances';
import { LinkRow } from '../settings/LinkRow';
import { SettingsGroup } from '../settings/SettingsGroup';

type Props = { flagCounts: FlagCounts | undefined };

export function ReviewLinks({ flagCounts }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <SettingsGroup>
      <LinkRow
        icon={RotateCcwClock}
        tint="blue"
        label={t('parent.history.title')}
        onPress={() => router.navigate('/parent/history')}
      >
        {flagCounts && <FlagPills flagCounts={flagCounts} />}
      </LinkRow>
      <LinkRow
        icon={FileChartColumn}
        tint="violet"
        label={t('parent.report.title')}
        onPress={() => router.navigate('/parent/report')}
      />
      <LinkRow
        icon={BookHeart}
        tint="pink"
        label={t('parent.guide.title')}
        onPress={() => router.navigate('/parent/guide')}
      />
    </SettingsGroup>
  );
}

/** Leaves out `support`, which has a notice of its own. */
function FlagPills({ flagCounts }: { flagCounts: FlagCounts }): ReactElement {
  const { t } = useTranslation();
  const raisedFlags = (['blocked', 'reported'] as const).filter((flag) => flagCounts[flag] > 0);
  return (
    <View style={[layout.wrappingRow, styles.pills]}>
      {raisedFlags.map((flag) => (
        <Pill
          key={flag}
          label={t(`parent.dashboard.${flag}Count`, { count: flagCounts[flag] })}
          tint={flagAppearances[flag].tint}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pills: { flexShrink: 1, gap: spacing.xs },
});
