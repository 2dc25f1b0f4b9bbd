// Teams, level and place from the free text of a title or a description.
import { MAX_NOTES_LENGTH } from '@/domain/limits';
import type { GameTexts } from '../types';
import { CALLED_OFF_WORDS, calledOffInText, otherEventAsTeam, otherEventIn, type NotAGame } from './notAGame';

export interface Title extends GameTexts {
  notAGame?: NotAGame;
}

// Most text is one line already, which is four times quicker to tell than to bring about.
const EVENLY_SPACED = /^[^\s\0]*(?: [^\s\0]+){0,20}$/;
const UNEVEN_SPACE = /[\s\0]{2,}|[^\S ]|\0/g;
export const oneLine = (text: string) =>
  (EVENLY_SPACED.test(text) ? text : text.replace(UNEVEN_SPACE, ' ')).trim();

const AT = / at | @ ?/i;
const VERSUS = / (?:vs\.?|versus) /i;
// In a mixed-case title a capital V is Varsity.
const LONE_V = / v\.? /;
const LONE_CAPITAL_V = / V\.? /;

const OFFICIALS = 'referee|ref|umpire|official|judge|linesman';
const POSITIONS = `(?:game|match|center|centre|plate|bases?|ar|(?:\\w+ )?(?:${OFFICIALS}))(?: ?#?\\d+)?|u\\d`;
const LABEL = new RegExp(
  `^(?:\\[([^\\]]*)\\]|\\(([^)]*)\\)|\\*+([^*]+)\\*+|([^:]{1,60}):(?!\\d\\d)|(${POSITIONS}) [-–—|]|((?:game )?(?:${CALLED_OFF_WORDS}))\\b)[ :!–—-]*`,
  'i',
);
const TIME_AFTER = / ?[([][^()[\]]*\d(?::\d\d| ?[ap]\.?m\b)[^()[\]]*[)\]]$/i;
const CALLED_OFF_AFTER = new RegExp(` [-–—([*] ?\\*{0,2}(${CALLED_OFF_WORDS})[)\\]*]*$`, 'i');
const LEVEL = /\b(varsity|jv|freshm[ae]n|u-?\d\d|\d\d?u|boys|girls|(wo)?men|div(ision)?|grade|league)\b/i;

function splitAt(text: string, separator: RegExp): [string, string] | undefined {
  const found = separator.exec(text);
  return found ? [text.slice(0, found.index), text.slice(found.index + found[0].length)] : undefined;
}

/** Home, away and a place. */
function teamsIn(title: string): [string, string, string] | undefined {
  const opponents =
    splitAt(title, VERSUS) ?? splitAt(title, title === title.toUpperCase() ? LONE_CAPITAL_V : LONE_V);
  if (opponents) return [opponents[0], ...(splitAt(opponents[1], AT) ?? [opponents[1], ''])];
  const [away = '', home] = splitAt(title, AT) ?? [];
  return home ? [home, away, ''] : undefined;
}

/** Takes labels off the front for as long as the teams remain. */
function labelsAndRest(title: string): [string[], string] {
  const labels: string[] = [];
  let rest = title;
  for (let found; labels.length < 4 && (found = LABEL.exec(rest));) {
    const shorter = rest.slice(found[0].length);
    if (!teamsIn(shorter)) break;
    labels.push(found.slice(1).find(Boolean) ?? '');
    rest = shorter;
  }
  return [labels, rest];
}

export function readTitle(wholeLine: string): Title {
  const line = wholeLine.slice(0, MAX_NOTES_LENGTH);
  const ending = CALLED_OFF_AFTER.exec(line);
  const title = line.slice(0, ending?.index);
  const [labels, rest] = labelsAndRest(title.replace(TIME_AFTER, ''));
  const calledOff = [line, ending?.[1] ?? '', ...labels].map(calledOffInText).find(Boolean);
  const teams = teamsIn(rest);
  if (!teams) {
    const notAGame = calledOff ?? otherEventIn(title);
    return { homeTeam: '', awayTeam: '', location: '', assignmentLevel: title, notAGame };
  }
  const [homeTeam, awayTeam, location] = teams;
  return {
    homeTeam,
    awayTeam,
    location,
    assignmentLevel: labels.find((label) => LEVEL.test(label)) ?? '',
    notAGame:
      calledOff ??
      labels.map(otherEventIn).find(Boolean) ??
      otherEventAsTeam(awayTeam) ??
      otherEventAsTeam(homeTeam),
  };
}

/** "Quill Park" and "Field 11" are one place. */
export function joinedPlace(whole: string, part: string): string {
  if (!whole || !part) return whole || part;
  if (part.toLowerCase().includes(whole.toLowerCase())) return part;
  return whole.toLowerCase().endsWith(part.toLowerCase()) ? whole : `${whole}, ${part}`;
}

const described = (names: string) => new RegExp(`^ *(?:${names}) *:(.*)`, 'im');
const HOME_LINE = described('home(?: team)?|team');
const AWAY_LINE = described('(?:away|visiting)(?: team)?|visitors?|opponent');
const SITE_LINE = described('site|venue');
const SUB_SITE_LINE = described('sub-?(?:site|venue)');
const STREET_ADDRESS = /^\d+ /;

/** Fills what the title and location do not name. A street address alone names no place. */
export function describedIn(notes: string, texts: GameTexts): GameTexts {
  const { homeTeam, awayTeam, location, assignmentLevel } = texts;
  const namesPlace = location !== '' && !STREET_ADDRESS.test(location);
  if ((homeTeam && namesPlace) || !notes.includes(':')) return texts;

  const valueOf = (line: RegExp) => oneLine(line.exec(notes)?.[1] ?? '');
  const site = namesPlace ? '' : joinedPlace(valueOf(SITE_LINE), valueOf(SUB_SITE_LINE));
  return {
    homeTeam: homeTeam || valueOf(HOME_LINE),
    awayTeam: awayTeam || valueOf(AWAY_LINE),
    location: joinedPlace(site, location),
    assignmentLevel,
  };
}
