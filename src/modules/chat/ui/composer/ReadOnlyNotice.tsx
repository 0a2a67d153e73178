import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { layout } from '@/components/layout';
import { openUpgrade } from '@/modules/premium/data/open-upgrade';
import { colors, spacing } from '@/theme/tokens';

import { BottomBar } from './BottomBar';

export function ReadOnlyNotice(): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomBar>
      <View style={[layout.row, styles.message]}>
        <Icon icon={Lock} />
        <AppText variant="caption" color={colors.textSecondary} style={layout.fill}>
          {t('chat.readOnly.message')}
        </AppText>
      </View>
      <View style={layout.wrappingRow}>
        <Button
          size="small"
          variant="secondary"
          label={t('chat.readOnly.openChats')}
          onPress={() => router.dismissTo('/chats')}
          style={styles.button}
        />
        <Button
          size="small"
          label={t('common.askParent')}
          onPress={() => openUpgrade('threadLimit')}
          style={styles.button}
        />
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  message: { padding: spacing.xs },
  button: { flexGrow: 1 },
});
