import chunk from 'lodash/chunk';
import { career } from '@testing/career';
import { aGame, aReview, recordsWith } from '@testing/records';
import { balancesOf } from './balances';
import { averageRating, averagesBySport, ratingText, ratingTrend, reviewedGames } from './reviews';

test('position and crew are averaged apart, by the sport of the review', () => {
  const reviews = [
    aReview(aGame(), [5, 5, 5, 1, 2, 3]),
    aReview(aGame(), [3, 3, 3, 4, 4, 4]),
    aReview(aGame({ sport: 'baseball' })),
  ];
  expect(averagesBySport(reviews)).toEqual([
    { sport: 'baseball', count: 1, position: 4, crew: 3 },
    { sport: 'soccer', count: 2, position: 4, crew: 3 },
  ]);
});

test('every average that ends on a half rounds up', () => {
  // Ten reviews hold 60 ratings, so a total of 261 averages 4.35.
  for (let total = 63; total < 300; total += 6) {
    const ratings = Array.from({ length: 60 }, (_, index) => Math.floor((total + index) / 60));
    const reviews = chunk(ratings, 6).map((six) => aReview(aGame(), six));
    const tenths = (total + 3) / 6;
    expect(ratingText(averageRating(reviews))).toBe(`${Math.floor(tenths / 10)}.${tenths % 10} of 5`);
  }
});

test('the review of a game back on the schedule is left out', () => {
  const games = [aGame(), aGame({ status: 'suspended' })];
  expect(
    reviewedGames(
      balancesOf(recordsWith({ games })),
      games.map((game) => aReview(game)),
    ).map(({ gameBalance }) => gameBalance.game),
  ).toEqual([games[1]]);
});

test.each([
  [50, 'game'],
  [250, 'month'],
  [1000, 'quarter'],
  [2500, 'year'],
])('the trend of %i games has one point per %s, oldest first', (count, per) => {
  const { games, reviews } = career(count);
  const trend = ratingTrend(reviewedGames(balancesOf(recordsWith({ games })), reviews));
  const starts = trend.points.map(({ startMs }) => startMs);
  expect(trend.per).toBe(per);
  expect(starts.length).toBeLessThanOrEqual(24);
  expect(starts).toEqual([...starts].sort((a, b) => a - b));
});
