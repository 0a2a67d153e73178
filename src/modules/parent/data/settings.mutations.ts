import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { Transaction } from '@/database/database';
import { useDatabase } from '@/database/hooks';
import type { AgeBracket } from '@/domain/enums';
import { clearContextTokens } from '@/modules/chat/data/thread.mutations';
import { updateProfile } from '@/modules/profile/data/profile.mutations';
import { getProfile } from '@/modules/profile/data/profile.queries';
import { isPreReader } from '@/modules/profile/logic/profile-rules';
import { clearQotdCache } from '@/modules/progress/data/qotd.mutations';

/** Also drops what was written for the previous age. */
export async function changeAgeBracket(
  transaction: Transaction,
  ageBracket: AgeBracket
): Promise<void> {
  const profile = await getProfile(transaction);
  if (ageBracket === profile.ageBracket) {
    return;
  }
  // Between two brackets that have the same default, the parent's own choice stays.
  const hasSameDefault = isPreReader(ageBracket) === isPreReader(profile.ageBracket);
  const autoReadAloud = hasSameDefault ? profile.autoReadAloud : isPreReader(ageBracket);

  await updateProfile(transaction, { ageBracket, autoReadAloud });
  await clearContextTokens(transaction);
  await clearQotdCache(transaction);
}

/** Saves a sheet's value, then closes it. The sheet shows a failure, since it covers the toast. */
export function useSheetMutation<Value>(
  write: (transaction: Transaction, value: Value) => Promise<void>,
  onClose: () => void
): UseMutationResult<void, Error, Value> {
  const database = useDatabase();
  return useMutation({
    mutationFn: (value: Value) => database.transact((transaction) => write(transaction, value)),
    onSuccess: onClose,
    meta: { showsOwnError: true },
  });
}
