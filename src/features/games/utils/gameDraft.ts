import maxBy from 'lodash/maxBy';
import * as v from 'valibot';
import { calendarDateOf, clockTimeOf, HOUR_MS, localMoment } from '@/domain/calendar';
import { blankGame } from '@/domain/changes/games';
import { dateInput, lineInput, notesInput, optionalAmountInput, timeInput } from '@/domain/inputs';
import { amountDraft } from '@/domain/numberText';
import { GAME_STATUSES, SPORT_CODES, type Game, type GameStatus, type Records } from '@/domain/records';
import { hasStarted, lacksNewDate, NEW_DATE_NEEDED } from '@/domain/status';
import { device } from '@/shared/config/device';
import { newId } from '@/shared/services/ids';

const BETWEEN_GAMES_MS = 2 * HOUR_MS;

export function firstDraftGame({ games, settings }: Records, now: Date): Game {
  const sport = maxBy(games, 'createdAt')?.sport ?? settings?.defaultSports[0] ?? SPORT_CODES[0];
  const thisHour = localMoment(calendarDateOf(now), `${clockTimeOf(now).slice(0, 2)}:00`);
  return blankGame(newId(), sport, thisHour.toISOString(), now);
}

/** Whoever enters a day's games after working them wants each completed, but not one that is still ahead. */
export const statusFollowing = (earlier: Game, startAt: string, now: Date): GameStatus =>
  earlier.status === 'completed' && hasStarted({ startAt }, now) ? 'completed' : 'scheduled';

/** The next game of the day: same place, terms and crew, with teams still to fill in. */
export function gameFollowing(earlier: Game, now: Date): Game {
  const { sport, location, assignmentLevel, positionId, crewIds, payer, fee, volunteer } = earlier;
  const startAt = new Date(Date.parse(earlier.startAt) + BETWEEN_GAMES_MS).toISOString();
  return {
    ...blankGame(newId(), sport, startAt, now),
    status: statusFollowing(earlier, startAt, now),
    location,
    assignmentLevel,
    positionId,
    crewIds,
    payer,
    fee,
    volunteer,
  };
}

export function startDraft({ startAt }: Game) {
  const start = new Date(startAt);
  return { date: calendarDateOf(start), time: clockTimeOf(start) };
}

/** An untouched start stays as stored, even inside the hour that daylight saving repeats. */
export function startFrom(game: Game, date: string, time: string): string {
  const before = startDraft(game);
  return date === before.date && time === before.time ? game.startAt : localMoment(date, time).toISOString();
}

/** Undefined while the date or the time is half typed. */
export const typedStart = ({ date, time }: { date: string; time: string }) =>
  v.is(dateInput, date) && v.is(timeInput, time) ? localMoment(date, time).toISOString() : undefined;

type Standing = Pick<Game, 'status' | 'postponedFrom'>;

const keepsCalledOffStart = (saved: Game | undefined, standing: Standing, date: string, time: string) =>
  saved !== undefined &&
  lacksNewDate(saved, { ...saved, ...standing, startAt: startFrom(saved, date, time) });

const startSchema = (saved: Game | undefined, standing: Standing, time: string) =>
  v.object({
    date: v.config(
      v.pipe(
        dateInput,
        v.check(
          (date) => !v.is(timeInput, time) || !keepsCalledOffStart(saved, standing, date, time),
          NEW_DATE_NEEDED,
        ),
      ),
      { abortPipeEarly: true },
    ),
    time: timeInput,
  });

export const draftOf = (game: Game) => ({
  sport: game.sport,
  ...startDraft(game),
  homeTeam: game.homeTeam,
  awayTeam: game.awayTeam,
  payer: game.payer,
  assignmentLevel: game.assignmentLevel,
  fee: amountDraft(game.fee),
  volunteer: game.volunteer,
  location: game.location,
  positionId: game.positionId,
  status: game.status,
  postponedFrom: game.postponedFrom,
  crewIds: game.crewIds,
  notes: game.notes,
});

export type GameDraft = ReturnType<typeof draftOf>;

export const feeSchema = optionalAmountInput(device.groupingMark);

const schemaAt = (game: Game, saved: Game | undefined, { status, postponedFrom, time }: GameDraft) =>
  v.pipe(
    v.object({
      sport: v.picklist(SPORT_CODES),
      ...startSchema(saved, { status, postponedFrom }, time).entries,
      homeTeam: lineInput,
      awayTeam: lineInput,
      fee: feeSchema,
      volunteer: v.boolean(),
      payer: lineInput,
      location: lineInput,
      assignmentLevel: lineInput,
      positionId: v.string(),
      status: v.picklist(GAME_STATUSES),
      postponedFrom: v.nullable(v.string()),
      crewIds: v.array(v.string()),
      notes: notesInput,
    }),
    v.transform(({ date, time, ...entered }): Game => ({
      ...game,
      ...entered,
      startAt: startFrom(game, date, time),
      volunteer: entered.volunteer && entered.fee === 0,
    })),
  );

// Lazy, because the rule for the date depends on the chosen status and time.
export const gameSchema = (game: Game, saved: Game | undefined) =>
  v.lazy((draft) => schemaAt(game, saved, draft as GameDraft));

export const newStartSchema = (game: Game) =>
  v.lazy((draft) =>
    startSchema(game, { status: 'scheduled', postponedFrom: game.postponedFrom }, (draft as GameDraft).time),
  );
