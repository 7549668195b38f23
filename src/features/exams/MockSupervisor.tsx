import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useGlobalSearchParams, useRouter } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { useClockSelector, useIsAttemptOpen } from '@/components/exam/useAttemptClock';
import { playResultHaptic, useShowToast } from '@/components/ui';
import { useRunningMock, useSyncMockClock, type RunningMock } from '@/database/runningMock';
import { getRemainingSeconds, WARNING_SECONDS } from '@/domain/examTiming';
import { formatCount } from '@/domain/formatting';
import { useServices } from '@/services/services';
import { useCurrentTime } from '@/services/useCurrentTime';

const CLOCK_SYNC_INTERVAL_MS = 15_000;
const KEEP_AWAKE_TAG = 'mock-exam';

function useKeepAwakeWhile(isActive: boolean) {
  useEffect(() => {
    if (!isActive) return;
    // The exam works the same on a device that refuses to stay awake.
    const ignoreError = () => {};
    activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(ignoreError);
    return () => void deactivateKeepAwake(KEEP_AWAKE_TAG).catch(ignoreError);
  }, [isActive]);
}

/** Records a clock reading at each interval, and when the app leaves or enters the foreground. */
function useClockSync() {
  const { mutate: syncClock } = useSyncMockClock();
  const time = useCurrentTime(CLOCK_SYNC_INTERVAL_MS);
  useEffect(() => syncClock(), [syncClock, time]);
}

function useTimeWarning(mock: RunningMock, isOpen: boolean) {
  const showToast = useShowToast();
  const { clock } = useServices();
  const isNearEnd = useClockSelector(now => getRemainingSeconds(mock, now) <= WARNING_SECONDS);
  const showWarning = useEffectEvent(() => {
    const minutes = Math.ceil(getRemainingSeconds(mock, clock.getTime()) / 60);
    playResultHaptic(false);
    showToast({ message: `${formatCount(minutes, 'minute')} left in your mock exam.` });
  });
  useEffect(() => {
    if (isNearEnd && isOpen) showWarning();
  }, [isNearEnd, isOpen]);
}

function MockWatcher({ mock, isFromLaunch }: { mock: RunningMock; isFromLaunch: boolean }) {
  const router = useRouter();
  // The solving route has this parameter too, and returns to the attempt's route by itself at zero.
  const isInMock = useGlobalSearchParams().attemptId === mock.id;
  const isOpen = useIsAttemptOpen(mock);

  useClockSync();
  useTimeWarning(mock, isOpen);
  useKeepAwakeWhile(isInMock);

  const showAttempt = useEffectEvent(() => {
    if (!isInMock) router.push(`/attempts/${mock.id}`);
  });
  useEffect(() => {
    if (isFromLaunch || !isOpen) showAttempt();
  }, [isFromLaunch, isOpen]);

  return null;
}

function MockSelector({ mock }: { mock: RunningMock | null }) {
  const [launchMockId] = useState(mock?.id);
  return mock && <MockWatcher key={mock.id} mock={mock} isFromLaunch={mock.id === launchMockId} />;
}

/**
 * Follows the running mock from every screen. It opens the attempt's route at launch and when time
 * runs out, and that route submits the attempt. Mount it once, after the root navigator.
 */
export function MockSupervisor() {
  const { data: mock } = useRunningMock();
  return mock === undefined ? null : <MockSelector mock={mock} />;
}
