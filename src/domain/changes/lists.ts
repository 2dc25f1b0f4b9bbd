interface Identified {
  id: string;
}

/** Searched from the newest, which is what is usually wanted. */
export const byId = <Item extends Identified>(items: Item[], id: string | null | undefined) =>
  items.findLast((item) => item.id === id);

/** Each item replaces the one with its id, or goes last. Saving twice, as a double tap does, leaves one. */
export function upsert<Item extends Identified>(items: Item[], saved: Item[]): Item[] {
  if (saved.length === 0) return items;
  const waiting = new Map(saved.map((item) => [item.id, item]));
  const replaced = items.map((item) => {
    const newer = waiting.get(item.id);
    return newer && waiting.delete(item.id) ? newer : item;
  });
  return replaced.concat([...waiting.values()]);
}

// Both return the same list when nothing matches, which spares it a save.

export const without = <Item>(items: Item[], matches: (item: Item) => boolean) =>
  items.some(matches) ? items.filter((item) => !matches(item)) : items;

export const amend = <Item>(items: Item[], matches: (item: Item) => boolean, change: (item: Item) => Item) =>
  items.some(matches) ? items.map((item) => (matches(item) ? change(item) : item)) : items;

/** The stretch of each list between the items that both start and end with. */
export function differingStretch<Item>(before: Item[], after: Item[]) {
  if (before === after) return { start: before.length, before: [], after: [] };
  const shorter = Math.min(before.length, after.length);
  let start = 0;
  let tail = 0;
  while (start < shorter && before[start] === after[start]) start++;
  while (start + tail < shorter && before[before.length - 1 - tail] === after[after.length - 1 - tail])
    tail++;
  return {
    start,
    before: before.slice(start, before.length - tail),
    after: after.slice(start, after.length - tail),
  };
}

/** How many items at the start of a sorted list pass a test that all later ones fail. */
export function countWhile<Item>(sorted: Item[], passes: (item: Item) => boolean): number {
  let low = 0;
  let high = sorted.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (passes(sorted[middle] as Item)) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Puts `added` into a sorted list, after all that precede it. */
export function insertInOrder<Item>(sorted: Item[], added: Item, precedes: (a: Item, b: Item) => boolean) {
  const last = sorted[sorted.length - 1];
  if (!last || precedes(last, added)) return void sorted.push(added);
  const index = countWhile(sorted, (item) => precedes(item, added));
  sorted.splice(index, 0, added);
}
