import { getItemIds } from '@/catalog';

/** A condition that skips rows whose item has left the catalogue. Bind `getKnownItemsJson()`. */
export const IS_KNOWN_ITEM = 'item_id IN (SELECT value FROM json_each(?))';

export function getKnownItemsJson(): string {
  return JSON.stringify(getItemIds());
}
