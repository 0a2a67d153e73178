import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { layout } from '@/components/layout';
import type { Language } from '@/domain/enums';
import { SpokenMessage } from '@/modules/safety/ui/SpokenMessage';

import { AssistantBubble } from './AssistantBubble';

export function ReportedBubble({ language }: { language: Language }): ReactElement {
  const { t } = useTranslation(undefined, { lng: language });
  return (
    <AssistantBubble isCaring>
      <View style={layout.row}>
        <Icon icon={Flag} size={20} />
        <AppText variant="label" language={language} style={layout.fill}>
          {t('reports.hidden.title')}
        </AppText>
      </View>
      <SpokenMessage variant="answer" text={t('reports.hidden.message')} language={language} />
    </AssistantBubble>
  );
}
