import { useIsFocused, useLocalSearchParams, useRouter } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { playResultHaptic, useGoBack, useShowToast } from '@/components/ui';
import { useHasPremiumAccess } from '@/database/entitlement';
import { useTrackStatuses } from '@/database/lessonProgress';

import { isLockedLessonPath, parseNextPath } from '../nextRoute';

/**
 * Leaves the Paywall as soon as there is access, whether from a purchase, a restore, a parent's
 * approval or a refresh. Opens the `next` parameter unless it is a locked lesson.
 */
export function useLeavePaywall(): void {
  const router = useRouter();
  const goBack = useGoBack();
  const showToast = useShowToast();
  const nextPath = parseNextPath(useLocalSearchParams().next);
  const tracks = useTrackStatuses();
  const hasAccess = useHasPremiumAccess();
  const isFocused = useIsFocused();

  const leavePaywall = useEffectEvent(() => {
    const statuses = Object.values(tracks.data ?? {}).flat();
    const isLocked = nextPath !== undefined && isLockedLessonPath(nextPath, statuses);
    playResultHaptic(true);
    showToast({
      message: isLocked
        ? 'Premium is on. Finish the earlier lessons to unlock that one.'
        : 'Premium is on. Enjoy!',
    });
    if (nextPath && !isLocked) router.replace(nextPath);
    else goBack();
  });

  const shouldLeave = hasAccess === true && isFocused && !tracks.isPending;
  useEffect(() => {
    if (shouldLeave) leavePaywall();
  }, [shouldLeave]);
}
