import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Header, Screen, screenStyles, SectionTitle, Text } from '@/components/ui';
import { createRange } from '@/domain/range';
import { MAX_CONTENT_WIDTH, spacing } from '@/theme';

import { AnimationCard } from './components/AnimationCard';
import { ANIMATION_GROUPS, type AnimationGroup } from './groups';

/** One line of cards, starting at `firstIndex` in its group. */
type CardRow = { group: AnimationGroup; firstIndex: number };

function createRows(columnCount: number): CardRow[] {
  return ANIMATION_GROUPS.flatMap(group =>
    createRange(Math.ceil(group.animations.length / columnCount)).map(rowIndex => ({
      group,
      firstIndex: rowIndex * columnCount,
    }))
  );
}

export function AnimationRoomScreen() {
  const insets = useSafeAreaInsets();
  const columnCount = useWindowDimensions().width >= MAX_CONTENT_WIDTH ? 3 : 2;

  function renderRow({ group, firstIndex }: CardRow) {
    return (
      <View style={[screenStyles.content, styles.row]}>
        {firstIndex === 0 && <SectionTitle>{group.title}</SectionTitle>}
        <View style={styles.cards}>
          {createRange(columnCount).map(column => {
            const animation = group.animations[firstIndex + column];
            return (
              <View key={column} style={styles.column}>
                {animation && <AnimationCard animation={animation} gradient={group.gradient} />}
              </View>
            );
          })}
        </View>
      </View>
    );
  }

  return (
    <Screen>
      <Header title="Animation Room" />
      {/* FlashList measures its rows again in a hidden browser view, and loses its offset. */}
      <FlatList
        initialNumToRender={5}
        maxToRenderPerBatch={2}
        data={createRows(columnCount)}
        keyExtractor={({ group, firstIndex }) => `${group.title}-${firstIndex}`}
        renderItem={({ item }) => renderRow(item)}
        contentContainerStyle={{ paddingBottom: insets.bottom + spacing.xs }}
        ListHeaderComponent={
          <Text color="secondaryText" style={[screenStyles.content, styles.introduction]}>
            Watch real C++ at work, one step at a time. Then try it on your own input.
          </Text>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingBottom: spacing.sm },
  row: { gap: spacing.md, paddingTop: 0, paddingBottom: spacing.md },
  cards: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1 },
});
