import type { Item } from '@/catalog/types';
import { ListingActions } from '@/components/code/ListingActions';

/** Opens a question's code in the Editor or Step through. Renders nothing if it cannot run. */
export function ItemCodeActions({ item }: { item: Item }) {
  if (item.runnableCode === undefined) return null;
  const listing = {
    key: `question:${item.id}`,
    title: 'The question’s code',
    code: item.runnableCode,
    stdin: item.input ?? '',
  };
  return <ListingActions listing={listing} />;
}
