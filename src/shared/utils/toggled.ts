export const toggled = <Item>(items: readonly Item[], item: Item) =>
  items.includes(item) ? items.filter((kept) => kept !== item) : [...items, item];
