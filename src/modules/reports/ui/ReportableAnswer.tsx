import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ListenButton } from '@/components/ListenButton';
import { MascotPrompt } from '@/components/MascotPrompt';
import { QueryView } from '@/components/QueryView';
import { layout } from '@/components/layout';
import { useAnnouncement } from '@/components/use-announcement';
import { useAppLanguage } from '@/i18n/i18n';
import { colors } from '@/theme/tokens';

import { useIsAnswerReported } from '../data/report.queries';

type Props = { answer: string; children: ReactNode };

/** Renders `children`, which show `answer`, unless the child has reported it. */
export function ReportableAnswer({ answer, children }: Props): ReactElement {
  return (
    <QueryView query={useIsAnswerReported(answer)} skeleton={null}>
      {(isReported) => (isReported ? <HiddenAnswerNotice /> : children)}
    </QueryView>
  );
}

function HiddenAnswerNotice(): ReactElement {
  const { t } = useTranslation();
  const language = useAppLanguage();
  const message = t('reports.hidden.message');

  useAnnouncement(message);

  return (
    <MascotPrompt pose="caring">
      <AppText variant="label">{t('reports.hidden.title')}</AppText>
      <AppText variant="caption" color={colors.textSecondary}>
        {message}
      </AppText>
      <View style={layout.wrappingRow}>
        <ListenButton text={message} language={language} />
      </View>
    </MascotPrompt>
  );
}
