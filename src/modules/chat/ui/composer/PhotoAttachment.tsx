import framedPicture from '@iconify-icons/fluent-emoji-flat/framed-picture';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { IllustrationTile } from '@/components/Illustration';
import { layout } from '@/components/layout';
import { useAnnouncement } from '@/components/use-announcement';
import { useHasLargeText } from '@/components/use-is-narrow';
import { spacing, tints } from '@/theme/tokens';

/** Stands for the draft's photo, which is not displayed before the server has screened it. */
export function PhotoAttachment({ onRemove }: { onRemove: () => void }): ReactElement {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  useAnnouncement(t('chat.photo.ready'));
  return (
    <Card tint="blue" style={[layout.row, styles.card]}>
      <IllustrationTile source={framedPicture} size={48} tint="neutral" />
      <View style={layout.fill}>
        <AppText variant="label" color={tints.blue.text}>
          {t('chat.photo.ready')}
        </AppText>
        {!hasLargeText && (
          <AppText variant="caption" color={tints.blue.text}>
            {t('chat.photo.readyHint')}
          </AppText>
        )}
      </View>
      <IconButton variant="quiet" icon={X} label={t('chat.photo.remove')} onPress={onRemove} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xs + 2 },
});
