import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '@/services/services';

import { changePasscode, verifyPasscode, verifyRecoveryPhrase } from './parent-lock';
import { ATTEMPT_STATE_QUERY_KEY } from './parent-lock.queries';
import { diagnosePhrase, parsePhraseWords, type PhraseError } from '../logic/recovery-phrase';

// The scope serialises the read-modify-write cycles. Without `gcTime: 0`, the mutation cache
// would keep each secret in memory as the mutation's variables.
const SECRET_MUTATION_OPTIONS = { scope: { id: 'parentLock' }, gcTime: 0 };

export function useVerifyPasscode(): UseMutationResult<boolean, Error, string> {
  const { secureStore } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    ...SECRET_MUTATION_OPTIONS,
    mutationFn: (passcode: string) => verifyPasscode(secureStore, passcode, new Date()),
    onSettled: () => queryClient.invalidateQueries({ queryKey: ATTEMPT_STATE_QUERY_KEY }),
  });
}

/** Resolves to null when the phrase is correct. */
export function useVerifyRecoveryPhrase(): UseMutationResult<PhraseError | null, Error, string> {
  const { secureStore } = useServices();
  return useMutation({
    ...SECRET_MUTATION_OPTIONS,
    mutationFn: async (phrase: string) =>
      (await verifyRecoveryPhrase(secureStore, phrase))
        ? null
        : diagnosePhrase(parsePhraseWords(phrase)),
  });
}

export function useChangePasscode(): UseMutationResult<void, Error, string> {
  const { secureStore } = useServices();
  return useMutation({
    ...SECRET_MUTATION_OPTIONS,
    mutationFn: (passcode: string) => changePasscode(secureStore, passcode),
  });
}
