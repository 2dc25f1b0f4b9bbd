import * as fc from 'fast-check';
import { aGame, aPayment, daysFromNow, recordsWith } from '@testing/records';
import { balancesOf } from './balances';
import { checkLinks } from './checkRecords';
import { rebalanced } from './rebalance';

// Few starts, so that many games tie.
const starts = [-2, -1, 0].map((days) => daysFromNow(days));
const games = Array.from({ length: 8 }, (_, index) => aGame({ startAt: starts[index % 3] }));
const edits = games.slice(0, 3).map((game) => ({ ...game, startAt: starts[1], fee: 100 }));
const payments = [...games, ...games.slice(0, 3)].map((game, index) => aPayment(game, 1000 + index));
const adjustments = payments.slice(0, 3).map(({ id, gameId }) => ({
  id: `for-${id}`,
  gameId,
  kind: 'travel',
  amount: 500,
  note: '',
  paymentId: id,
}));
const POOLS = { games: [...games, ...edits], payments, adjustments };
const FULL = recordsWith({ games, payments, adjustments });

/** Takes out, puts in or replaces an entry anywhere, with no regard for the rules. */
const anyChange = fc
  .tuple(fc.constantFrom(...Object.keys(POOLS)), fc.nat(11), fc.nat(1), fc.option(fc.nat(), { freq: 2 }))
  .map(([name, at, removed, added]) => (records) => ({
    ...records,
    [name]: records[name].toSpliced(
      at,
      removed,
      ...(added === null ? [] : [POOLS[name][added % POOLS[name].length]]),
    ),
  }));

function refusalOf(records, checked) {
  try {
    checkLinks(records, checked);
  } catch (error) {
    return error.message;
  }
}

test('checking and balancing only what changed gives what doing it all again gives', () => {
  const commits = fc.array(fc.array(anyChange, { minLength: 1, maxLength: 3 }), { minLength: 20 });
  const agrees = fc.property(commits, (all) => {
    let [records, balances] = [FULL, balancesOf(FULL)];
    for (const changes of all) {
      const changed = changes.reduce((soFar, change) => change(soFar), records);
      const refusal = refusalOf(changed, records);
      expect(refusal).toBe(refusalOf(JSON.parse(JSON.stringify(changed)), undefined));
      if (refusal) continue;
      [records, balances] = [changed, rebalanced(balances, records, changed)];
      expect(balances).toEqual(balancesOf(records));
    }
  });
  fc.assert(agrees, { seed: 14, numRuns: 60 });
});

test('a game between two changed ones keeps its balance object', () => {
  const balances = balancesOf(FULL);
  const after = { ...FULL, games: games.with(0, edits[0]).with(2, edits[2]) };
  const anew = rebalanced(balances, FULL, after).filter((balance) => !balances.includes(balance));
  expect(anew.map(({ game }) => game)).toEqual([edits[0], edits[2]]);
});
