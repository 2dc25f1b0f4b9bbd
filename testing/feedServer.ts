// Files for tests and the benchmark, and a loopback server that behaves as feeds do.
import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { HOUR_MS } from '@/domain/calendar';
import { MAX_IMPORT_MB, MEGABYTE } from '@/domain/limits';
import type { Feed } from '@/domain/records';

export const calendarOf = (...parts: string[]) =>
  ['BEGIN:VCALENDAR', 'VERSION:2.0', ...parts, 'END:VCALENDAR', ''].join('\r\n');

export const eventOf = (...lines: string[]) => ['BEGIN:VEVENT', ...lines, 'END:VEVENT'].join('\r\n');

export const gameEvent = (uid: string, start: string, title: string, ...lines: string[]) =>
  eventOf(`UID:${uid}`, `DTSTART:${start}`, `SUMMARY:${title}`, ...lines);

export const THREE_GAMES = calendarOf(
  gameEvent('a', '20270410T140000Z', 'Lincoln at Jefferson', 'LOCATION:Field 3'),
  gameEvent('b', '20270417T160000Z', 'Hawks vs Owls', 'LOCATION:Peña Park'),
  gameEvent('c', '20270424T180000Z', 'U13 Boys', 'LOCATION:Riverside'),
);

/** New York's rules since 2007, as Outlook writes them. */
export const easternZone = (name: string) =>
  [
    'BEGIN:VTIMEZONE',
    `TZID:${name}`,
    'BEGIN:STANDARD',
    'DTSTART:16010101T020000',
    'TZOFFSETFROM:-0400',
    'TZOFFSETTO:-0500',
    'RRULE:FREQ=YEARLY;BYDAY=1SU;BYMONTH=11',
    'END:STANDARD',
    'BEGIN:DAYLIGHT',
    'DTSTART:16010101T020000',
    'TZOFFSETFROM:-0500',
    'TZOFFSETTO:-0400',
    'RRULE:FREQ=YEARLY;BYDAY=2SU;BYMONTH=3',
    'END:DAYLIGHT',
    'END:VTIMEZONE',
  ].join('\r\n');

/** One game a day from January 2027, in turn in UTC, in an IANA zone and in a zone that the file defines. */
export function longCalendar(count: number, uidPrefix = 'game'): string {
  const events = Array.from({ length: count }, (_, index) => {
    const moment = new Date(Date.UTC(2027, 0, 1 + index) + (10 + (index % 9)) * HOUR_MS);
    const stamp = moment.toISOString().replace(/[-:]|\..*/g, '');
    const starts = [`:${stamp}Z`, `;TZID=America/New_York:${stamp}`, `;TZID=Eastern Standard Time:${stamp}`];
    return eventOf(
      `UID:${uidPrefix}-${index}@league.example`,
      'DTSTAMP:20261201T120000Z',
      `DTSTART${starts[index % starts.length]}`,
      'DURATION:PT2H',
      `SUMMARY:Visitors ${index % 17} at Hosts ${index % 13}`,
      `LOCATION:Riverside Park\\, Field ${index % 5}`,
      'DESCRIPTION:Level: Varsity\\nPosition: Referee\\nArrive thirty minutes befo\r\n re the start.',
      'STATUS:CONFIRMED',
    );
  });
  return calendarOf(easternZone('America/New_York'), easternZone('Eastern Standard Time'), ...events);
}

/** Forty played games at $50, of which the first eighteen are paid. */
export const FORTY_GAMES = [
  'Date,Time,Home,Away,Paid By,Fee,Paid',
  ...Array.from({ length: 40 }, (_, index) => {
    const date = new Date(Date.UTC(2025, 8, 1 + index)).toISOString().slice(0, 10);
    return `${date},4:00 PM,Hosts ${index},Visitors ${index},Valley League,$50.00,${index < 18 ? 'Yes' : 'No'}`;
  }),
].join('\n');

export const aFeed = (changes: Partial<Feed> = {}): Feed => ({
  id: 'feed',
  url: 'webcal://league.example/secret.ics',
  sport: 'lacrosse',
  lastFetchedAt: null,
  lastError: null,
  importedUids: [],
  ...changes,
});

let timesAsked = 0;

const ANSWERS: Record<string, (response: ServerResponse) => void> = {
  '/good': (response) => response.end(`\uFEFF${THREE_GAMES}`),
  // With only an old Last-Modified, a cache may answer for months. The field's number counts the requests.
  '/unchanging': (response) =>
    response
      .setHeader('Last-Modified', 'Mon, 01 Jan 2018 00:00:00 GMT')
      .end(calendarOf(gameEvent('a', '20270410T140000Z', 'Hawks vs Owls', `LOCATION:Field ${++timesAsked}`))),
  // A character split by a fold, then a byte that is no UTF-8 at all.
  '/damaged': (response) =>
    response.end(
      Buffer.from(
        longCalendar(100).replace('Hosts 5', 'Pe\xC3\r\n \xB1a').replace('Varsity', 'Vars\xFFty'),
        'latin1',
      ),
    ),
  // Never ends, and is never idle for long.
  '/slow': (response) => {
    response.write('BEGIN:VCALENDAR\r\n');
    const drip = setInterval(() => response.write('X-WAIT:1\r\n'), 200);
    response.on('close', () => clearInterval(drip));
  },
  '/html': (response) => response.setHeader('Content-Type', 'text/html').end('<!doctype html><p>Sign in</p>'),
  // Never ends either, so only a client that stops at the limit can answer before its deadline.
  '/oversized': (response) => response.write(calendarOf('X'.repeat((MAX_IMPORT_MB + 1) * MEGABYTE))),
};

/** Any other path is a 404. */
export async function serveFeeds() {
  const server = createServer((request, response) => {
    response.setHeader('Access-Control-Allow-Origin', '*');
    response.setHeader('Content-Type', 'text/calendar; charset=utf-8');
    const answer = ANSWERS[request.url?.split('?')[0] ?? ''];
    if (answer) answer(response);
    else response.writeHead(404).end();
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop() {
      server.closeAllConnections();
      server.close();
    },
  };
}
