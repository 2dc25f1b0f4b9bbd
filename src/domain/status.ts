import { GAME_STATUSES, type Game, type GameStatus } from './records';

const NEXT_STATUSES: Record<GameStatus, GameStatus[]> = {
  scheduled: ['completed', 'postponed', 'suspended', 'canceled'],
  postponed: ['scheduled', 'canceled'],
  suspended: ['completed', 'scheduled'],
  completed: ['scheduled'],
  canceled: ['scheduled'],
};

export const wasPlayed = (status: GameStatus) => status === 'completed' || status === 'suspended';

export const isAhead = (status: GameStatus) => status === 'scheduled' || status === 'postponed';

export const hasStarted = ({ startAt }: Pick<Game, 'startAt'>, now: Date) =>
  Date.parse(startAt) <= now.getTime();

export const canBecome = (from: GameStatus, to: GameStatus) => NEXT_STATUSES[from].includes(to);

/** A completed game reopens only in the editor, where a stray tap cannot do it. */
export const sheetStatuses = (from: GameStatus) => (from === 'completed' ? [] : NEXT_STATUSES[from]);

export const editorStatuses = (saved: Game | undefined) =>
  GAME_STATUSES.filter((status) => !saved || status === saved.status || canBecome(saved.status, status));

export const NEW_DATE_NEEDED = 'A postponed game needs a new date.';

export const needsNewDate = (from: GameStatus, to: GameStatus) => from === 'postponed' && to === 'scheduled';

/** Clearing `postponedFrom` takes the postponement back, so the old start is accepted. */
export const lacksNewDate = (saved: Game, { status, startAt, postponedFrom }: Game) =>
  needsNewDate(saved.status, status) &&
  postponedFrom !== null &&
  Date.parse(startAt) === Date.parse(postponedFrom);

/** Postponed, and with no make-up date saved yet. */
export const awaitsNewDate = (game: Game) => lacksNewDate(game, { ...game, status: 'scheduled' });

export const NOT_POSTPONED = 'It was not postponed';

/** Takes back a slip onto Postponed. */
export const UNPOSTPONED = { status: 'scheduled', postponedFrom: null } as const;
