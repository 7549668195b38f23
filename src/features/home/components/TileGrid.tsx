import { useIsFocused, useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { getLevels, getUnits, getVideos } from '@/catalog';
import { GradientIcon, Text, TouchableCard, useIsNarrow, type IconName } from '@/components/ui';
import { useHomeCounts, type HomeCounts } from '@/database/homeCounts';
import type { TrackStatuses } from '@/database/lessonProgress';
import { formatCount } from '@/domain/formatting';
import { countCompletedLessons, type LessonStatus } from '@/domain/unlocking';
import { spacing, type GradientName } from '@/theme';

type Tile = { title: string; detail: string; icon: IconName; gradient: GradientName; href: string };

function describeTrack(statuses: LessonStatus[]): string {
  return `${countCompletedLessons(statuses)} of ${statuses.length} lessons`;
}

function getTiles(tracks: TrackStatuses, counts: Partial<HomeCounts>): Tile[] {
  const { programCount, activeMistakeCount, starCount, downloadCount } = counts;
  const algorithmsDetail =
    countCompletedLessons(tracks.algorithms) > 0
      ? describeTrack(tracks.algorithms)
      : formatCount(getUnits('algorithms').length, 'topic');
  return [
    {
      title: 'Course',
      detail: describeTrack(tracks.basics),
      icon: 'book-open',
      gradient: 'blue',
      href: '/course',
    },
    {
      title: 'Algorithms',
      detail: algorithmsDetail,
      icon: 'git-branch',
      gradient: 'purple',
      href: '/algorithms',
    },
    {
      title: 'Editor',
      detail: programCount ? formatCount(programCount, 'program') : 'Write and run',
      icon: 'code',
      gradient: 'slate',
      href: '/editor',
    },
    {
      title: 'Animation Room',
      detail: 'Watch it work',
      icon: 'bar-chart-2',
      gradient: 'teal',
      href: '/animations',
    },
    {
      title: 'GESP',
      detail: `Levels 1–${getLevels().length}`,
      icon: 'award',
      gradient: 'amber',
      href: '/gesp',
    },
    {
      title: 'Mistake Book',
      detail: activeMistakeCount ? `${activeMistakeCount} to review` : 'All clear',
      icon: 'bookmark',
      gradient: 'red',
      href: '/mistakes',
    },
    {
      title: 'Games',
      detail: starCount ? formatCount(starCount, 'star') : 'Solve puzzles',
      icon: 'grid',
      gradient: 'green',
      href: '/games',
    },
    {
      title: 'Videos',
      detail: downloadCount
        ? `${downloadCount} downloaded`
        : formatCount(getVideos().length, 'video'),
      icon: 'play-circle',
      gradient: 'orange',
      href: '/videos',
    },
  ];
}

export function TileGrid({ tracks }: { tracks: TrackStatuses }) {
  const router = useRouter();
  const { data: counts = {} } = useHomeCounts({ enabled: useIsFocused() });
  const isNarrow = useIsNarrow();

  return (
    <View style={styles.grid}>
      {getTiles(tracks, counts).map(({ title, detail, icon, gradient, href }) => (
        <TouchableCard
          key={title}
          label={`${title}, ${detail}`}
          onPress={() => router.navigate(href)}
          style={[styles.tile, !isNarrow && styles.sideBySide]}
        >
          <GradientIcon icon={icon} gradient={gradient} size={40} />
          <View style={styles.text}>
            <Text variant="label" style={styles.title}>
              {title}
            </Text>
            <Text variant="caption" color="secondaryText" style={styles.detail}>
              {detail}
            </Text>
          </View>
        </TouchableCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: { flexBasis: '40%', flexGrow: 1, gap: 10, paddingHorizontal: 10, paddingVertical: 14 },
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
  text: { flexShrink: 1 },
  title: { fontSize: 14, lineHeight: 18 },
  detail: { fontSize: 12, lineHeight: 16 },
});
