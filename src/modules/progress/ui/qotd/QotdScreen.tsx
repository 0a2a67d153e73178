import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { DoubleTapGuard } from '@/components/DoubleTapGuard';
import { Pill } from '@/components/Pill';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Skeleton } from '@/components/Skeleton';
import { ErrorState, StateView } from '@/components/StateView';
import { Mascot } from '@/components/mascot/Mascot';
import { goBack } from '@/components/navigation';
import { useHeightVariant } from '@/components/use-is-compact';
import type { Qotd } from '@/database/schema/progress';
import { useNarration } from '@/modules/profile/ui/use-narration';

import { QotdAnswer } from './QotdAnswer';
import { QotdQuestion } from './QotdQuestion';
import { useAnswerQotd } from '../../data/qotd.mutations';
import { useQotd } from '../../data/qotd.queries';
import { XP_VALUES } from '../../logic/xp';

export function QotdScreen(): ReactElement {
  const { t } = useTranslation();
  const state = useQotd();

  return (
    <Screen
      header={<ScreenHeader title={t('progress.qotd.title')} />}
      footer={
        state.status === 'ready' &&
        (state.qotd.answered ? <DoneButton /> : <RevealButton qotd={state.qotd} />)
      }
    >
      {state.status === 'ready' && (
        <>
          <QotdQuestion qotd={state.qotd} />
          {state.qotd.answered ? (
            <QotdAnswer qotd={state.qotd} />
          ) : (
            <GuessPrompt qotd={state.qotd} />
          )}
        </>
      )}
      {state.status === 'loading' && (
        <>
          <Skeleton rowCount={1} rowHeight={160} />
          <StateView
            pose="thinking"
            title={t('progress.qotd.loading.title')}
            message={t('progress.qotd.next')}
          />
        </>
      )}
      {state.status === 'offline' && (
        <StateView
          pose="caring"
          title={t('progress.qotd.offline.title')}
          message={t('progress.qotd.offline.message')}
        >
          <Button label={t('common.close')} variant="secondary" onPress={goBack} />
        </StateView>
      )}
      {state.status === 'error' && (
        <ErrorState
          title={t('progress.qotd.error.title')}
          message={t('progress.qotd.error.message')}
          onRetry={state.retry}
        />
      )}
    </Screen>
  );
}

function GuessPrompt({ qotd }: { qotd: Qotd }): ReactElement {
  const { t } = useTranslation();
  const mascotSize = useHeightVariant({ compact: 80, regular: 170, tall: 260 });

  useNarration(qotd.question, qotd.language);

  return (
    <StateView
      picture={<Mascot pose="thinking" size={mascotSize} />}
      title={t('progress.qotd.think')}
      message={t('progress.qotd.thinkHint')}
    />
  );
}

function RevealButton({ qotd }: { qotd: Qotd }): ReactElement {
  const { t } = useTranslation();
  const { mutate: answerQotd } = useAnswerQotd();

  return (
    <Button
      label={t('progress.qotd.reveal')}
      accessory={<Pill tint="reward" label={t('common.xpGain', { amount: XP_VALUES.qotd })} />}
      onPress={() => answerQotd(qotd.date)}
    />
  );
}

function DoneButton(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Button label={t('common.done')} onPress={goBack} />
      <DoubleTapGuard />
    </>
  );
}
