// The shapes that assigners' exports take, each in a small file.
import { calendarOf, eventOf, gameEvent } from '@testing/feedServer';
import { previewOf, readingOf } from '@testing/importing';
import { recordsWith } from '@testing/records';
import { calendarDateOf, clockTimeOf, DAY_MS } from '@/domain/calendar';
import { readFile, readFileGradually, readTableRows, tableOf } from './readers';

const START = '20280506T150000Z';
const event = (title: string, ...lines: string[]) =>
  readingOf(calendarOf(gameEvent('a', START, title, ...lines))).rows[0];
const table = (...lines: string[]) => readingOf(lines.join('\n'));
const clocks = ({ rows }) =>
  rows.map(
    ({ startAt }) => startAt && `${calendarDateOf(new Date(startAt))} ${clockTimeOf(new Date(startAt))}`,
  );
const TEAMS = { homeTeam: 'Otters', awayTeam: 'Kestrels' };

test.each([
  'Plate: Otters vs Kestrels',
  'Game: Kestrels at Otters (4:15 PM)',
  '[Home] AR1: Otters v Kestrels [16:15]',
  'Referee - Otters vs Kestrels',
  'Assistant Referee 2 - Otters vs Kestrels',
  'Back Judge | Otters vs Kestrels',
])('labels and times are no part of the teams in %j', (title) =>
  expect(event(title)).toMatchObject({ ...TEAMS, assignmentLevel: '', objection: undefined }),
);

test('a label that is a level is kept, and brackets in a name stay', () => {
  expect(event('JV Girls: Otters vs Kestrels')).toMatchObject({ ...TEAMS, assignmentLevel: 'JV Girls' });
  expect(event('Otters (Red) vs Kestrels (U12)')).toMatchObject({
    homeTeam: 'Otters (Red)',
    awayTeam: 'Kestrels (U12)',
  });
});

test.each([
  ['(Cancelled) Otters vs Kestrels', '', 'Canceled'],
  ['CANCELED - Otters vs Kestrels', '', 'Canceled'],
  ['Postponed: Otters vs Kestrels', '', 'Postponed'],
  ['*RAINOUT* Otters vs Kestrels', '', 'Rained out'],
  ['Otters vs Kestrels (canceled)', '', 'Canceled'],
  ['Otters vs Kestrels', 'Game canceled by the league', 'Canceled'],
  ['Otters vs Kestrels', 'Declined', 'Declined'],
  ['Otters vs Kestrels', 'Postponed from April 2', undefined],
  ['Otters vs Kestrels', 'Canceled games pay half', undefined],
  ['Otters vs Kestrels', 'Call if it is canceled', undefined],
])('%j with the notes %j', (title, notes, objection) =>
  expect(event(title, `DESCRIPTION:${notes}`)).toMatchObject({ ...TEAMS, objection }),
);

test.each([
  ['Not available', 'An availability block'],
  ['Block - all day', 'An availability block'],
  ['Partial Day Block', 'An availability block'],
  ['Closed date', 'An availability block'],
  ['U12 practice at Mill Pond', 'A practice'],
  ['Otters vs BYE', 'A bye'],
  ['Block Island at Training Center East', undefined],
])('the event %j', (title, objection) => expect(event(title).objection).toBe(objection));

test('a description fills what the title and location do not name', () => {
  const notes = 'DESCRIPTION:Level: JV\\nTeam: Otters\\nSite: Mill Pond\\nSubsite: Rink B';
  expect(event('Girls Hockey', notes)).toMatchObject({ homeTeam: 'Otters', location: 'Mill Pond, Rink B' });
  expect(event('Girls Hockey', notes, 'LOCATION:4 Weir Road').location).toBe(
    'Mill Pond, Rink B, 4 Weir Road',
  );
  expect(event('Voles vs Wrens', notes, 'LOCATION:The Barn')).toMatchObject({
    homeTeam: 'Voles',
    location: 'The Barn',
  });
});

test('a game listed twice is ticked once, and a doubleheader twice', () => {
  const events = [START, START, '20280506T170000Z'].map((start, uid) =>
    gameEvent(`g${uid}`, start, 'Otters vs Kestrels'),
  );
  expect(previewOf(calendarOf(...events), recordsWith()).map(({ row }) => row.objection)).toEqual([
    undefined,
    'Repeats an earlier row',
    undefined,
  ]);
});

