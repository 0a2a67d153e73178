import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { Mascot } from '@/components/mascot/Mascot';

type Props = { hasAnswers: boolean };

/** Asks before the close button, a back gesture or Android's back button discards answers. */
export function LeaveQuizGuard({ hasAnswers }: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasAnswers, ({ data }) => setPendingAction(data.action));

  if (!pendingAction) {
    return null;
  }
  const closeDialog = (): void => setPendingAction(null);
  return (
    <Dialog
      picture={<Mascot pose="thinking" size={110} />}
      title={t('words.quiz.leave.title')}
      message={t('words.quiz.leave.message')}
      onClose={closeDialog}
    >
      <Button label={t('words.quiz.leave.stay')} onPress={closeDialog} />
      <Button
        variant="secondary"
        label={t('words.quiz.leave.confirm')}
        onPress={() => {
          closeDialog();
          navigation.dispatch(pendingAction);
        }}
      />
    </Dialog>
  );
}
