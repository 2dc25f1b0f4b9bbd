import { remembered } from '@/domain/remembered';
import type { Reading } from '../types';
import { calendarParts, readStamp, unescaped, type CalendarParts, type Properties } from './calendarSyntax';
import { definedZone } from './definedZone';
import { describedIn, oneLine, readTitle } from './gameText';
import { importRow } from './importRow';
import { calledOffByStatus, calledOffInText } from './notAGame';
import { quoted, startAtNoon, startIn, startOnDevice, unreadable, type Start } from './start';
import { utcZone, zoneNamed, type Zone } from './zones';

export const NOT_A_CALENDAR = 'Not a calendar file';
const CUT_SHORT = 'This calendar is cut short or damaged, so games may be missing. Download it again.';

export const isCalendar = (text: string) => /^\s*BEGIN:VCALENDAR/i.test(text);

type ZoneFinder = (name: string) => Zone | undefined;

function zoneFinder(zones: CalendarParts['zones']): ZoneFinder {
  const definitions = new Map(zones.map((zone) => [unescaped(zone.properties.TZID), zone.observances]));
  return remembered((name: string) => {
    const defined = () => definedZone(definitions.get(name) ?? []);
    // A file that defines a short name such as "GMT" or "EST" often means it with summer time.
    return name.includes('/') ? (zoneNamed(name) ?? defined()) : (defined() ?? zoneNamed(name));
  });
}

function startOf({ DTSTART, TZID }: Properties, zoneOf: ZoneFinder): Start {
  const stamp = readStamp(DTSTART);
  if (!stamp) return unreadable(DTSTART ? `the start is ${quoted(DTSTART)}` : 'no start is given');
  if (!stamp.hasTime) return startAtNoon(stamp.wall);
  if (stamp.utc) return startIn(utcZone, 'UTC', stamp.wall);
  const name = unescaped(TZID).trim();
  return name ? startIn(zoneOf(name), name, stamp.wall) : startOnDevice(stamp.wall);
}

const identity = (uid: string | undefined, occurrence: string | undefined) =>
  uid && occurrence ? `${uid}#${occurrence}` : uid;
const identityOf = (event: Properties) => identity(event.UID, event['RECURRENCE-ID']);
const sequenceOf = ({ SEQUENCE }: Properties) => Number(SEQUENCE) || 0;

/** Some feeds give different games one UID, so at equal SEQUENCE only a true repeat is dropped. */
function latestVersions(events: Properties[]): Map<string | Properties, Properties[]> {
  const versions = new Map<string | Properties, Properties[]>();
  for (const event of events) {
    const key = identityOf(event) || event;
    const rivals = versions.get(key);
    const lead = rivals?.[0] ? sequenceOf(event) - sequenceOf(rivals[0]) : 1;
    if (lead > 0) versions.set(key, [event]);
    else if (lead === 0) rivals?.push(event);
  }
  return versions;
}

function withoutRepeats(rivals: Properties[]): Properties[] {
  if (rivals.length === 1) return rivals;
  const gameOf = ({ DTSTART, TZID, SUMMARY }: Properties) => [DTSTART, TZID, SUMMARY].join('\n');
  return [...new Map(rivals.map((event) => [gameOf(event), event])).values()];
}

/** What cannot be read comes back as a row that says why. Only too many events are refused. */
export function readCalendar(text: string): Reading {
  const { events, zones, unfinished, ended } = calendarParts(text);
  const zoneOf = zoneFinder(zones);
  const versions = latestVersions(events);

  const titleOf = remembered((text: string) => readTitle(oneLine(unescaped(text))));
  const placeOf = remembered((text: string) => oneLine(unescaped(text)));
  const statusOf = remembered(calledOffByStatus);

  const rows = [...versions.values()].flatMap(withoutRepeats).map((event, key) => {
    const start = event === unfinished ? unreadable('the file stops here') : startOf(event, zoneOf);
    const title = titleOf(event.SUMMARY ?? '');
    const notes = unescaped(event.DESCRIPTION).trim();
    const texts = describedIn(notes, { ...title, location: placeOf(event.LOCATION ?? '') || title.location });
    const notAGame = statusOf(event.STATUS ?? '') ?? title.notAGame ?? calledOffInText(notes);
    const row = importRow(key, start, texts, notes, identityOf(event), notAGame);
    if (event.RRULE && !event['RECURRENCE-ID']) {
      row.remarks.push('Repeats; only the first date is imported');
      if (versions.has(identity(event.UID, event.DTSTART) ?? ''))
        row.objection ??= 'Replaced by another event in this calendar';
    }
    return row;
  });
  return { rows, warning: ended ? undefined : CUT_SHORT };
}
