import { useEventListener } from 'expo';
import { useIsFocused } from 'expo-router';
import { useVideoPlayer, type VideoPlayer } from 'expo-video';
import { useEffect, useEffectEvent, useState } from 'react';

import { STALL_TIMEOUT_MS } from '../transferFile';

const TIME_UPDATE_INTERVAL_SEC = 0.5;

/** A position this close to the duration counts as the end, where Play restarts the video. */
const END_TOLERANCE_SEC = 0.5;

function setUpPlayer(player: VideoPlayer) {
  // The videos are silent, and a muted player does not interrupt other apps' audio.
  player.muted = true;
  player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SEC;
}

function configurePlayer(
  player: VideoPlayer,
  settings: Partial<Pick<VideoPlayer, 'currentTime' | 'playbackRate'>>
) {
  Object.assign(player, settings);
}

export type Playback = ReturnType<typeof usePlayback>;

type Options = {
  uri: string;
  startSec: number;
  durationSec: number;
  isConnected: boolean;
  /** Must remount the calling component with `startSec` set to `positionSec`. */
  onRetry: (positionSec: number) => void;
};

/** Plays `uri`. A download that completes meanwhile changes `uri`, and does not restart playback. */
export function usePlayback({ uri, startSec, durationSec, isConnected, onRetry }: Options) {
  const [initialUri] = useState(uri);
  const player = useVideoPlayer(null, setUpPlayer);
  const [state, setState] = useState<'loading' | 'buffering' | 'ready' | 'failed'>('loading');
  const [isPlaying, setIsPlaying] = useState(false);
  const [positionSec, setPositionSec] = useState(startSec);
  const [rate, setRate] = useState(1);
  const isFocused = useIsFocused();
  const isAtEnd = positionSec >= durationSec - END_TOLERANCE_SEC;

  function seekTo(targetSec: number) {
    const currentTime = Math.min(durationSec, Math.max(0, targetSec));
    setPositionSec(currentTime);
    configurePlayer(player, { currentTime });
  }

  useEventListener(player, 'playingChange', event => setIsPlaying(event.isPlaying));
  // The native controls of fullscreen mode can change the rate too.
  useEventListener(player, 'playbackRateChange', event => setRate(event.playbackRate));
  useEventListener(player, 'timeUpdate', event => {
    if (state === 'ready') setPositionSec(event.currentTime);
  });
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') setState('failed');
    // iOS reports an empty buffer as `loading`, even when nothing is left to load.
    if (status === 'loading' && state === 'ready' && !isAtEnd) setState('buffering');
    // A seek to the end goes from `loading` to `idle`.
    if (status === 'idle' && state === 'buffering') setState('ready');
    if (status === 'readyToPlay') {
      if (state === 'loading' && positionSec > 0) seekTo(positionSec);
      setState('ready');
    }
  });

  // The source is set after the listeners above are attached, so that no event is missed.
  useEffect(() => {
    player
      .replaceAsync(initialUri)
      .then(() => player.play())
      .catch(() => setState('failed'));
  }, [initialUri, player]);

  // A player can wait indefinitely for a host that accepts the connection and sends nothing.
  useEffect(() => {
    if (state !== 'loading' && state !== 'buffering') return;
    const timer = setTimeout(() => setState('failed'), STALL_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [state]);

  const retry = () => onRetry(positionSec);
  const retryAfterFailure = useEffectEvent(() => {
    if (state === 'failed' && isFocused) retry();
  });
  useEffect(() => {
    if (isConnected) retryAfterFailure();
  }, [isConnected, uri]);

  // `useVideoPlayer` releases the player on unmount; this covers a screen opened on top.
  useEffect(() => {
    if (!isFocused && isPlaying) player.pause();
  }, [isFocused, isPlaying, player]);

  const hasEnded = !isPlaying && isAtEnd;

  function togglePlaying() {
    if (isPlaying) return player.pause();
    if (hasEnded) seekTo(0);
    player.play();
  }

  function changeRate(playbackRate: number) {
    setRate(playbackRate);
    configurePlayer(player, { playbackRate });
  }

  return {
    player,
    state,
    isPlaying,
    hasEnded,
    positionSec,
    rate,
    seekTo,
    togglePlaying,
    changeRate,
    retry,
  };
}
