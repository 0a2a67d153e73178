import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { useReadAloud } from '@/services/speech/read-aloud';

type Props = { onPress: () => void };

export function ReportButton({ onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { stop: stopSpeaking } = useReadAloud();

  function handlePress(): void {
    stopSpeaking();
    onPress();
  }

  return <IconButton variant="quiet" icon={Flag} label={t('reports.open')} onPress={handlePress} />;
}
