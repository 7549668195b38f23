import { getItemOwner, getItemTags, getTopic } from '@/catalog';
import type { ContentReference, Topic } from '@/catalog/types';

export type TopicCount = { topic: Topic; itemCount: number };

/** The topics of the given items, the most frequent first. */
export function countTopics(itemIds: string[]): TopicCount[] {
  const countsById = new Map<string, number>();
  for (const topicId of itemIds.flatMap(itemId => getItemTags(itemId) ?? [])) {
    countsById.set(topicId, (countsById.get(topicId) ?? 0) + 1);
  }
  return [...countsById]
    .flatMap(([topicId, itemCount]) => {
      const topic = getTopic(topicId);
      return topic ? { topic, itemCount } : [];
    })
    .sort((first, second) => second.itemCount - first.itemCount);
}

export function getMainTopic(itemId: string): Topic | undefined {
  const [topicId] = getItemTags(itemId) ?? [];
  return topicId === undefined ? undefined : getTopic(topicId);
}

/** The lesson or note that contains the item or, for a paper's item, teaches its main topic. */
export function findTeachingContent(itemId: string): ContentReference | undefined {
  const owner = getItemOwner(itemId);
  return owner?.kind === 'paper' ? getMainTopic(itemId)?.taughtIn : owner;
}
