import sun from '@iconify-icons/fluent-emoji-flat/sun';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Illustration } from '@/components/Illustration';
import { ListenButton } from '@/components/ListenButton';
import { MascotPrompt } from '@/components/MascotPrompt';
import { StateView } from '@/components/StateView';
import { layout } from '@/components/layout';
import { Mascot } from '@/components/mascot/Mascot';
import { goBack } from '@/components/navigation';
import { useIsCompact } from '@/components/use-is-compact';
import type { Qotd } from '@/database/schema/progress';
import { parseLocalDate } from '@/domain/local-date';
import { formatDate } from '@/i18n/format-date';
import { useAppLanguage } from '@/i18n/i18n';
import { useProfile } from '@/modules/profile/data/profile.queries';
import { isPreReader } from '@/modules/profile/logic/profile-rules';
import { useNarration } from '@/modules/profile/ui/use-narration';
import { colors, spacing, tints } from '@/theme/tokens';

type Props = { qotd: Qotd };

export function QotdContent({ qotd }: Props): ReactElement {
  const { t } = useTranslation();
  const appLanguage = useAppLanguage();
  const isCompact = useIsCompact();
  useNarration(qotd.answered ? qotd.answer : qotd.question, qotd.language);

  return (
    <>
      <Card tint="amber" style={layout.stack}>
        <View style={layout.row}>
          <Illustration source={sun} size={44} />
          <AppText
            variant="caption"
            weight="extraBold"
            color={tints.amber.text}
            style={layout.fill}
          >
            {formatDate(parseLocalDate(qotd.date), 'fullDay', appLanguage)}
          </AppText>
          <ListenButton
            text={qotd.question}
            language={qotd.language}
            variant="secondary"
            isCompact
          />
        </View>
        <AppText
          role="heading"
          variant={qotd.answered ? 'heading' : 'title'}
          language={qotd.language}
        >
          {qotd.question}
        </AppText>
      </Card>
      {qotd.answered ? (
        <QotdAnswer qotd={qotd} />
      ) : (
        <StateView
          picture={<Mascot pose="thinking" size={isCompact ? 80 : 170} />}
          title={t('progress.qotd.think')}
          message={t('progress.qotd.thinkHint')}
        />
      )}
    </>
  );
}

function QotdAnswer({ qotd }: Props): ReactElement {
  const { t } = useTranslation();
  const { ageBracket } = useProfile();

  return (
    <Animated.View entering={FadeInDown} style={layout.stack}>
      <Card style={layout.stack}>
        <AppText
          variant={isPreReader(ageBracket) ? 'answerLarge' : 'answer'}
          language={qotd.language}
        >
          {qotd.answer}
        </AppText>
        <View style={layout.row}>
          <ListenButton text={qotd.answer} language={qotd.language} />
        </View>
      </Card>
      <MascotPrompt pose="celebrating">
        <AppText variant="label">{t('progress.qotd.compare')}</AppText>
        <AppText variant="caption" color={colors.textSecondary}>
          {t('progress.qotd.next')}
        </AppText>
      </MascotPrompt>
      {/* Not in the footer, where a double tap on the reveal button would press it. */}
      <View style={styles.closing}>
        <Button label={t('common.done')} onPress={goBack} />
        <AppText variant="footnote" color={colors.textSecondary} isCentered>
          {t('progress.qotd.aiNotice')}
        </AppText>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  closing: { gap: spacing.sm },
});
