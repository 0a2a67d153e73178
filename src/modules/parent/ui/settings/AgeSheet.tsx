import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AgeBracketPicker } from '@/components/AgeBracketPicker';
import { AppText } from '@/components/AppText';
import { ErrorText } from '@/components/ErrorText';
import { Sheet } from '@/components/Sheet';
import { useProfile } from '@/modules/profile/data/profile.queries';
import { colors } from '@/theme/tokens';

import { changeAgeBracket, useSheetMutation } from '../../data/settings.mutations';

type Props = { onClose: () => void };

export function AgeSheet({ onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { ageBracket } = useProfile();
  const save = useSheetMutation(changeAgeBracket, onClose);
  return (
    <Sheet title={t('parent.settings.age')} onClose={onClose}>
      <AppText color={colors.textSecondary}>{t('parent.settings.ageHint')}</AppText>
      {save.isError && <ErrorText message={t('common.saveFailed')} />}
      <AgeBracketPicker value={ageBracket} onChange={save.mutate} />
    </Sheet>
  );
}
