import type { ReactNode } from 'react';

import { ErrorState } from './ErrorState';

interface QueryBoundaryProps<Data> {
  /** The result of `useQuery` or `useInfiniteQuery`. */
  query: { data: Data | undefined; isError: boolean; refetch: () => unknown };
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
}

/** A failed refetch shows the error too, because the previous amounts may no longer be correct. */
export function QueryBoundary<Data>({ query, skeleton, children }: QueryBoundaryProps<Data>) {
  if (query.isError) return <ErrorState onRetry={() => void query.refetch()} />;
  return query.data === undefined ? skeleton : children(query.data);
}
