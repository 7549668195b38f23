import { hasPremiumAccess } from '@/domain/entitlement';
import { useCurrentTime } from '@/services/useCurrentTime';

import { useStoredQuery } from './hooks';

/** Whether premium content may be opened, or undefined while the record loads. */
export function useHasPremiumAccess(): boolean | undefined {
  const now = useCurrentTime();
  const { data: entitlement } = useStoredQuery({
    key: ['entitlement'],
    tables: ['entitlement'],
    read: async sql => {
      const [row] = await sql.getAll<{ active: number; checkedAt: number }>(
        'SELECT active, checked_at AS checkedAt FROM entitlement'
      );
      return row ? { active: row.active === 1, checkedAt: row.checkedAt } : null;
    },
  });
  return entitlement === undefined ? undefined : hasPremiumAccess(entitlement, now);
}
