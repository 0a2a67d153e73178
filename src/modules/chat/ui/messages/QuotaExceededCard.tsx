import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListenButton } from '@/components/ListenButton';
import { layout } from '@/components/layout';
import { Mascot } from '@/components/mascot/Mascot';
import type { Language } from '@/domain/enums';
import { spacing, tints } from '@/theme/tokens';

import { getQuotaExceededText } from '../use-reply-narration';

export function QuotaExceededCard({ language }: { language: Language }): ReactElement {
  const { t } = useTranslation(undefined, { lng: language });
  return (
    <Card tint="blue" style={styles.card}>
      <Mascot pose="sleeping" size={120} />
      <AppText
        role="heading"
        variant="heading"
        color={tints.blue.text}
        language={language}
        isCentered
      >
        {t('chat.quota.title')}
      </AppText>
      <AppText language={language} isCentered>
        {t('chat.quota.message')}
      </AppText>
      <View style={[layout.wrappingRow, styles.actions]}>
        <ListenButton
          variant="secondary"
          text={getQuotaExceededText(language)}
          language={language}
        />
        <Button
          size="small"
          icon={BookOpen}
          label={t('chat.quota.practiceWords')}
          language={language}
          onPress={() => router.dismissTo('/words')}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.xs },
  actions: { alignSelf: 'stretch', justifyContent: 'center', marginTop: spacing.sm },
});
