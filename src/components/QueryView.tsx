import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Skeleton } from './Skeleton';
import { ErrorState } from './StateView';

type Props<Data> = {
  query: Pick<UseQueryResult<Data>, 'data' | 'isError'> & { refetch: () => unknown };
  skeleton?: ReactNode;
  /** Replaces the mascot of the error state. */
  errorPicture?: ReactNode;
  children: (data: Data) => ReactNode;
};

/** Renders a query's loading state, its error state with a retry, or its data. */
export function QueryView<Data>({
  query,
  skeleton = <Skeleton />,
  errorPicture,
  children,
}: Props<Data>): ReactNode {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return query.isError ? (
    <ErrorState picture={errorPicture} onRetry={() => query.refetch()} />
  ) : (
    skeleton
  );
}
