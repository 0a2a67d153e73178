import { useState, type ReactElement } from 'react';

import { useAppStateListener } from '@/state/app-state';

import { ChangePasscodeScreen } from './ChangePasscodeScreen';
import { RecoveryScreen } from './RecoveryScreen';
import { UnlockScreen } from './UnlockScreen';
import { useAndroidBack } from './use-android-back';
import type { GateReason } from '../data/gate';

type Props = { reason: GateReason; onUnlock: () => void; onClose: () => void };

/** The keypad and recovery. The steps are state, not routes, so that no link can open one. */
export function GateFlow({ reason, onUnlock, onClose }: Props): ReactElement {
  const [step, setStep] = useState<'passcode' | 'recoveryPhrase' | 'newPasscode'>('passcode');
  const showKeypad = (): void => setStep('passcode');

  useAndroidBack(step === 'passcode' ? onClose : showKeypad);
  // The phrase step stays, because a parent may read the words from another app.
  useAppStateListener('background', () => step === 'newPasscode' && showKeypad());

  switch (step) {
    case 'passcode':
      return (
        <UnlockScreen
          reason={reason}
          onUnlock={onUnlock}
          onForgot={() => setStep('recoveryPhrase')}
          onClose={onClose}
        />
      );
    case 'recoveryPhrase':
      return <RecoveryScreen onBack={showKeypad} onVerified={() => setStep('newPasscode')} />;
    case 'newPasscode':
      return <ChangePasscodeScreen onBack={showKeypad} onChanged={onUnlock} />;
  }
}