test('a league’s schedule in no order is listed by start, with only true repeats marked', () => {
  const lines = ['7,Voles', '6,Otters', '7,Wrens', '6,Voles', '7,Wrens', '7,Voles'].map((line) => {
    const [day, home] = line.split(',');
    return `2028-05-0${day},3:00 PM,${home},Kestrels`;
  });
  const preview = previewOf(['Date,Time,Home,Away', ...lines].join('\r\n'), recordsWith());
  expect(preview.map(({ row, standing }) => `${row.key} ${standing}`)).toEqual([
    '2 new',
    '4 new',
    '1 new',
    '3 new',
    '5 questioned',
    '6 questioned',
  ]);
});

test.each([' Mill Pond', 'Mill  Pond', 'Mill\u00a0Pond', 'Mill Pond ', '"Mill\nPond"'])(
  'the spacing of %j is evened',
  (home) => expect(table('Date,Home', `2028-05-06,${home}`).rows[0].homeTeam).toBe('Mill Pond'),
);

test.each([
  ['"(GMT-08:00) Pacific Time (US & Canada)"', '17'],
  ['Mountain Standard Time', '16'],
  ['US Mountain Standard Time', '17'],
  ['Central Europe Standard Time', '08'],
])("Outlook's zone %s needs no definition", (zone, hour) =>
  expect(readingOf(calendarOf(eventOf(`DTSTART;TZID=${zone}:20280701T100000`))).rows[0].startAt).toBe(
    `2028-07-01T${hour}:00:00.000Z`,
  ),
);

test.each([
  ['Home School,Home Team,Away School,Visiting Team', 'North,Otters,South,Kestrels', TEAMS],
  ['Team_A_ID,Team_A_Name,Team_B_ID,Team_B_Name', '7,Otters,9,Kestrels', TEAMS],
  ['Home,Visitor_1,Visitor_2', 'Otters,Kestrels,', TEAMS],
  ['Site,Subsite', 'Mill Pond,Rink B', { location: 'Mill Pond, Rink B' }],
  ['Court,Facility', '3,The Barn', { location: 'The Barn, Court 3' }],
  ['Match #,Home', '88,Otters', { externalUid: '#88' }],
  ['Sport,Home', 'Girls Field Hockey,Otters', { sport: 'field_hockey' }],
  ['Sport & Level,Home', 'JV Softball,Otters', { sport: 'softball', assignmentLevel: 'JV Softball' }],
  ['Sport,Home', 'Curling,Otters', { remarks: ['“Curling” is not one of the sports'] }],
  ['Status,Home', 'Turned back,Otters', { objection: 'Declined' }],
  ['Status,Home', 'Postponed (snow),Otters', { objection: 'Postponed' }],
  ['Event Type,Home', 'Practice,Otters', { objection: 'A practice' }],
  ['Home,Away,Byes', ',,Otters', { objection: 'A bye' }],
  ['All Day,Home', 'TRUE,Otters', { timeGiven: false }],
])('the columns %s with %s', (headers, cells, fields) =>
  expect(table(`Date,Time,${headers}`, `5/20/2028,4:00 PM,${cells}`).rows).toMatchObject([fields]),
);

test('a weekday may touch the time', () =>
  expect(clocks(table('When,Home', '5/20/2028 Saturday10:15 AM,Otters'))).toEqual(['2028-05-20 10:15']));

test('a game that holds words like a header is a game', () => {
  const games = [
    '5/20/2028,Otters,Friendly,Mill Pond',
    'TBD,Voles,Division,Court',
    '5/22/2028,Wrens,League,Rink',
  ];
  expect(table('Dia,Local,Tipo,Lugar', ...games).rows).toHaveLength(3);
  expect(table(...games).rows).toHaveLength(3);
});

