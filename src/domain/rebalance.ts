// Balances after a change, worked out again only for the games that it can have touched.
import { balancesOf, type GameBalance, type MoneyRecords } from './balances';
import { differingStretch } from './changes/lists';
import type { Game } from './records';

function differing<Item>(before: Item[], after: Item[]): Item[] {
  const stretch = differingStretch(before, after);
  return stretch.before.concat(stretch.after);
}

const touchedGameIds = (before: MoneyRecords, after: MoneyRecords) =>
  new Set([
    ...differing(before.games, after.games).map(({ id }) => id),
    ...differing(before.payments, after.payments).map(({ gameId }) => gameId),
    ...differing(before.adjustments, after.adjustments).map(({ gameId }) => gameId),
  ]);

const sameItems = (a: readonly unknown[], b: readonly unknown[]) =>
  a.length === b.length && a.every((item, index) => item === b[index]);

const sameRecords = (a: GameBalance, b: GameBalance) =>
  a.game === b.game && sameItems(a.payments, b.payments) && sameItems(a.adjustments, b.adjustments);

function insertInOrder(balances: GameBalance[], added: GameBalance, games: Game[]) {
  const precedes = ({ startMs, game }: GameBalance) =>
    (startMs - added.startMs || games.indexOf(game) - games.indexOf(added.game)) < 0;
  let [low, high] = [0, balances.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (precedes(balances[middle] as GameBalance)) low = middle + 1;
    else high = middle;
  }
  balances.splice(low, 0, added);
}

/** Equals `balancesOf(after)`. An unchanged game keeps its balance object, so its row does not render again. */
export function rebalanced(balances: GameBalance[], before: MoneyRecords, after: MoneyRecords) {
  const touched = touchedGameIds(before, after);
  const earlier = new Map<string, GameBalance>();
  const kept = balances.filter((balance) => {
    if (!touched.has(balance.game.id)) return true;
    earlier.set(balance.game.id, balance);
    return false;
  });
  const redone = balancesOf({
    games: after.games.filter(({ id }) => touched.has(id)),
    payments: after.payments.filter(({ gameId }) => touched.has(gameId)),
    adjustments: after.adjustments.filter(({ gameId }) => touched.has(gameId)),
  });
  for (const balance of redone) {
    const old = earlier.get(balance.game.id);
    insertInOrder(kept, old && sameRecords(old, balance) ? old : balance, after.games);
  }
  return kept;
}
