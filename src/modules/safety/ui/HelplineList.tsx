import { useMutation } from '@tanstack/react-query';
import { getLocales } from 'expo-localization';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ErrorText } from '@/components/ErrorText';
import { ListenButton } from '@/components/ListenButton';
import { layout } from '@/components/layout';
import { useHasLargeText } from '@/components/use-is-narrow';
import type { Language } from '@/domain/enums';
import { useServices } from '@/services/services';
import { colors, spacing } from '@/theme/tokens';

import { getDialUrl, getHelplines, spellDigits, type Helpline } from '../logic/helplines';

type Props = { language: Language };

/** The numbers of the device's region. They are never behind the passcode gate. */
export function HelplineList({ language }: Props): ReactElement | null {
  const { t } = useTranslation(undefined, { lng: language });
  const helplines = getHelplines(getLocales()[0].regionCode);
  if (helplines.length === 0) {
    return null;
  }
  return (
    <View style={styles.list}>
      <AppText role="heading" variant="label" language={language}>
        {t('safety.helplines.heading')}
      </AppText>
      {helplines.map((helpline) => (
        <HelplineCard key={helpline.number} helpline={helpline} language={language} />
      ))}
    </View>
  );
}

function HelplineCard({ helpline, language }: Props & { helpline: Helpline }): ReactElement {
  const { t } = useTranslation(undefined, { lng: language });
  const { linking } = useServices();
  const isStacked = useHasLargeText();
  const { purpose, name, number } = helpline;
  const call = useMutation({
    mutationFn: () => linking.openUrl(getDialUrl(number)),
    meta: { showsOwnError: true },
  });

  const title = name ?? t(`safety.helplines.purposes.${purpose}.title`);
  const description = t(`safety.helplines.purposes.${purpose}.description`);
  const digits = spellDigits(number);
  const isEmergency = purpose === 'emergency' || purpose === 'police' || purpose === 'ambulance';
  return (
    <Card style={styles.card}>
      <View style={isStacked ? styles.stackedHeader : styles.header}>
        <View style={!isStacked && layout.fill}>
          <AppText variant="label" language={language}>
            {title}
          </AppText>
          <AppText variant="caption" color={colors.textSecondary} language={language}>
            {description}
          </AppText>
        </View>
        <ListenButton
          isCompact
          variant="plain"
          text={t('safety.helplines.spoken', { title, description, digits })}
          language={language}
        />
      </View>
      <Button
        size="small"
        variant={isEmergency ? 'danger' : 'primary'}
        icon={Phone}
        label={number}
        accessibilityLabel={t('safety.helplines.call', { number })}
        onPress={() => call.mutate()}
      />
      {call.isError && <ErrorText message={t('safety.helplines.callFailed', { number })} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  card: { gap: spacing.sm, padding: spacing.md },
  stackedHeader: { alignItems: 'flex-start' },
  header: { flexDirection: 'row', alignItems: 'center' },
});
