import { FlashList } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, EmptyState, screenStyles, ScreenTitle } from '@/components/ui';
import type { Mistake } from '@/domain/mastery';
import { spacing } from '@/theme';

import { useMistakeActions } from '../hooks/useMistakeActions';
import {
  filterMistakes,
  pickReviewBatch,
  REVIEW_BATCH_SIZE,
  type MistakeFilter,
} from '../mistakeFilter';
import { FilterBar } from './FilterBar';
import { MistakeCard } from './MistakeCard';

function NoMatches({ filter, onClear }: { filter: MistakeFilter; onClear: () => void }) {
  if (filter.source !== undefined || filter.topicId !== undefined) {
    return (
      <EmptyState icon="filter" gradient="blue" title="Nothing matches these filters">
        <Button label="Clear filters" variant="secondary" onPress={onClear} />
      </EmptyState>
    );
  }
  if (filter.state === 'active') {
    return (
      <EmptyState
        icon="check"
        gradient="green"
        title="All clear!"
        message="You have mastered every mistake."
      />
    );
  }
  return (
    <EmptyState
      icon="award"
      gradient="amber"
      title="Nothing mastered yet"
      message="Retry a mistake and get it right twice in a row."
    />
  );
}

export function MistakeList({ mistakes }: { mistakes: Mistake[] }) {
  const router = useRouter();
  const actions = useMistakeActions();
  const [filter, setFilter] = useState<MistakeFilter>({ state: 'active' });
  const shownMistakes = useMemo(() => filterMistakes(mistakes, filter), [mistakes, filter]);

  function startReview() {
    const itemIds = pickReviewBatch(shownMistakes).map(mistake => mistake.itemId);
    router.navigate({ pathname: '/retry', params: { itemIds: itemIds.join(',') } });
  }

  return (
    <FlashList
      data={shownMistakes}
      keyExtractor={mistake => mistake.itemId}
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item }) => (
        <View style={[screenStyles.content, styles.row]}>
          <MistakeCard mistake={item} {...actions} />
        </View>
      )}
      ListHeaderComponent={
        <View style={[screenStyles.content, styles.header]}>
          <ScreenTitle>Mistake Book</ScreenTitle>
          <FilterBar mistakes={mistakes} filter={filter} onChange={setFilter} />
          {filter.state === 'active' && shownMistakes.length > 1 && (
            <Button
              label={`Review ${Math.min(REVIEW_BATCH_SIZE, shownMistakes.length)}`}
              icon="refresh-cw"
              variant="accent"
              onPress={startReview}
            />
          )}
        </View>
      }
      ListEmptyComponent={
        <NoMatches filter={filter} onClear={() => setFilter({ state: filter.state })} />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  row: { paddingTop: 0, paddingBottom: spacing.md },
});
