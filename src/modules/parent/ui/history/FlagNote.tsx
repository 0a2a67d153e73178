import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { layout } from '@/components/layout';
import type { BlockReason, ReportReason } from '@/domain/enums';
import { radii, spacing, tints } from '@/theme/tokens';

import type { Flag } from '../../logic/flags';
import { flagAppearances } from '../flag-appearances';
import { openArticle } from '../guide/articles';

type Props = { flag: Flag; reason: BlockReason | ReportReason };

/** Says why a question is flagged, and how to talk about it. */
export function FlagNote({ flag, reason }: Props): ReactElement {
  const { t } = useTranslation();
  const { icon, tint } = flagAppearances[flag];
  const { fill, text: color } = tints[tint];
  return (
    <View style={[styles.note, { backgroundColor: fill }]}>
      <View style={styles.title}>
        <Icon icon={icon} size={18} color={color} />
        <AppText variant="caption" weight="extraBold" color={color} style={layout.fill}>
          {t(`parent.history.reasons.${reason}.title`)}
        </AppText>
      </View>
      <AppText variant="caption" weight="regular">
        {t(`parent.history.reasons.${reason}.advice`)}
      </AppText>
      {flag === 'support' && (
        <Button
          label={t('parent.history.whatToDo')}
          variant="secondary"
          size="small"
          style={styles.action}
          onPress={() => openArticle('support')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { gap: spacing.xs, padding: spacing.md, borderRadius: radii.tile },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  action: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
