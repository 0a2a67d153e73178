import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ChoiceCard } from '@/components/ChoiceCard';
import { ErrorText } from '@/components/ErrorText';
import { Sheet } from '@/components/Sheet';
import { layout } from '@/components/layout';
import { LANGUAGE_NAMES, LANGUAGES } from '@/domain/enums';
import { getDeviceLanguage } from '@/i18n/i18n';
import { updateProfile } from '@/modules/profile/data/profile.mutations';
import { useProfile } from '@/modules/profile/data/profile.queries';
import { colors } from '@/theme/tokens';

import { useSheetMutation } from '../../data/settings.mutations';

type Props = { onClose: () => void };

export function LanguageSheet({ onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const save = useSheetMutation(updateProfile, onClose);
  return (
    <Sheet title={t('parent.settings.language')} onClose={onClose}>
      <AppText color={colors.textSecondary}>{t('parent.settings.languageHint')}</AppText>
      {save.isError && <ErrorText message={t('common.saveFailed')} />}
      <View role="radiogroup" style={layout.stack}>
        <ChoiceCard
          title={t('parent.settings.deviceLanguage')}
          description={LANGUAGE_NAMES[getDeviceLanguage()]}
          isSelected={profile.language === null}
          onPress={() => save.mutate({ language: null })}
        />
        {LANGUAGES.map((language) => (
          <ChoiceCard
            key={language}
            title={LANGUAGE_NAMES[language]}
            language={language}
            isSelected={profile.language === language}
            onPress={() => save.mutate({ language })}
          />
        ))}
      </View>
    </Sheet>
  );
}
