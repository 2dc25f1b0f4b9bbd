// Balances after a change, worked out again only for the games that it can have touched.
import { balancesOf, type GameBalance, type MoneyRecords } from './balances';
import { differingStretch, insertInOrder } from './changes/lists';

function differing<Item>(before: Item[], after: Item[]): Item[] {
  const stretch = differingStretch(before, after);
  return stretch.before.concat(stretch.after);
}

const sameItems = (a: readonly unknown[], b: readonly unknown[]) =>
  a.length === b.length && a.every((item, index) => item === b[index]);

const sameRecords = (a: GameBalance, b: GameBalance) =>
  a.game === b.game && sameItems(a.payments, b.payments) && sameItems(a.adjustments, b.adjustments);

/** Equals `balancesOf(after)`. An unchanged game keeps its balance object, so its row does not render again. */
export function rebalanced(balances: GameBalance[], before: MoneyRecords, after: MoneyRecords) {
  const changed = differingStretch(before.games, after.games);
  const touched = new Set([
    ...changed.before.concat(changed.after).map(({ id }) => id),
    ...differing(before.payments, after.payments).map(({ gameId }) => gameId),
    ...differing(before.adjustments, after.adjustments).map(({ gameId }) => gameId),
  ]);
  const earlier = new Map<string, GameBalance>();
  const kept = balances.filter((balance) => {
    if (!touched.has(balance.game.id)) return true;
    earlier.set(balance.game.id, balance);
    return false;
  });
  const held = [...earlier.values()];
  const replaced = new Set(changed.before);
  const redone = balancesOf({
    games: held.flatMap(({ game }) => (replaced.has(game) ? [] : game)).concat(changed.after),
    payments:
      after.payments === before.payments
        ? held.flatMap(({ payments }) => payments)
        : after.payments.filter(({ gameId }) => touched.has(gameId)),
    adjustments: after.adjustments.filter(({ gameId }) => touched.has(gameId)),
  });
  const precedes = (a: GameBalance, b: GameBalance) =>
    (a.startMs - b.startMs || after.games.lastIndexOf(a.game) - after.games.lastIndexOf(b.game)) < 0;
  for (const balance of redone) {
    const old = earlier.get(balance.game.id);
    insertInOrder(kept, old && sameRecords(old, balance) ? old : balance, precedes);
  }
  return kept;
}
