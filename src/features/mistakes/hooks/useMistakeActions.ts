import { useCallback } from 'react';

import { useShowToast, useSinglePress } from '@/components/ui';
import { useDeleteMistake, useSaveMistake } from '@/database/mistakes';
import type { Mistake } from '@/domain/mastery';

/**
 * Mark Mastered and Delete, each with Undo. The double-tap guard is shared by the whole list,
 * because the next card moves under the finger after either action.
 */
export function useMistakeActions() {
  const showToast = useShowToast();
  const { mutate: saveMistake } = useSaveMistake();
  const { mutate: deleteMistake } = useDeleteMistake();

  const offerUndo = useCallback(
    (message: string, mistake: Mistake) => ({
      onSuccess: () =>
        showToast({ message, action: { label: 'Undo', onPress: () => saveMistake(mistake) } }),
    }),
    [showToast, saveMistake]
  );
  const markMastered = useCallback(
    (mistake: Mistake) =>
      saveMistake({ ...mistake, state: 'mastered' }, offerUndo('Marked as mastered', mistake)),
    [saveMistake, offerUndo]
  );
  const removeMistake = useCallback(
    (mistake: Mistake) => deleteMistake(mistake.itemId, offerUndo('Mistake deleted', mistake)),
    [deleteMistake, offerUndo]
  );

  return { onMarkMastered: useSinglePress(markMastered), onDelete: useSinglePress(removeMistake) };
}
