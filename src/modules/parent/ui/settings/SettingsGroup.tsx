import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { colors, spacing } from '@/theme/tokens';

type Props = { title?: string; children: ReactNode };

export function SettingsGroup({ title, children }: Props): ReactElement {
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <AppText role="heading" variant="caption" color={colors.textSecondary} style={styles.title}>
          {title}
        </AppText>
      )}
      <Card style={styles.rows}>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  title: { marginTop: spacing.xs, marginLeft: spacing.xs },
  rows: { paddingHorizontal: 0, paddingVertical: spacing.xs, overflow: 'hidden' },
});
