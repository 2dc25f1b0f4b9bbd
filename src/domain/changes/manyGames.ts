// One change to many games. Each says what it left out, so that no game is passed over unseen.
import { lacksFee } from '../agenda';
import type { GameBalance } from '../balances';
import type { Game, Records } from '../records';
import { canBecome, hasStarted } from '../status';
import { withGames } from './games';

export type SkipReason =
  | 'completed'
  | 'postponed'
  | 'canceled'
  | 'notStarted'
  | 'volunteer'
  | 'noHomeTeam'
  | 'noFee'
  | 'nothingOwed';

export interface Outcome {
  records: Records;
  changedCount: number;
  skipped: { game: Game; reason: SkipReason }[];
}

/** What is left out stays as it is. */
export interface Terms {
  fee?: number;
  payer?: { name: string } | 'homeTeam';
}

type Revise = (game: Game, skip: (reason: SkipReason) => void) => Game;

function reviseEach(records: Records, ids: readonly string[], revise: Revise): Outcome {
  const chosen = new Set(ids);
  const changed: Game[] = [];
  const skipped: Outcome['skipped'] = [];
  for (const game of records.games) {
    if (!chosen.has(game.id)) continue;
    const revised = revise(game, (reason) => skipped.push({ game, reason }));
    if (revised !== game) changed.push(revised);
  }
  return { records: withGames(records, changed), changedCount: changed.length, skipped };
}

/** Games still ahead are left out: Select all must not turn them into money earned. */
export const withGamesPlayed = (records: Records, ids: readonly string[], now: Date) =>
  reviseEach(records, ids, (game, skip) => {
    if (!canBecome(game.status, 'completed')) skip(game.status as SkipReason);
    else if (!hasStarted(game, now)) skip('notStarted');
    else return { ...game, status: 'completed' };
    return game;
  });

/** A game that cannot take one of the two still takes the other. */
export const withTerms = (records: Records, ids: readonly string[], terms: Terms) =>
  reviseEach(records, ids, (game, skip) => {
    let { fee, payer } = game;

    if (terms.fee && game.volunteer) skip('volunteer');
    else fee = terms.fee ?? fee;

    if (terms.payer !== 'homeTeam') payer = terms.payer?.name ?? payer;
    else if (game.homeTeam === '') skip('noHomeTeam');
    else payer = game.homeTeam;

    return fee === game.fee && payer === game.payer ? game : { ...game, fee, payer };
  });

/** Those of the chosen games that one payment can go to. */
export function payableAmong(chosen: GameBalance[]) {
  const ids: string[] = [];
  const skipped: Outcome['skipped'] = [];
  for (const { game, balance } of chosen) {
    if (balance > 0) ids.push(game.id);
    else skipped.push({ game, reason: lacksFee(game) ? 'noFee' : 'nothingOwed' });
  }
  return { ids, skipped };
}
