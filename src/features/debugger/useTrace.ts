import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';

import { getDraft, STEP_THROUGH_DRAFT_KEY } from '@/database/drafts';
import { useDatabase } from '@/database/hooks';
import { useServices } from '@/services/services';

/**
 * Traces the Step through draft once for the calling screen, and cancels the run if the screen
 * closes first. The data is null when there is no draft.
 */
export function useTrace() {
  const database = useDatabase();
  const { codeRunner } = useServices();
  return useQuery({
    queryKey: ['trace', useId()],
    async queryFn({ signal }) {
      const draft = await database.read(sql => getDraft(sql, STEP_THROUGH_DRAFT_KEY));
      if (!draft) return null;
      const trace = await codeRunner.trace({ source: draft.code, stdin: draft.stdin }, signal);
      return { code: draft.code, trace };
    },
    structuralSharing: false,
  });
}
