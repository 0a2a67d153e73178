import openBook from '@iconify-icons/fluent-emoji-flat/open-book';
import sun from '@iconify-icons/fluent-emoji-flat/sun';
import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import Clock from 'lucide-react-native/icons/clock';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Illustration } from '@/components/Illustration';
import { formatDate } from '@/i18n/format-date';
import { useAppLanguage } from '@/i18n/i18n';
import { modeAppearances, type IllustrationSource } from '@/theme/appearances';
import { colors, spacing } from '@/theme/tokens';

import { ExpandableAnswer } from './ExpandableAnswer';
import { FlagNote } from './FlagNote';
import { HistoryImage } from './HistoryImage';
import { getBlockFlag } from '../../logic/flags';
import type { HistoryEntry } from '../../logic/history-entry';

type Props = { entry: HistoryEntry };

export function HistoryCard({ entry }: Props): ReactElement {
  const { t } = useTranslation();
  const { text, imageUri, answer, blockReason, reportReason } = entry;
  return (
    <Card style={styles.card}>
      <OriginLine entry={entry} />
      {text !== '' && (
        <AppText variant="label" language={entry.language}>
          {text}
        </AppText>
      )}
      {/* A photo has passed screening only once its question is answered. */}
      {imageUri && answer && <HistoryImage fileName={imageUri} label={t('parent.history.photo')} />}
      {imageUri && !answer && <StatusLine icon={Camera} text={t('parent.history.hiddenPhoto')} />}

      {blockReason && <FlagNote flag={getBlockFlag(blockReason)} reason={blockReason} />}
      {reportReason && <FlagNote flag="reported" reason={reportReason} />}
      {answer && <ExpandableAnswer entryId={entry.id} answer={answer} />}
      {!answer && !blockReason && <StatusLine icon={Clock} text={t('parent.history.unanswered')} />}
      {entry.threadDeletedAt && <StatusLine icon={Trash} text={t('parent.history.deleted')} />}
    </Card>
  );
}

function describeOrigin(
  origin: HistoryEntry['origin'],
  t: TFunction
): { illustration: IllustrationSource; label: string } {
  switch (origin) {
    case 'lookup':
      return { illustration: openBook, label: t('parent.history.lookup') };
    case 'qotd':
      return { illustration: sun, label: t('progress.qotd.title') };
    default:
      return {
        illustration: modeAppearances[origin].illustration,
        label: t(`common.modes.${origin}`),
      };
  }
}

function OriginLine({ entry: { origin, createdAt } }: Props): ReactElement {
  const { t } = useTranslation();
  const language = useAppLanguage();
  const { illustration, label } = describeOrigin(origin, t);
  return (
    <View accessible style={styles.line}>
      <Illustration source={illustration} size={18} />
      <AppText variant="caption" color={colors.textSecondary} style={styles.lineText}>
        {label}
      </AppText>
      <AppText variant="caption" color={colors.textSecondary}>
        {formatDate(createdAt, 'time', language)}
      </AppText>
    </View>
  );
}

function StatusLine({ icon, text }: { icon: LucideIcon; text: string }): ReactElement {
  return (
    <View style={styles.line}>
      <Icon icon={icon} size={16} />
      <AppText
        variant="caption"
        weight="regular"
        color={colors.textSecondary}
        style={styles.lineText}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs + 2 },
  lineText: { flex: 1 },
});
