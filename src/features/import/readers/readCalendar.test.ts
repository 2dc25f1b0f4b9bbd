import { calendarOf, easternZone, eventOf, gameEvent, longCalendar, THREE_GAMES } from '@testing/feedServer';
import * as fc from 'fast-check';
import { isInstant } from '@/domain/calendar';
import { readCalendar } from './readCalendar';

const rowsOf = (...parts: string[]) => readCalendar(calendarOf(...parts)).rows;
const startOf = (line: string, ...zones: string[]) => rowsOf(eventOf(line), ...zones)[0];
const titled = (title: string, ...lines: string[]) =>
  rowsOf(gameEvent('a', '20270410T140000Z', title, ...lines))[0];
const zoneOf = (name: string, ...observances: string[][]) =>
  [
    'BEGIN:VTIMEZONE',
    `TZID:${name}`,
    ...observances.flatMap((lines) => ['BEGIN:STANDARD', ...lines, 'END:STANDARD']),
    'END:VTIMEZONE',
  ].join('\r\n');

test.each([
  ['Lincoln at Jefferson', { homeTeam: 'Jefferson', awayTeam: 'Lincoln', assignmentLevel: '' }],
  ['Lincoln @ Jefferson', { homeTeam: 'Jefferson', awayTeam: 'Lincoln' }],
  ['Lincoln VS.  Jefferson', { homeTeam: 'Lincoln', awayTeam: 'Jefferson' }],
  ['Lincoln v Jefferson', { homeTeam: 'Lincoln', awayTeam: 'Jefferson' }],
  ['Hawks vs Owls at Field 3', { homeTeam: 'Hawks', awayTeam: 'Owls', location: 'Field 3' }],
  ['Boys V Soccer', { homeTeam: '', awayTeam: '', assignmentLevel: 'Boys V Soccer' }],
])('the title %s', (title, fields) => expect(titled(title)).toMatchObject(fields));

describe.each([
  ['an IANA name', 'America/New_York', []],
  ["Outlook's name", 'Eastern Standard Time', [easternZone('Eastern Standard Time')]],
  ['a quoted name with a colon', '"(UTC-05:00) Eastern, US"', [easternZone('(UTC-05:00) Eastern\\, US')]],
  ['a short name that the file defines', 'EST', [easternZone('EST')]],
])('daylight saving under %s', (_, name, zones) => {
  test.each([
    ['20270313T190000', '2027-03-14T00:00'],
    ['20270314T013000', '2027-03-14T06:30'],
    ['20270314T023000', '2027-03-14T07:30'],
    ['20270314T090000', '2027-03-14T13:00'],
    ['20271107T013000', '2027-11-07T05:30'],
    ['20271107T090000', '2027-11-07T14:00'],
  ])('%s', (stamp, utc) =>
    expect(startOf(`DTSTART;TZID=${name}:${stamp}`, ...zones).startAt).toBe(`${utc}:00.000Z`),
  );
});

test('a defined zone may have ended rules, listed dates and last Sundays', () => {
  const zone = zoneOf(
    'League',
    [
      'DTSTART:19961027T030000',
      'TZOFFSETFROM:+0200',
      'TZOFFSETTO:+0100',
      'RRULE:FREQ=YEARLY;BYMONTH=10;BYDAY=-1SU',
    ],
    [
      'DTSTART:19960331T020000',
      'TZOFFSETFROM:+0100',
      'TZOFFSETTO:+0200',
      'RRULE:FREQ=YEARLY;BYMONTH=3;BYDAY=SU;BYMONTHDAY=25,26,27,28,29,30,31;UNTIL=20260329T010000Z',
    ],
    [
      'DTSTART:20280402T020000',
      'TZOFFSETFROM:+0100',
      'TZOFFSETTO:+0200',
      'RDATE:20290401T020000',
      'RDATE:20300407T020000',
    ],
  );
  const days = ['20260328', '20260329', '20261024', '20261025', '20270701', '20290701'];
  const utcHours = days.map((day) =>
    new Date(startOf(`DTSTART;TZID=League:${day}T120000`, zone).startAt).getUTCHours(),
  );
  expect(utcHours).toEqual([11, 10, 10, 11, 11, 10]);
});

test("no zone means the device's, and a date alone is noon", () => {
  for (const month of [1, 7])
    expect(startOf(`DTSTART:20270${month}10T183000`).startAt).toBe(
      new Date(2027, month - 1, 10, 18, 30).toISOString(),
    );
  expect(startOf('DTSTART;VALUE=DATE:20270101')).toMatchObject({
    startAt: new Date(2027, 0, 1, 12).toISOString(),
    remarks: ['Time not given'],
  });
});

test.each([
  ['DTSTART:20270230T120000Z', 'the start is “20270230T120000Z”'],
  ['DTSTART:99991231T235900Z', 'the year is 9999'],
  ['DTSTART;TZID=League Time:20270410T120000', 'unknown time zone “League Time”'],
  ['DTSTART;TZID=BST:20270410T120000', 'unknown time zone “BST”'],
  ['DTSTART;TZID=Odd:20270410T120000', 'unknown time zone “Odd”'],
  ['DTSTART;TZID=EST:20270710T120000', '“EST” is not in force on that date'],
  ['SUMMARY:Hawks at Owls', 'no start is given'],
])('%s is never guessed, and the next event is read', (line, reason) => {
  const odd = zoneOf('Odd', ['DTSTART:20000101T000000', 'TZOFFSETTO:+0100', 'RRULE:FREQ=MONTHLY']);
  expect(rowsOf(odd, eventOf(line), eventOf('DTSTART:20270410T140000Z'))).toMatchObject([
    { startAt: null, objection: `Unreadable: ${reason}` },
    { startAt: '2027-04-10T14:00:00.000Z', objection: undefined },
  ]);
});

