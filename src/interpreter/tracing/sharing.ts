/** Steps share whatever did not change, which keeps a trace small and makes changes easy to spot. */

/** Returns `previous` if each of its properties is the same as in `next`. */
export function share<Shared extends object>(next: Shared, previous: object | undefined): Shared {
  if (!previous) return next;
  for (const key in next) if (next[key] !== (previous as Shared)[key]) return next;
  return previous as Shared;
}

export function shareList<Item>(next: Item[], previous: Item[] | undefined): Item[] {
  return previous?.length === next.length && next.every((item, index) => item === previous[index])
    ? previous
    : next;
}
