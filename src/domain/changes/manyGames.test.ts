import { aGame, daysFromNow, recordsWith } from '@testing/records';
import { withGamesPlayed, withTerms } from './manyGames';
import { describeOutcome } from './outcomeWording';

const idsOf = (games) => games.map(({ id }) => id);
const past = (changes) => aGame({ startAt: daysFromNow(-2), ...changes });

test('marking played follows the status table, leaves games ahead, and names what it skipped', () => {
  const chosen = [
    past(),
    past({ status: 'suspended' }),
    past({ status: 'completed', homeTeam: 'Owls' }),
    past({ status: 'postponed', homeTeam: 'Bears' }),
    past({ status: 'canceled', homeTeam: 'Foxes' }),
    ...['A', 'B', 'C', 'D'].map((homeTeam) => aGame({ homeTeam, awayTeam: '', startAt: daysFromNow(0.01) })),
  ];
  const before = recordsWith({ games: [...chosen, past()] });
  const outcome = withGamesPlayed(before, [...idsOf(chosen), 'deleted since'], new Date());

  expect(outcome.changedCount).toBe(2);
  expect(outcome.records.games.slice(0, 2)).toMatchObject([{ status: 'completed' }, { status: 'completed' }]);
  outcome.records.games.slice(2).forEach((game, index) => expect(game).toBe(before.games[index + 2]));
  expect(describeOutcome('Done', outcome)).toBe(
    'Done. Skipped 1 already completed: Owls vs Lincoln. Skipped 1 postponed: Bears vs Lincoln. ' +
      'Skipped 1 canceled: Foxes vs Lincoln. Skipped 4 not started yet: A, B and 2 more.',
  );
});

test.each([
  [{ fee: 7500 }, { fee: 7500, payer: 'Metro' }],
  [{ fee: 0 }, { fee: 0, payer: 'Metro' }],
  [{ payer: { name: 'County' } }, { fee: 6000, payer: 'County' }],
  [
    { fee: 4500, payer: 'homeTeam' },
    { fee: 4500, payer: 'Jefferson' },
  ],
])('terms %j leave the rest as it is', (terms, expected) => {
  const game = aGame({ payer: 'Metro' });
  const { records, skipped } = withTerms(recordsWith({ games: [game] }), [game.id], terms);
  expect(records.games).toEqual([{ ...game, ...expected }]);
  expect(skipped).toEqual([]);
});

test('a volunteer game keeps its fee of 0, and a game with no home team its payer', () => {
  const games = [aGame({ fee: 0, volunteer: true }), aGame({ homeTeam: '', payer: 'Metro' })];
  const outcome = withTerms(recordsWith({ games }), idsOf(games), { fee: 4500, payer: 'homeTeam' });
  expect(outcome.records.games).toMatchObject([
    { fee: 0, volunteer: true, payer: 'Jefferson' },
    { fee: 4500, payer: 'Metro' },
  ]);
  expect(describeOutcome('Done', outcome)).toBe(
    'Done. Skipped the fee of 1 marked volunteer: Jefferson vs Lincoln. Skipped the payer of 1 with no home team: Lincoln.',
  );
});

test('games that have the terms already are not changed', () => {
  const before = recordsWith({ games: [aGame()] });
  const outcome = withTerms(before, idsOf(before.games), { fee: 6000 });
  expect(outcome.changedCount).toBe(0);
  expect(outcome.records.games).toBe(before.games);
});
