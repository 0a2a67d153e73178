import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Skeleton } from './Skeleton';
import { ErrorState } from './StateView';

type Props<Data> = {
  query: Pick<UseQueryResult<Data>, 'data' | 'isError'> & { refetch: () => unknown };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
};

/** Renders a query's loading state, its error state with a retry, or its data. */
export function QueryView<Data>({
  query,
  skeleton = <Skeleton />,
  children,
}: Props<Data>): ReactNode {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return query.isError ? <ErrorState onRetry={() => query.refetch()} /> : skeleton;
}
