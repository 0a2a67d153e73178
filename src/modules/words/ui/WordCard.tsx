import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Pill } from '@/components/Pill';
import { layout } from '@/components/layout';
import type { Word } from '@/database/schema/words';
import type { Language } from '@/domain/enums';
import { formatDate } from '@/i18n/format-date';
import { useAppLanguage } from '@/i18n/i18n';
import { openShareCard } from '@/modules/sharing/data/open-share-card';
import { colors, spacing, type TintName } from '@/theme/tokens';

import { WordSummary } from './WordSummary';

type Props = { word: Word; onDelete: () => void };

const LANGUAGE_TINTS: Record<Language, TintName> = { en: 'blue', es: 'orange', zh: 'pink' };

export function WordCard({ word, onDelete }: Props): ReactElement {
  const { t } = useTranslation();
  const appLanguage = useAppLanguage();
  const { term, meaning, language, addedAt } = word;
  return (
    <Card style={styles.card}>
      <WordSummary word={word} />
      <View style={styles.footer}>
        <View style={[layout.wrappingRow, styles.details]}>
          <Pill tint={LANGUAGE_TINTS[language]} label={t(`common.languages.${language}`)} />
          <AppText variant="caption" color={colors.textSecondary}>
            {formatDate(addedAt, 'date', appLanguage)}
          </AppText>
        </View>
        <IconButton
          variant="quiet"
          icon={Share2}
          label={t('words.list.share', { term })}
          onPress={() => openShareCard({ kind: 'word', title: term, body: meaning, language })}
        />
        <IconButton
          variant="quiet"
          icon={Trash}
          label={t('words.list.delete', { term })}
          onPress={onDelete}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.xs },
  footer: { flexDirection: 'row', alignItems: 'center' },
  details: { flex: 1, rowGap: 2, paddingVertical: spacing.xs },
});
