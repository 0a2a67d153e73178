import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { layout } from '@/components/layout';
import type { Message } from '@/database/schema/chat';
import { useIsPremium } from '@/modules/premium/data/entitlement.queries';
import { colors } from '@/theme/tokens';

import { useSender } from '../../data/use-sender';
import { useChat } from '../chat-context';

type Props = { question: Message; isQuotaExceeded: boolean };

export function RetryRow({ question, isQuotaExceeded }: Props): ReactElement {
  const { t } = useTranslation();
  const { reference, canSend, openOverlay } = useChat();
  const { retry } = useSender();
  const isPhotoLocked = !useIsPremium() && question.imageUri !== null;
  return (
    <View style={[layout.wrappingRow, styles.row]}>
      <AppText variant="caption" color={colors.textSecondary}>
        {t(isQuotaExceeded ? 'chat.question.kept' : 'chat.question.failed')}
      </AppText>
      <Button
        size="small"
        variant="orange"
        icon={RotateCw}
        label={t('common.retry')}
        isDisabled={!canSend}
        onPress={() =>
          isPhotoLocked ? openOverlay({ kind: 'photoLocked' }) : retry(reference, question.id)
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end' },
});
