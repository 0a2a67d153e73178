import sun from '@iconify-icons/fluent-emoji-flat/sun';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Illustration } from '@/components/Illustration';
import { ListenButton } from '@/components/ListenButton';
import { layout } from '@/components/layout';
import { useHasLargeText } from '@/components/use-is-narrow';
import type { Qotd } from '@/database/schema/progress';
import { formatDateHeading } from '@/i18n/format-date';
import { useAppLanguage } from '@/i18n/i18n';
import { tints } from '@/theme/tokens';

type Props = { qotd: Qotd };

export function QotdQuestion({
  qotd: { date, question, language, answered },
}: Props): ReactElement {
  const appLanguage = useAppLanguage();
  const hasLargeText = useHasLargeText();

  return (
    <Card tint="amber" style={layout.stack}>
      <View style={layout.row}>
        {!hasLargeText && <Illustration source={sun} size={44} />}
        <AppText variant="caption" weight="extraBold" color={tints.amber.text} style={layout.fill}>
          {formatDateHeading(date, 'fullDay', appLanguage)}
        </AppText>
        <ListenButton text={question} language={language} variant="secondary" isCompact />
      </View>
      <AppText role="heading" variant={answered ? 'heading' : 'title'} language={language}>
        {question}
      </AppText>
    </Card>
  );
}
