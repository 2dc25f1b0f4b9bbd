/** A loop, which on Hermes is faster than reduce. */
export function sumOf<Item>(items: readonly Item[], amountOf: (item: Item) => number): number {
  let sum = 0;
  for (const item of items) sum += amountOf(item);
  return sum;
}

const amountOf = ({ amount }: { amount: number }) => amount;

export const totalAmount = (items: readonly { amount: number }[]) => sumOf(items, amountOf);
