interface Identified {
  id: string;
}

export const byId = <Item extends Identified>(items: Item[], id: string | null | undefined) =>
  items.find((item) => item.id === id);

/** Saving twice under one id, as a double tap does, leaves one record. */
export const upsert = <Item extends Identified>(items: Item[], item: Item) =>
  byId(items, item.id) ? items.map((kept) => (kept.id === item.id ? item : kept)) : [...items, item];

// Both return the same list when nothing matches, which spares it a save.

export const without = <Item>(items: Item[], matches: (item: Item) => boolean) =>
  items.some(matches) ? items.filter((item) => !matches(item)) : items;

export const amend = <Item>(items: Item[], matches: (item: Item) => boolean, change: (item: Item) => Item) =>
  items.some(matches) ? items.map((item) => (matches(item) ? change(item) : item)) : items;
