import locked from '@iconify-icons/fluent-emoji-flat/locked';
import { router } from 'expo-router';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Pill } from '@/components/Pill';

import { PasscodeEntry } from './PasscodeEntry';
import { useLockoutSeconds } from './use-lockout-seconds';
import type { GateReason } from '../data/gate';
import { useVerifyPasscode } from '../data/parent-lock.mutations';
import { formatCountdown, getRemainingAttempts, type AttemptState } from '../logic/lockout';

type Props = {
  reason: GateReason;
  attempts: AttemptState;
  onUnlock: () => void;
  onForgot: () => void;
};

export function UnlockForm({ reason, attempts, onUnlock, onForgot }: Props): ReactElement {
  const { t } = useTranslation();
  const verification = useVerifyPasscode();
  const isBusy = verification.isPending || verification.data === true;
  const lockoutSeconds = useLockoutSeconds(attempts.lockedUntil);
  const isLockedOut = lockoutSeconds > 0;
  const countdown = t('passcode.gate.countdown', { time: formatCountdown(lockoutSeconds) });

  function getError(): string | undefined {
    if (isLockedOut) {
      return t('passcode.gate.lockedOut');
    }
    return verification.data === false && attempts.failedAttempts > 0
      ? t('passcode.gate.wrongPasscode', { count: getRemainingAttempts(attempts) })
      : undefined;
  }

  return (
    <PasscodeEntry
      illustration={locked}
      title={t('passcode.gate.title')}
      description={reason === 'parentArea' ? undefined : t(`passcode.gate.reasons.${reason}`)}
      instruction={t('passcode.gate.instruction')}
      error={getError()}
      lockoutNotice={isLockedOut ? <Pill tint="amber" icon={Timer} label={countdown} /> : undefined}
      isBusy={isBusy}
      onComplete={(passcode) =>
        verification.mutate(passcode, { onSuccess: (isCorrect) => isCorrect && onUnlock() })
      }
    >
      <Button variant="plain" size="small" label={t('passcode.gate.forgot')} onPress={onForgot} />
      {reason === 'threadLimit' && (
        <Button
          variant="green"
          size="small"
          label={t('passcode.gate.deleteThread')}
          onPress={() => router.dismissTo('/chats')}
        />
      )}
    </PasscodeEntry>
  );
}