test('lines are unfolded and unescaped, and an alarm lends nothing', () => {
  const row = titled(
    'Lincoln at Jeff\n\terson',
    'BEGIN:VALARM\rSUMMARY:Alarm\rDESCRIPTION:Reminder\rEND:VALARM',
    'location;ALTREP="http://maps.example":Field 3\\, North',
    'DESCRIPTION:One\\nTwo\\; C:\\\\new',
  );
  expect(row).toMatchObject({
    homeTeam: 'Jefferson',
    location: 'Field 3, North',
    notes: 'One\nTwo; C:\\new',
  });
});

test('long text is cut between characters, and the row says so', () => {
  expect(titled(`${'a'.repeat(199)}🏐`, `DESCRIPTION:${'n'.repeat(5001)}`)).toMatchObject({
    assignmentLevel: 'a'.repeat(199),
    notes: 'n'.repeat(5000),
    remarks: ['Level cut to 200 characters', 'Notes cut to 5000 characters'],
  });
});

test('the higher SEQUENCE wins; at equal SEQUENCE different starts both stay', () => {
  const rows = rowsOf(
    gameEvent('a', '20270401T140000Z', 'new', 'SEQUENCE:10'),
    gameEvent('a', '20270402T140000Z', 'old', 'SEQUENCE:9'),
    gameEvent('b', '20270403T140000Z', 'first'),
    gameEvent('b', '20270403T140000Z', 'first'),
    gameEvent('b', '20270404T140000Z', 'second'),
  );
  expect(rows.map((row) => row.assignmentLevel)).toEqual(['new', 'first', 'second']);
});

test('canceled, repeating and replaced events say so', () => {
  expect(titled('U13', 'STATUS:CANCELLED').objection).toBe('Canceled');
  expect(titled('U13', 'RRULE:FREQ=WEEKLY')).toMatchObject({
    objection: undefined,
    remarks: [expect.stringMatching(/^Repeats/)],
  });
  expect(
    rowsOf(
      gameEvent('a', '20270410T140000Z', 'U13', 'RRULE:FREQ=WEEKLY'),
      gameEvent('a', '20270411T140000Z', 'U13', 'RECURRENCE-ID:20270410T140000Z'),
    ),
  ).toMatchObject([
    { externalUid: 'a', objection: expect.stringMatching(/^Replaced/) },
    { externalUid: 'a#20270410T140000Z', objection: undefined },
  ]);
});

test('a calendar that is cut short keeps its whole events and warns', () => {
  const { rows, warning } = readCalendar(THREE_GAMES.slice(0, THREE_GAMES.indexOf('Boys')));
  expect(rows.map(({ startAt }) => startAt !== null)).toEqual([true, true, false]);
  expect(warning).toMatch(/cut short/);
  expect(readCalendar(calendarOf())).toEqual({ rows: [], warning: undefined });
});

describe('any text gives rows that can be stored or that say why not', () => {
  function expectSound(text: string) {
    for (const row of readCalendar(text).rows) {
      expect(row.startAt === null ? row.objection?.startsWith('Unreadable') : isInstant(row.startAt)).toBe(
        true,
      );
      expect(Math.max(row.homeTeam.length, row.location.length)).toBeLessThanOrEqual(200);
    }
  }
  const RUN = { seed: 2027, numRuns: 400 };
  const whole = longCalendar(6);
  const noise = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 5 }),
    fc.stringMatching(/^[0-9:;="\\\r\n ,-]{0,6}$/),
  );

  test('mutated', () => {
    const edits = fc.array(fc.tuple(fc.nat(whole.length), fc.nat(8), noise), { maxLength: 30, size: 'max' });
    const mutated = edits.map((list) =>
      list.reduce((text, [at, cut, put]) => text.slice(0, at) + put + text.slice(at + cut), whole),
    );
    fc.assert(fc.property(mutated, expectSound), RUN);
  });

  test('random', () => {
    const lines = fc.array(fc.oneof(fc.constantFrom(...whole.split('\r\n')), noise), {
      maxLength: 150,
      size: 'max',
    });
    fc.assert(
      fc.property(
        lines.map((list) => list.join('\n')),
        expectSound,
      ),
      RUN,
    );
  });

  test.each(['\n', ' ', '"', '\\', ';', ' at', '\nBEGIN:VALARM'])('a megabyte of %j', (unit) => {
    const run = unit.repeat(1_000_000 / unit.length);
    const { rows } = readCalendar(
      calendarOf(eventOf('DTSTART:20270410T140000Z', `SUMMARY:a${run}b`, `LOCATION;${run}`)),
    );
    expect(rows[0].startAt).toBe('2027-04-10T14:00:00.000Z');
  });
});
