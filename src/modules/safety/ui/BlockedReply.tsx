import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { layout } from '@/components/layout';
import type { BlockReason, Language } from '@/domain/enums';

import { HelplineList } from './HelplineList';
import { SpokenMessage } from './SpokenMessage';
import { getRedirectText } from '../logic/redirect-text';

type Props = { blockReason: BlockReason; language: Language; onOpenSupport: () => void };

/** The reply to a blocked question, in the question's `language`. */
export function BlockedReply({ blockReason, language, onOpenSupport }: Props): ReactElement {
  const { t } = useTranslation(undefined, { lng: language });
  return (
    <View style={layout.stack}>
      <SpokenMessage
        variant="answer"
        text={getRedirectText(blockReason, language)}
        language={language}
      >
        {/* A disclosure of harm can be misclassified as unsuitable, so support stays one tap away. */}
        {blockReason === 'unsuitable' && (
          <Button
            size="small"
            variant="secondary"
            label={t('safety.support.open')}
            language={language}
            onPress={onOpenSupport}
          />
        )}
      </SpokenMessage>
      {blockReason === 'support' && <HelplineList language={language} />}
    </View>
  );
}
