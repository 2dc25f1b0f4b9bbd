// The words by which a row says that it is not a game to work.
import type { CalledOff } from '../types';

export interface NotAGame {
  reason: string;
  /** What becomes of a stored game with such a row. */
  calledOff?: CalledOff;
  /** It was the official's game, so it belongs in a record of the season. */
  wasAssigned?: boolean;
}

const CALLED_OFF: [words: string, NotAGame][] = [
  ['cancell?ed|called off|cxl', { reason: 'Canceled', calledOff: 'canceled', wasAssigned: true }],
  ['postponed(?! from)|ppd', { reason: 'Postponed', calledOff: 'postponed', wasAssigned: true }],
  ['(?:rain|snow|wash)(?:ed)?[ -]?out', { reason: 'Rained out', calledOff: 'canceled', wasAssigned: true }],
  ['declined|rejected|turned back|turn-?back', { reason: 'Declined', calledOff: 'canceled' }],
];

export const CALLED_OFF_WORDS = CALLED_OFF.map(([words]) => words).join('|');

const GROUPS = CALLED_OFF.map(([words]) => `(${words})`).join('|');
const ANYWHERE = new RegExp(`\\b(?:${GROUPS})\\b`, 'i');
// "Canceled games are paid half" is a policy, not news.
const AT_THE_START = new RegExp(
  `^\\W{0,8}(?:(?:this )?(?:game|match|event|status)(?: is| was| has been)?\\W{1,3})?(?:${GROUPS})\\b(?! games\\b)`,
  'i',
);

const namedBy = (found: RegExpExecArray | null) =>
  found ? CALLED_OFF.find((_, index) => found[index + 1])?.[1] : undefined;

export const calledOffByStatus = (status: string) =>
  namedBy(ANYWHERE.exec(status.replace(/\bcancel\w*/i, 'canceled')));

export const calledOffInText = (text: string) => namedBy(AT_THE_START.exec(text.slice(0, 60)));

export const BYE: NotAGame = { reason: 'A bye' };

const OTHER_EVENTS: [RegExp, NotAGame][] = [
  [/^\W*bye\b|\bbye( week)?\W*$/i, BYE],
  [/\b(practice|training)\b(?! (game|match))/i, { reason: 'A practice' }],
  [
    /\b(availability|unavailable|not available|blocked|blackout|day block|closed dates?|out of office)\b|^\W*(block|busy|available|vacation|day off)\b/i,
    { reason: 'An availability block' },
  ],
];

/** For text that names no teams. */
export const otherEventIn = (text: string) => OTHER_EVENTS.find(([words]) => words.test(text))?.[1];

/** A team may be called Training Center or Block Island, so the telling word must come last. */
export const otherEventAsTeam = (name: string) =>
  otherEventIn(name.slice(name.lastIndexOf(' ') + 1)) ?? (/^bye week$/i.test(name) ? BYE : undefined);
