import groupBy from 'lodash/groupBy';
import type { GameBalance } from './balances';
import { monthNumberOf } from './calendar';
import { SPORT_CODES, type Answer, type Game, type Review, type ReviewScope } from './records';
import { sportOf } from './sports';
import { wasPlayed } from './status';

const MOST_POINTS = 24;
const SHORTER_PERIODS = [
  { per: 'month', length: 1 },
  { per: 'quarter', length: 3 },
];
const YEAR = { per: 'year', length: 12 };

export interface ReviewedGame {
  gameBalance: GameBalance;
  review: Review;
}

export const reviewOf = (reviews: Review[], gameId: string) =>
  reviews.find((review) => review.gameId === gameId);

/** A rating of 0 stands for not rated yet. */
export const unratedAnswers = ({ sport }: Game): Answer[] =>
  sportOf(sport).questions.map(({ id, scope, text }) => ({
    questionId: id,
    scope,
    text,
    rating: 0,
    comment: '',
  }));

export function averageRating(reviews: Review[], scope?: ReviewScope): number {
  let total = 0;
  let count = 0;
  for (const { answers } of reviews) {
    for (const answer of answers) {
      if (scope && answer.scope !== scope) continue;
      total += answer.rating;
      count++;
    }
  }
  return total / count;
}

/** Halves round up, which toFixed alone does not do: 4.35 is held as 4.3499… */
export const ratingText = (average: number) => `${(Math.round(average * 10) / 10).toFixed(1)} of 5`;

/** Oldest first. A review waits out of sight while its game is back on the schedule. */
export function reviewedGames(balances: GameBalance[], reviews: Review[]): ReviewedGame[] {
  const byGame = new Map(reviews.map((review) => [review.gameId, review]));
  const reviewed: ReviewedGame[] = [];
  for (const gameBalance of balances) {
    const review = byGame.get(gameBalance.game.id);
    if (review && wasPlayed(gameBalance.game.status)) reviewed.push({ gameBalance, review });
  }
  return reviewed;
}

export function averagesBySport(reviews: Review[]) {
  const bySport = groupBy(reviews, 'sport');
  return SPORT_CODES.flatMap((sport) => {
    const ofSport = bySport[sport];
    return ofSport
      ? {
          sport,
          count: ofSport.length,
          position: averageRating(ofSport, 'position'),
          crew: averageRating(ofSport, 'crew'),
        }
      : [];
  });
}

function groupsOverTime(reviewed: ReviewedGame[]) {
  if (reviewed.length <= MOST_POINTS) return { per: 'game', groups: reviewed.map((one) => [one]) };
  const byMonth = groupBy(reviewed, ({ gameBalance }) => monthNumberOf(new Date(gameBalance.startMs)));
  const months = Object.keys(byMonth).map(Number);
  const fits = ({ length }: typeof YEAR) =>
    new Set(months.map((month) => Math.floor(month / length))).size <= MOST_POINTS;
  const { per, length } = SHORTER_PERIODS.find(fits) ?? YEAR;
  const periods = Object.values(groupBy(months, (month) => Math.floor(month / length)));
  return { per, groups: periods.map((period) => period.flatMap((month) => byMonth[month] ?? [])) };
}

/** By game, month, quarter or year: the finest that keeps the chart readable. */
export function ratingTrend(reviewed: ReviewedGame[]) {
  const { per, groups } = groupsOverTime(reviewed);
  const points = groups.map((group) => ({
    startMs: group[0]?.gameBalance.startMs ?? 0,
    average: averageRating(group.map(({ review }) => review)),
  }));
  return { per, points };
}
