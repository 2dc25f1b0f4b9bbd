import { MAX_LINE_LENGTH, MAX_NOTES_LENGTH } from '@/domain/limits';
import type { GameTexts, ImportRow } from '../types';
import type { NotAGame } from './notAGame';
import type { Start } from './start';

export function cutTo(limit: number, text: string, name: string, remarks: string[]) {
  if (text.length <= limit) return text;
  remarks.push(`${name} cut to ${limit} characters`);
  // Half an emoji is not text.
  return text.slice(0, limit).replace(/[\uD800-\uDBFF]$/, '');
}

/** The fields of a game, each within its limit, from the texts of an event or a line. */
export function importRow(
  key: number,
  start: Start,
  texts: GameTexts,
  notes: string,
  uid: string | undefined,
  notAGame: NotAGame | undefined,
): ImportRow {
  const remarks = start.startAt && !start.timeGiven ? ['Time not given'] : [];
  return {
    key,
    startAt: start.startAt,
    timeGiven: start.timeGiven,
    homeTeam: cutTo(MAX_LINE_LENGTH, texts.homeTeam, 'Home team', remarks),
    awayTeam: cutTo(MAX_LINE_LENGTH, texts.awayTeam, 'Away team', remarks),
    assignmentLevel: cutTo(MAX_LINE_LENGTH, texts.assignmentLevel, 'Level', remarks),
    location: cutTo(MAX_LINE_LENGTH, texts.location, 'Location', remarks),
    notes: cutTo(MAX_NOTES_LENGTH, notes, 'Notes', remarks),
    externalUid: uid ? uid.slice(0, MAX_NOTES_LENGTH) : null,
    objection: start.objection ?? notAGame?.reason,
    calledOff: notAGame?.calledOff,
    remarks,
  };
}
