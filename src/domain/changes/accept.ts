// Every change passes through here, for one record or five hundred, in time linear in the records.
import { calendarDateOf, isInstant } from '../calendar';
import { checkEntry, checkLinks, isList } from '../checkRecords';
import { isFirstCompletion, withFreeGamesUsed } from '../freeLimit';
import { COLLECTION_NAMES, type Adjustment, type Game, type Records, type Trip } from '../records';
import { Refusal } from '../refusal';
import { canBecome, lacksNewDate, NEW_DATE_NEEDED } from '../status';
import { amend, differingStretch, without } from './lists';

function checkStatusChange(saved: Game, game: Game) {
  if (saved.status === game.status) return;
  if (!canBecome(saved.status, game.status))
    throw new Refusal(`A ${saved.status} game cannot be ${game.status}.`);
  if (lacksNewDate(saved, game)) throw new Refusal(NEW_DATE_NEEDED);
}

function calledOffStart(saved: Game | undefined, game: Game) {
  if (game.status !== 'postponed') return null;
  return saved?.postponedFrom ?? saved?.startAt ?? game.startAt;
}

type DayMoves = Map<string | null, { from: string; to: string }>;

const dayOf = ({ startAt }: Game) => calendarDateOf(Date.parse(startAt));

/** A trip on its game's day moves with the game; one on another day was dated on purpose. */
function tripsAfter(moves: DayMoves, trips: Trip[]): Trip[] {
  if (moves.size === 0) return trips;
  return amend(
    trips,
    ({ gameId, date }) => moves.get(gameId)?.from === date,
    (trip) => ({ ...trip, date: moves.get(trip.gameId)?.to ?? trip.date }),
  );
}

/** A write-off goes with the cancellation fee that it gave up, or it would come off the game's own fee. */
function withoutCancellationFees(gameIds: Set<string>, adjustments: Adjustment[]): Adjustment[] {
  if (gameIds.size === 0) return adjustments;
  const fees = adjustments.filter(({ kind, gameId }) => kind === 'cancellation_fee' && gameIds.has(gameId));
  const charged = new Set(fees.map(({ gameId }) => gameId));
  return without(
    adjustments,
    ({ kind, gameId }) => charged.has(gameId) && (kind === 'cancellation_fee' || kind === 'write_off'),
  );
}

/** Applies the status table and the free limit to the games that differ, and keeps what depends on them. */
export function withGameRules(before: Records, proposed: Records, now: Date): Records {
  if (proposed.games === before.games) return proposed;
  const stretch = differingStretch(before.games, proposed.games);
  const savedGames = new Map(stretch.before.map((game) => [game.id, game]));
  const games = proposed.games.slice();
  const updatedAt = now.toISOString();
  const reinstated = new Set<string>();
  const moves: DayMoves = new Map();
  let completions = 0;

  stretch.after.forEach((game, offset) => {
    const saved = savedGames.get(game.id);
    if (game === saved) return;
    if (saved) checkStatusChange(saved, game);
    if (saved?.status === 'canceled' && game.status !== 'canceled') reinstated.add(game.id);
    // The trip to a game that was begun, and is to be resumed, has been driven.
    const resumes = saved?.status === 'suspended' && game.status === 'scheduled';
    if (saved && !resumes && saved.startAt !== game.startAt && isInstant(game.startAt)) {
      const [from, to] = [dayOf(saved), dayOf(game)];
      if (from !== to) moves.set(game.id, { from, to });
    }
    const qualifies = isFirstCompletion(saved, game);
    if (qualifies) completions++;
    games[stretch.start + offset] = {
      ...game,
      postponedFrom: calledOffStart(saved, game),
      countsTowardFree: qualifies || (saved?.countsTowardFree ?? false),
      updatedAt,
    };
  });

  return {
    ...proposed,
    games,
    adjustments: withoutCancellationFees(reinstated, proposed.adjustments),
    mileage: tripsAfter(moves, proposed.mileage),
    entitlement: withFreeGamesUsed(proposed.entitlement, completions, now),
  };
}

/** Checks what differs from records that were already checked, so that what is saved always opens. */
export function checkChange(before: Records, after: Records): Records {
  for (const name of COLLECTION_NAMES) {
    if (after[name] === before[name]) continue;
    if (isList(name)) {
      const stretch = differingStretch<object>(before[name], after[name]);
      const checked = new Set(stretch.before);
      for (const entry of stretch.after) if (!checked.has(entry)) checkEntry(name, entry);
    } else checkEntry(name, after[name]);
  }
  checkLinks(after, before);
  return after;
}
