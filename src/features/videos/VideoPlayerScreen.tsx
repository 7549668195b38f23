import { useLocalSearchParams } from 'expo-router';
import type { VideoView } from 'expo-video';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTranscript, getVideo, type Video } from '@/catalog';
import { ContentLinkRow } from '@/components/ContentLinkRow';
import { PremiumGate } from '@/components/PremiumGate';
import {
  Header,
  NotFoundScreen,
  PendingScreen,
  Row,
  Screen,
  ScrollBody,
  SectionTitle,
  Text,
} from '@/components/ui';
import { useVideoDownloads, type VideoDownload } from '@/database/videoDownloads';
import { useIsConnected, useServices } from '@/services/services';
import { spacing } from '@/theme';

import { DownloadButton } from './components/DownloadButton';
import { DownloadStatusText } from './components/DownloadStatusText';
import { PlayerControls } from './components/PlayerControls';
import { Transcript } from './components/Transcript';
import { VideoSurface } from './components/VideoSurface';
import { useDownloadStatus } from './hooks/useDownloadStatus';
import { usePlayback } from './hooks/usePlayback';

type PlayerProps = {
  video: Video;
  download?: VideoDownload;
  startSec: number;
  onRetry: (positionSec: number) => void;
};

function Player({ video, download, startSec, onRetry }: PlayerProps) {
  const { videoHost } = useServices();
  const isConnected = useIsConnected();
  const viewRef = useRef<VideoView>(null);
  const downloadStatus = useDownloadStatus(video, download);
  const playback = usePlayback({
    uri: download?.uri ?? videoHost.resolveUrl(video.url),
    durationSec: video.durationSec,
    startSec,
    isConnected,
    onRetry,
  });

  return (
    <Screen>
      <Header title={video.title} />
      <VideoSurface
        videoId={video.id}
        playback={playback}
        isOffline={!isConnected && !download}
        viewRef={viewRef}
      />
      <ScrollBody>
        <Row gap={spacing.md}>
          <View style={styles.summary}>
            <Text>{video.summary}</Text>
            <DownloadStatusText status={downloadStatus} />
          </View>
          <DownloadButton video={video} status={downloadStatus} />
        </Row>
        <ContentLinkRow
          title="Related lesson"
          reference={{ kind: 'lesson', id: video.relatedLessonId }}
        />
        <SectionTitle>Transcript</SectionTitle>
        <Transcript
          lines={getTranscript(video.id) ?? []}
          positionSec={playback.positionSec}
          onSeek={playback.seekTo}
        />
      </ScrollBody>
      <PlayerControls
        playback={playback}
        durationSec={video.durationSec}
        onEnterFullscreen={() => viewRef.current?.enterFullscreen()}
      />
    </Screen>
  );
}

/** Waits for the downloads, so that the player never streams a video that is on the device. */
function PlayerLoader({ video }: { video: Video }) {
  const downloads = useVideoDownloads();
  const [attempt, setAttempt] = useState({ index: 0, startSec: 0 });

  async function retryPlayback(startSec: number) {
    // The failure may have been a downloaded file that no longer exists.
    await downloads.refetch();
    setAttempt({ index: attempt.index + 1, startSec });
  }

  if (!downloads.data) return <PendingScreen title={video.title} queries={[downloads]} />;
  return (
    <Player
      key={attempt.index}
      video={video}
      download={downloads.data.find(({ videoId }) => videoId === video.id)}
      startSec={attempt.startSec}
      onRetry={retryPlayback}
    />
  );
}

export function VideoPlayerScreen() {
  const { videoId } = useLocalSearchParams<{ videoId: string }>();
  const video = getVideo(videoId);
  if (!video) return <NotFoundScreen />;
  return (
    <PremiumGate isPremium={video.premium} href={`/videos/${video.id}`}>
      <PlayerLoader key={video.id} video={video} />
    </PremiumGate>
  );
}

const styles = StyleSheet.create({ summary: { flex: 1, gap: spacing.xs } });
