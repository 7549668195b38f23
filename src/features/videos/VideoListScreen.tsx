import { useRouter } from 'expo-router';
import { Fragment } from 'react';

import { getVideos } from '@/catalog';
import {
  Button,
  EmptyState,
  Header,
  Notice,
  QueryView,
  Screen,
  ScrollBody,
  SectionTitle,
  Text,
} from '@/components/ui';
import { useHasPremiumAccess } from '@/database/entitlement';
import { useVideoDownloads, type VideoDownload } from '@/database/videoDownloads';

import { VideoCard } from './components/VideoCard';
import { useIsHostReachable } from './hooks/useIsHostReachable';

function VideoList({
  downloads,
  isReachable,
}: {
  downloads: VideoDownload[];
  isReachable: boolean;
}) {
  const router = useRouter();
  const hasPremiumAccess = useHasPremiumAccess();
  const downloadsById = new Map(downloads.map(download => [download.videoId, download]));
  const videos = getVideos().filter(video => isReachable || downloadsById.has(video.id));

  if (videos.length === 0) {
    return (
      <EmptyState
        icon="download-cloud"
        gradient="orange"
        title="No downloaded videos"
        message="When you are back online, download a video to watch it anywhere. Lessons work without a connection."
      >
        <Button label="Go to the course" onPress={() => router.dismissTo('/course')} />
      </EmptyState>
    );
  }

  return videos.map((video, index) => (
    <Fragment key={video.id}>
      {video.topic !== videos[index - 1]?.topic && <SectionTitle>{video.topic}</SectionTitle>}
      <VideoCard
        video={video}
        download={downloadsById.get(video.id)}
        isLocked={video.premium && hasPremiumAccess === false}
      />
    </Fragment>
  ));
}

export function VideoListScreen() {
  const downloadsQuery = useVideoDownloads();
  const isReachable = useIsHostReachable();
  return (
    <Screen>
      <Header title="Videos" />
      <ScrollBody>
        {isReachable ? (
          <Text color="secondaryText">Big ideas in about a minute. No sound needed.</Text>
        ) : (
          <Notice tone="warning" icon="wifi-off" title="No connection">
            <Text>Only downloaded videos are shown.</Text>
          </Notice>
        )}
        <QueryView query={downloadsQuery}>
          {downloads => <VideoList downloads={downloads} isReachable={isReachable} />}
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}