test('titles and totals are named, and the header can be chosen by hand', () => {
  const text = 'Spring\nPrinted,3/1/2028\nDate,Home,Fee\n5/20/2028,Otters,40\n,Total,40';
  expect(readingOf(text)).toMatchObject({
    rows: [{ key: 3 }],
    skipped: ['“Spring”', '“Printed”', '“Total”'],
  });
  const headless = tableOf(readFile(Buffer.from(text)).table.lines, -1);
  expect(readTableRows(headless, { columns: { date: 1 }, dayFirst: false }).rows[0].key).toBe(1);
});

test('times with no AM or PM', () => {
  const text = [
    'Date,Time,Home',
    ...['1:00', '6:59', '7:00', '12:30'].map((time) => `5/20/2028,${time},Otters`),
  ].join('\n');
  const times = (reading) => clocks(reading).map((start) => start.slice(-5));
  expect(times(readingOf(text))).toEqual(['13:00', '18:59', '07:00', '12:30']);
  expect(readingOf(text)).toMatchObject({
    halfOfDayUnclear: true,
    warning: expect.stringMatching(/as morning/),
  });
  expect(times(readingOf(text, { evening: true }))).toEqual(['13:00', '18:59', '19:00', '12:30']);
  const twentyFour = table('Date,Time,Home', '5/20/2028,06:00,Otters', '5/20/2028,10:00,Voles');
  expect(times(twentyFour)).toEqual(['06:00', '10:00']);
  expect(twentyFour.warning).toBeUndefined();
});

const datesOf = (...dates: string[]) => table('Date,Home', ...dates.map((date) => `${date},Otters`));

test('one mistyped date does not turn the column', () => {
  const reading = datesOf('4/1/2028', '4/8/2028', '13/4/2028', '4/11/2028');
  expect(clocks(reading)).toEqual(['2028-04-01 12:00', '2028-04-08 12:00', null, '2028-04-11 12:00']);
  expect(reading.dateOrder.taken).toBe('monthFirst');
  expect(datesOf('1/4/2028', '8/4/2028', '15/4/2028').dateOrder.taken).toBe('dayFirst');
});

describe('in January 2028', () => {
  beforeEach(() => jest.useFakeTimers({ now: Date.UTC(2028, 0, 10) }));
  afterEach(() => jest.useRealTimers());

  test('a short year may come first', () => {
    expect(clocks(datesOf('2028-02-05', '28/03/14'))).toEqual(['2028-02-05 12:00', '2028-03-14 12:00']);
    expect(clocks(datesOf('14/03/28', '21/03/28'))).toEqual(['2028-03-14 12:00', '2028-03-21 12:00']);
  });

  test('a date with no year is the nearest, and says so', () => {
    const reading = datesOf('Dec 18', '2/29', 'Sat 20 May');
    expect(clocks(reading)).toEqual(['2027-12-18 12:00', '2028-02-29 12:00', '2028-05-20 12:00']);
    expect(reading.rows[0].remarks).toContain('Year not given, so the nearest is taken');
  });
});

describe('a long file', () => {
  const days = Array.from({ length: 9000 }, (_, day) => new Date(day * DAY_MS).toISOString().slice(0, 10));
  const long = `Date,Home,Away\n${days.map((day) => `${day},Otters of the Lower Weir,Kestrels\n`).join('')}2028-05-20,Peña,Voles`;

  test.each(['utf8', 'latin1'])('in %s is read right though its one accent comes last', (encoding) =>
    expect(readingOf(Buffer.from(long, encoding)).rows.at(-1).homeTeam).toBe('Peña'),
  );

  test('reports progress', async () => {
    const onProgress = jest.fn();
    const { table } = await readFileGradually(Buffer.from(long), onProgress);
    expect(table.lines).toHaveLength(9002);
    expect(onProgress.mock.calls[0][0]).toBeLessThan(1);
  });
});

test.each([
  ['1,1\n'.repeat(1_300_000), /limit of 50,000 rows/],
  ['x'.repeat(5_000_000), /Line 1 is longer than the limit of 20,000 characters/],
  [calendarOf('BEGIN:VEVENT\n'.repeat(50_002)), /limit of 50,000 rows/],
])('junk is refused by a stated limit (%#)', (junk, cause) => expect(() => readingOf(junk)).toThrow(cause));

test('a sheet of empty rows is not junk', () =>
  expect(table('Date,Home', '5/20/2028,Otters', ',\n'.repeat(65_000)).rows).toHaveLength(1));
