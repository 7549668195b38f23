import type { UseQueryResult } from '@tanstack/react-query';

import { Header } from './Header';
import { ErrorState, LoadingState } from './QueryView';
import { Screen } from './Screen';

type Props = { title: string; queries: UseQueryResult<unknown>[] };

/** Stands in for a whole screen until all of its `queries` have data. */
export function PendingScreen({ title, queries }: Props) {
  const failedQueries = queries.filter(query => query.isError);
  return (
    <Screen>
      <Header title={title} />
      {failedQueries.length > 0 ? (
        <ErrorState onRetry={() => failedQueries.forEach(query => query.refetch())} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
