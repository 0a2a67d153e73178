import type { ReactElement } from 'react';

import { useOverdueTaskCredit } from '../data/task.mutations';
import { CelebrationPresenter } from './rewards/CelebrationPresenter';
import { XpGainIndicator } from './rewards/XpGainIndicator';

/** Shows every reward, whichever screen earned it. Mount it once, above the screens. */
export function RewardsHost(): ReactElement {
  useOverdueTaskCredit();
  return (
    <>
      <XpGainIndicator />
      <CelebrationPresenter />
    </>
  );
}
