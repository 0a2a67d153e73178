import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsConnected } from '@/services/network/use-is-connected';
import { spacing, tints } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { BAR_MAX_FONT_SCALE } from './font-scale';
import { layout } from './layout';
import { useAnnouncement } from './use-announcement';

/** Renders nothing while the device is connected. */
export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  useAnnouncement(isConnected ? undefined : t('common.offline'));

  if (isConnected) {
    return null;
  }
  return (
    <View style={styles.banner}>
      <View style={[layout.column, layout.row]}>
        <Icon icon={WifiOff} size={20} color={tints.amber.text} />
        <AppText
          variant="caption"
          weight="extraBold"
          color={tints.amber.text}
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          style={layout.fill}
        >
          {t('common.offline')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingVertical: spacing.sm + 2, backgroundColor: tints.amber.fill },
});
