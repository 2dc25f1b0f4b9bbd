// What a row changes in the stored game that it matches.
import type { ImportedPayment } from '@/domain/changes/imports';
import type { Game, GameStatus } from '@/domain/records';
import { isAhead } from '@/domain/status';
import type { DatedRow } from '../types';
import { lastSighting, type Sighting } from './lastSeen';
import type { Match } from './matchGames';
import { dayOfMinute, knownName, minuteOf } from './traits';

export const TEXT_FIELDS = ['homeTeam', 'awayTeam', 'assignmentLevel', 'location'] as const;

/** A row with no time fits any time of its day. */
function startsAt(row: DatedRow, startAt: string) {
  const [own, other] = [minuteOf(row.startAt), minuteOf(startAt)];
  return own === other || (!row.timeGiven && dayOfMinute(own) === dayOfMinute(other));
}

/** What the row is compared with. Until a game has been seen once, its own values stand in. */
function baseline({ game, by }: Match, row: DatedRow, tracksGame: boolean): Sighting {
  const seen = tracksGame && lastSighting(game);
  if (seen) return seen;
  if (by !== 'uid') return { ...row, startAt: game.startAt, calledOff: undefined };
  const refined = knownName(game.location).includes(knownName(row.location));
  return {
    ...game,
    location: refined ? row.location : game.location,
    assignmentLevel: game.assignmentLevel && row.assignmentLevel,
  };
}

function statusAfter({ status }: Game, row: DatedRow, before: Sighting, moved: boolean): GameStatus {
  if (row.calledOff) return row.calledOff !== before.calledOff && isAhead(status) ? row.calledOff : status;
  const backOn = moved || before.calledOff !== undefined;
  return backOn && (status === 'postponed' || status === 'canceled') ? 'scheduled' : status;
}

/** Only what the assigner changed. What a row leaves open never undoes what the official filled in. */
export function assignersChanges(match: Match, row: DatedRow, tracksGame: boolean): Partial<Game> {
  const { game } = match;
  const before = baseline(match, row, tracksGame);
  const changes: Partial<Game> = {};
  for (const field of TEXT_FIELDS) {
    if (row[field] === before[field]) continue;
    const name = knownName(row[field]);
    if (name && name !== knownName(before[field]) && name !== knownName(game[field]))
      changes[field] = row[field];
  }
  const moved = !startsAt(row, before.startAt);
  if (moved && !startsAt(row, game.startAt)) changes.startAt = row.startAt;

  const status = statusAfter(game, row, before, moved);
  // The assigner may put a postponed game back at its old start.
  return status === game.status ? changes : { ...changes, status, postponedFrom: null };
}

/** A spreadsheet fills in a fee or a payment that the game lacks, and never replaces one. */
export function missingMoney(game: Game, { money }: DatedRow, hasPayments: boolean) {
  const fields: Partial<Game> = {};
  const payment: ImportedPayment | undefined = hasPayments ? undefined : money?.payment;
  const lacksFee = !!money?.fee && game.fee === 0 && !game.volunteer;
  if (!money || !(lacksFee || payment)) return { fields };
  if (lacksFee) fields.fee = money.fee;
  if (money.payer && !game.payer) fields.payer = money.payer;
  if (game.status === 'scheduled' && money.status !== 'scheduled') fields.status = money.status;
  return { fields, payment };
}
