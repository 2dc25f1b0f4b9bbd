export const sumOf = <Item>(items: readonly Item[], amountOf: (item: Item) => number) =>
  items.reduce((sum, item) => sum + amountOf(item), 0);

export const totalAmount = (items: readonly { amount: number }[]) => sumOf(items, ({ amount }) => amount);
