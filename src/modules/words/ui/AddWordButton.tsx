import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ErrorText } from '@/components/ErrorText';
import { Icon } from '@/components/Icon';
import { Pill } from '@/components/Pill';
import { useAnnouncement } from '@/components/use-announcement';
import { XP_VALUES } from '@/modules/progress/logic/xp';
import { radii, spacing, tints } from '@/theme/tokens';

import { useAddWord, type NewWord } from '../data/word.mutations';
import { useWordStatus } from '../data/word.queries';

type Props = { word: NewWord };

export function AddWordButton({ word }: Props): ReactElement {
  const { t } = useTranslation();
  const { data: wordStatus } = useWordStatus(word.term, word.language);
  const addWord = useAddWord();
  useAnnouncement(addWord.isSuccess ? t('words.added') : undefined);

  if (wordStatus === 'saved') {
    return (
      <Card tint="green" style={styles.confirmation}>
        <Icon icon={CircleCheck} color={tints.green.text} />
        <AppText variant="label" color={tints.green.text} style={styles.confirmationLabel}>
          {t('words.added')}
        </AppText>
      </Card>
    );
  }
  return (
    <View style={styles.container}>
      {addWord.isError && <ErrorText message={t('common.saveFailed')} />}
      <Button
        label={t('words.add')}
        accessory={
          wordStatus === 'new' && (
            <Pill tint="reward" label={t('common.xpGain', { amount: XP_VALUES.word })} />
          )
        }
        isBusy={addWord.isPending}
        onPress={() => addWord.mutate(word)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  confirmation: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 59,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  confirmationLabel: { flexShrink: 1 },
});
