import { Image } from 'expo-image';
import { useRouter } from 'expo-router';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getVideoPoster, type Video } from '@/catalog';
import { Card, Icon, PremiumBadge, Row, Text, Touchable } from '@/components/ui';
import type { VideoDownload } from '@/database/videoDownloads';
import { formatClockTime } from '@/domain/formatting';
import { createStyles, radius, spacing } from '@/theme';

import { useDownloadStatus } from '../hooks/useDownloadStatus';
import { DownloadButton } from './DownloadButton';
import { DownloadStatusText } from './DownloadStatusText';

const POSTER_WIDTH_RATIO = 0.31;

type Props = { video: Video; download?: VideoDownload; isLocked: boolean };

export function VideoCard({ video, download, isLocked }: Props) {
  const styles = useStyles();
  const router = useRouter();
  const status = useDownloadStatus(video, download);
  const posterWidth = useWindowDimensions().width * POSTER_WIDTH_RATIO;
  const hasFailed = status.state === 'failed';
  const downloadButton = <DownloadButton video={video} status={status} isLocked={isLocked} />;
  const duration = formatClockTime(video.durationSec);
  const label = [video.title, duration, isLocked && 'Premium', status.text]
    .filter(Boolean)
    .join(', ');

  return (
    <Card style={styles.card}>
      <Row>
        <Touchable
          label={label}
          onPress={() => router.navigate(`/videos/${video.id}`)}
          style={styles.link}
        >
          <View style={[styles.poster, { width: posterWidth }]}>
            <Image source={getVideoPoster(video.id)} style={StyleSheet.absoluteFill} />
            <Row gap={2} style={styles.duration}>
              <Icon name={isLocked ? 'lock' : 'play'} size={11} color="onFill" />
              <Text variant="captionStrong" color="onFill" maxFontSizeMultiplier={1.2}>
                {duration}
              </Text>
            </Row>
          </View>
          <View style={styles.text}>
            <Text variant="label">{video.title}</Text>
            <Row isWrapping gap={6}>
              {isLocked && <PremiumBadge />}
              {!hasFailed && <DownloadStatusText status={status} />}
            </Row>
          </View>
        </Touchable>
        {!hasFailed && downloadButton}
      </Row>
      {hasFailed && (
        <Row isSpread style={styles.failure}>
          <DownloadStatusText status={status} />
          {downloadButton}
        </Row>
      )}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: spacing.sm, padding: spacing.sm },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  poster: {
    maxWidth: 200,
    aspectRatio: 16 / 9,
    borderRadius: radius.small,
    overflow: 'hidden',
    backgroundColor: colors.control,
  },
  duration: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    paddingHorizontal: 6,
    borderTopLeftRadius: radius.small,
    backgroundColor: colors.selectedTab,
  },
  failure: { paddingLeft: spacing.xs },
  text: { flex: 1, gap: spacing.xs },
}));
