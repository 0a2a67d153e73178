import {
  useMutation,
  useQuery,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { createRequiredContext } from '@/state/required-context';

import type { Database, Reader, Transaction } from './database';

/** Every commit refreshes the queries whose key starts with this value. */
export const DATABASE_QUERY_KEY = 'database';

export const [DatabaseContext, useDatabase] = createRequiredContext<Database>('DatabaseContext');

/** Reads from SQLite. `key` must hold every value that `read` depends on. */
export function useDatabaseQuery<Result>(
  key: QueryKey,
  read: (reader: Reader) => Promise<Result>
): UseQueryResult<Result> {
  const database = useDatabase();
  return useQuery({ queryKey: [DATABASE_QUERY_KEY, ...key], queryFn: () => database.read(read) });
}

/** Runs one user action as one transaction. A failure shows the "couldn't save" toast. */
export function useDatabaseMutation<Result, Variables = void>(
  write: (transaction: Transaction, variables: Variables) => Promise<Result>
): UseMutationResult<Result, Error, Variables> {
  const database = useDatabase();
  return useMutation({
    mutationFn: (variables: Variables) =>
      database.transact((transaction) => write(transaction, variables)),
  });
}
