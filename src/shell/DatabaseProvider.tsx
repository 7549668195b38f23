import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { openDatabase } from '@/database/database';
import { DatabaseContext } from '@/database/hooks';
import { NewerDatabaseError } from '@/database/migrations';
import { useServices } from '@/services/services';

import { FailureScreen } from './FailureScreen';

/** Opens and migrates the database. One that fails to open is left exactly as it is. */
export function DatabaseProvider({ children }: { children: ReactNode }) {
  const { openSqlConnection } = useServices();
  const { data, error, refetch } = useQuery({
    queryKey: ['database'],
    queryFn: async () => openDatabase(await openSqlConnection()),
  });

  if (data) return <DatabaseContext value={data}>{children}</DatabaseContext>;
  if (!error) return null;
  const message =
    error instanceof NewerDatabaseError
      ? 'It was saved by a newer version of Loopling. Update the app to carry on.'
      : 'Nothing has been deleted. Check that the phone has free space, then try again.';
  return (
    <FailureScreen
      title="We couldn’t open your progress"
      message={message}
      onRetry={() => refetch()}
    />
  );
}
