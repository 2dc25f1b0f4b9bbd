import { MAX_LINE_LENGTH, MAX_NOTES_LENGTH } from '@/domain/limits';
import type { ImportRow } from '../types';
import type { Start } from './start';

interface Texts {
  title: string;
  home?: string;
  away?: string;
  level?: string;
  location: string;
  notes: string;
  status: string;
  uid?: string;
}

const UNEVEN_SPACE = /[\s\0]{2,}|[^\S ]|\0/g;
const oneLine = (text = '') => text.replace(UNEVEN_SPACE, ' ').trim();

const AT = / at | @ ?/i;
const VERSUS = / (?:vs\.?|versus) /i;
// In a mixed-case title a capital V is Varsity.
const LONE_V = / v\.? /;
const LONE_CAPITAL_V = / V\.? /;

function splitAt(text: string, separator: RegExp): [string, string] | undefined {
  const found = separator.exec(text);
  return found ? [text.slice(0, found.index), text.slice(found.index + found[0].length)] : undefined;
}

function readTitle(title: string): Partial<Record<'home' | 'away' | 'level' | 'location', string>> {
  const opponents =
    splitAt(title, VERSUS) ?? splitAt(title, title === title.toUpperCase() ? LONE_CAPITAL_V : LONE_V);
  if (opponents) {
    const [home, rest] = opponents;
    const [away, location] = splitAt(rest, AT) ?? [rest];
    return { home, away, location };
  }
  const [away, home] = splitAt(title, AT) ?? [];
  return home ? { home, away } : { level: title };
}

/** The fields of a game, each within its limit, from the texts of an event or a line. */
export function importRow(start: Start, texts: Texts): ImportRow {
  const remarks = start.startAt && !start.timeGiven ? ['Time not given'] : [];
  function within(limit: number, name: string, text = '') {
    if (text.length <= limit) return text;
    remarks.push(`${name} cut to ${limit} characters`);
    // Half an emoji is not text.
    return text.slice(0, limit).replace(/[\uD800-\uDBFF]$/, '');
  }

  const titled = readTitle(oneLine(texts.title));
  const { home, away } = texts.home || texts.away ? texts : titled;
  return {
    startAt: start.startAt,
    timeGiven: start.timeGiven,
    homeTeam: within(MAX_LINE_LENGTH, 'Home team', oneLine(home)),
    awayTeam: within(MAX_LINE_LENGTH, 'Away team', oneLine(away)),
    assignmentLevel: within(MAX_LINE_LENGTH, 'Level', oneLine(texts.level) || titled.level),
    location: within(MAX_LINE_LENGTH, 'Location', oneLine(texts.location) || titled.location),
    notes: within(MAX_NOTES_LENGTH, 'Notes', texts.notes.trim()),
    externalUid: texts.uid?.slice(0, MAX_NOTES_LENGTH) || null,
    objection: start.objection ?? (/\bcancel/i.test(texts.status) ? 'Canceled' : undefined),
    remarks,
  };
}
