import { Image } from 'expo-image';
import { VideoView } from 'expo-video';
import type { Ref } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import { getVideoPoster } from '@/catalog';
import { Button, Text, useAnnouncement } from '@/components/ui';
import { createStyles, darkColors, MAX_CONTENT_WIDTH, spacing } from '@/theme';

import type { Playback } from '../hooks/usePlayback';

type Props = {
  videoId: string;
  playback: Playback;
  /** Whether the video must stream and the phone has no network. */
  isOffline: boolean;
  viewRef: Ref<VideoView>;
};

export function VideoSurface({ videoId, playback, isOffline, viewRef }: Props) {
  const styles = useStyles();
  // Yoga derives the height from the width before it applies a maxWidth.
  const windowWidth = useWindowDimensions().width;
  const { state } = playback;
  const isWaiting = state === 'loading' || state === 'buffering';
  const hasFailed = state === 'failed' || (isWaiting && isOffline);
  const failureTitle = isOffline ? 'No connection' : 'This video couldn’t play';
  useAnnouncement(hasFailed ? failureTitle : undefined);

  return (
    <View style={styles.backdrop}>
      <View style={[styles.frame, { width: Math.min(windowWidth, MAX_CONTENT_WIDTH) }]}>
        {/* The native controls would cover the captions. Fullscreen always has them. */}
        <VideoView
          ref={viewRef}
          player={playback.player}
          nativeControls={false}
          playsInline
          allowsVideoFrameAnalysis={false}
          fullscreenOptions={{ enable: true, orientation: 'landscape' }}
          style={styles.video}
        />
        {state === 'loading' && (
          <Image source={getVideoPoster(videoId)} style={StyleSheet.absoluteFill} />
        )}
        {state === 'ready' && (
          <Pressable
            accessible={false}
            aria-hidden
            onPress={playback.togglePlaying}
            style={StyleSheet.absoluteFill}
          />
        )}
        {isWaiting && !hasFailed && (
          <View style={styles.overlay}>
            <ActivityIndicator aria-label="Buffering" size="large" color={darkColors.text} />
          </View>
        )}
        {hasFailed && (
          <View style={[styles.overlay, styles.failure]}>
            <Text variant="subheading" color="onFill" isCentered maxFontSizeMultiplier={1.2}>
              {failureTitle}
            </Text>
            <Text variant="caption" color="onFill" isCentered maxFontSizeMultiplier={1.2}>
              You can still read the transcript below.
            </Text>
            <Button
              label="Retry"
              icon="refresh-cw"
              variant="white"
              isCompact
              onPress={playback.retry}
            />
          </View>
        )}
      </View>
    </View>
  );
}

/** The videos have a dark background in both colour schemes. */
const useStyles = createStyles(() => ({
  backdrop: { alignItems: 'center', backgroundColor: darkColors.codeBackground },
  frame: { aspectRatio: 16 / 9 },
  video: { width: '100%', height: '100%' },
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    backgroundColor: darkColors.scrim,
  },
  failure: { backgroundColor: darkColors.codeBackground },
}));
