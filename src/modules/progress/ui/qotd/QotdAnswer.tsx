import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ListenButton } from '@/components/ListenButton';
import { StateView } from '@/components/StateView';
import { layout } from '@/components/layout';
import { Mascot } from '@/components/mascot/Mascot';
import { useHeightVariant } from '@/components/use-is-compact';
import type { Qotd } from '@/database/schema/progress';
import { useProfile } from '@/modules/profile/data/profile.queries';
import { isPreReader } from '@/modules/profile/logic/profile-rules';
import { useNarration } from '@/modules/profile/ui/use-narration';
import { ReportButton } from '@/modules/reports/ui/ReportButton';
import { ReportSheet } from '@/modules/reports/ui/ReportSheet';
import { ReportableAnswer } from '@/modules/reports/ui/ReportableAnswer';
import { colors, spacing } from '@/theme/tokens';

import { getQotdReportTarget } from '../../data/qotd.mutations';

type Props = { qotd: Qotd };

export function QotdAnswer({ qotd }: Props): ReactElement {
  const { t } = useTranslation();
  const [isReporting, setIsReporting] = useState(false);
  const mascotSize = useHeightVariant({ compact: 64, regular: 120, tall: 260 });

  return (
    <Animated.View entering={FadeInDown} style={[layout.stack, layout.grow]}>
      <ReportableAnswer answer={qotd.answer}>
        <AnswerCard qotd={qotd} onReport={() => setIsReporting(true)} />
        <AppText variant="footnote" color={colors.textSecondary} isCentered>
          {t('progress.qotd.aiNotice')}
        </AppText>
        <StateView
          picture={<Mascot pose="celebrating" size={mascotSize} />}
          title={t('progress.qotd.compare')}
          message={t('progress.qotd.next')}
        />
      </ReportableAnswer>
      {isReporting && (
        <ReportSheet target={getQotdReportTarget(qotd)} onClose={() => setIsReporting(false)} />
      )}
    </Animated.View>
  );
}

function AnswerCard({ qotd, onReport }: Props & { onReport: () => void }): ReactElement {
  const { ageBracket } = useProfile();
  const { answer, language } = qotd;

  useNarration(answer, language);

  return (
    <Card style={layout.stack}>
      <AppText variant={isPreReader(ageBracket) ? 'answerLarge' : 'answer'} language={language}>
        {answer}
      </AppText>
      <View style={[layout.wrappingRow, styles.actions]}>
        <ListenButton text={answer} language={language} />
        <ReportButton onPress={onReport} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { justifyContent: 'space-between', marginRight: -spacing.sm },
});
