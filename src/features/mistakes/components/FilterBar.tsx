import { useState } from 'react';

import { getTopic } from '@/catalog';
import { Chip, Row, SegmentedControl, Sheet } from '@/components/ui';
import type { Mistake, MistakeSource } from '@/domain/mastery';
import { countTopics } from '@/domain/topics';

import { filterMistakes, SOURCE_TITLES, type MistakeFilter } from '../mistakeFilter';

type Props = {
  mistakes: Mistake[];
  filter: MistakeFilter;
  onChange: (filter: MistakeFilter) => void;
};

function TopicSheet({ mistakes, filter, onChange }: Props) {
  const candidates = filterMistakes(mistakes, { ...filter, topicId: undefined });
  return (
    <Sheet title="Topic" onDismiss={() => onChange(filter)}>
      <Row isWrapping>
        <Chip
          label="All topics"
          isSelected={filter.topicId === undefined}
          onPress={() => onChange({ ...filter, topicId: undefined })}
        />
        {countTopics(candidates.map(mistake => mistake.itemId)).map(({ topic, itemCount }) => (
          <Chip
            key={topic.id}
            label={`${topic.title} (${itemCount})`}
            isSelected={filter.topicId === topic.id}
            onPress={() => onChange({ ...filter, topicId: topic.id })}
          />
        ))}
      </Row>
    </Sheet>
  );
}

export function FilterBar({ mistakes, filter, onChange }: Props) {
  const [isTopicSheetOpen, setIsTopicSheetOpen] = useState(false);
  const activeCount = filterMistakes(mistakes, { state: 'active' }).length;
  const sources = [undefined, ...(Object.keys(SOURCE_TITLES) as MistakeSource[])];

  return (
    <>
      <SegmentedControl
        segments={[
          { value: 'active', label: `To review (${activeCount})` },
          { value: 'mastered', label: `Mastered (${mistakes.length - activeCount})` },
        ]}
        value={filter.state}
        onChange={state => onChange({ ...filter, state })}
      />
      <Row isWrapping gap={6}>
        {sources.map(source => (
          <Chip
            key={source ?? 'all'}
            label={source ? SOURCE_TITLES[source] : 'All'}
            isSelected={filter.source === source}
            onPress={() => onChange({ ...filter, source })}
          />
        ))}
        <Chip
          label={getTopic(filter.topicId ?? '')?.title ?? 'Topic'}
          trailingIcon="chevron-down"
          isSelected={filter.topicId !== undefined}
          onPress={() => setIsTopicSheetOpen(true)}
        />
      </Row>
      {isTopicSheetOpen && (
        <TopicSheet
          mistakes={mistakes}
          filter={filter}
          onChange={nextFilter => {
            setIsTopicSheetOpen(false);
            onChange(nextFilter);
          }}
        />
      )}
    </>
  );
}
