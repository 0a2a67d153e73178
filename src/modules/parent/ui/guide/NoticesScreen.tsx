import { FlashList, useRecyclingState } from '@shopify/flash-list';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { PressableCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { layout } from '@/components/layout';
import { colors, spacing } from '@/theme/tokens';

import notices from '../../../../../assets/notices.generated.json';

export function NoticesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('parent.guide.notices')} />} hasOwnScrolling>
      <FlashList data={notices} renderItem={({ item }) => <NoticeCard notice={item} />} />
    </Screen>
  );
}

function NoticeCard({ notice }: { notice: (typeof notices)[number] }): ReactElement {
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [notice]);
  return (
    <View style={[layout.column, styles.item]}>
      <PressableCard
        aria-expanded={isExpanded}
        faceStyle={[layout.row, styles.face]}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <View style={layout.fill}>
          <AppText variant="caption" weight="extraBold" language="en">
            {notice.name}
          </AppText>
          <AppText variant="footnote" color={colors.textSecondary} language="en">
            {notice.license}
          </AppText>
        </View>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={20} />
      </PressableCard>
      {isExpanded && (
        <AppText variant="caption" weight="regular" language="en" style={styles.text}>
          {notice.paragraphs.join('\n\n')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: spacing.sm },
  face: { paddingVertical: spacing.sm },
  text: { padding: spacing.md },
});
