import { Refusal } from '@/domain/refusal';
import { seededRandom } from '@testing/career';
import { calendarOf, gameEvent, THREE_GAMES } from '@testing/feedServer';
import { prefersDayFirst, readFile, readTableRows } from './readers';

function read(content: string | Buffer, dayFirst = false) {
  const source = readFile(Buffer.from(content));
  if ('calendar' in source) return source.calendar;
  return readTableRows(source.table, { columns: source.table.guessedColumns, dayFirst });
}

const april = (day: number, hour: number, minute = 0) => new Date(2027, 3, day, hour, minute).toISOString();
const startsOf = (lines: string[], dayFirst = false) =>
  read(['Date;Time;Home', ...lines].join('\n'), dayFirst);
const utf16 = (text: string) => Buffer.from(`\uFEFF${text}`, 'utf16le');

const HEADER = 'Date,Time,Home Team,Away Team,Site';
const FIRST = '4/3/2027,2:00 PM,San José,Lincoln,Peña Park';
const SECOND = '4/17/2027,9:30 AM,Hawks,Owls,"Field 3"';
const CLEAN = [HEADER, FIRST, SECOND].join('\n');
const GAMES = [
  {
    startAt: april(3, 14),
    homeTeam: 'San José',
    awayTeam: 'Lincoln',
    location: 'Peña Park',
    objection: undefined,
  },
  {
    startAt: april(17, 9, 30),
    homeTeam: 'Hawks',
    awayTeam: 'Owls',
    location: 'Field 3',
    objection: undefined,
  },
];

test.each([
  ['nothing changed', CLEAN],
  ['a BOM', `\uFEFF${CLEAN}`],
  ['Windows-1252', Buffer.from(CLEAN, 'latin1')],
  ['UTF-16 and tabs', utf16(CLEAN.replaceAll(',', '\t'))],
  ['a sep= line', `sep=;\r\n${CLEAN.replaceAll(',', ';')}`],
  ['titles above semicolons', `My games\nSpring, 2027\nPrinted 3/1/2027\n\n${CLEAN.replaceAll(',', ';')}`],
  ['mixed line ends', `${HEADER}\r\n${FIRST}\r${SECOND}\n`],
  ['spaces after commas', CLEAN.replaceAll(',', ', ')],
  [
    'empty rows, a repeated header and a total',
    [HEADER, FIRST, ',,,,', HEADER.toUpperCase(), SECOND, 'Total,2'].join('\n'),
  ],
  ['a weekday and a game number', `Game,Day,${HEADER}\n10001,Sat,${FIRST}\n10002,Sat,${SECOND}`],
  [
    'one start and one title',
    'Start,Subject,Location\n4/3/27 Sat 2:00 PM,Lincoln at San José,Peña Park\n2027-04-17T09:30,Hawks vs Owls,Field 3',
  ],
])('a CSV with %s gives the same games', (_, content) => expect(read(content).rows).toMatchObject(GAMES));

test.each([
  ['a BOM and blank lines', `\uFEFF\r\n\r\n${THREE_GAMES}`],
  ['Windows-1252', Buffer.from(THREE_GAMES, 'latin1')],
  ['UTF-16', utf16(THREE_GAMES)],
  ['doubled carriage returns', THREE_GAMES.replaceAll('\r', '\r\r')],
  ['a fold inside a character', Buffer.from(THREE_GAMES.replace('ñ', '\xC3\r\n \xB1'), 'latin1')],
])('a calendar with %s gives the same games', (_, content) => {
  expect(read(content)).toEqual(read(THREE_GAMES));
  expect(read(content).rows[1].location).toBe('Peña Park');
});

test.each([
  '2027-04-17',
  '17.04.2027',
  '17/4/27',
  '17-Apr-27',
  'Saturday, April 17th, 2027',
  '20270417',
  '46494',
  '2027-04-17 00:00:00',
])('the date %s', (date) => expect(startsOf([`${date};14:00;Hawks`]).rows[0].startAt).toBe(april(17, 14)));

test.each([
  '14:30',
  '14:30:00',
  '2:30pm',
  '2:30 p.m.',
  '2:30p',
  '2:30\u202FPM',
  '14.30',
  '14h30',
  '1430',
  '0,604166667',
  '2:30 - 4:00 PM',
  '14:30-16:00',
  '1899-12-30 14:30',
])('the time %s', (time) =>
  expect(startsOf([`2027-04-17;${time};Hawks`]).rows[0].startAt).toBe(april(17, 14, 30)),
);

test.each([
  'Start,Home\n2027-04-17T18:00:00Z,Hawks',
  'Start,Home\n2027-04-17T13:00:00-05:00,Hawks',
  'Date,Time,Home\n4/17/2027,2 PM EDT,Hawks',
  'Date,Time (PT),Home\n4/17/2027,11:00 AM,Hawks',
  'Date,Time,Time Zone,Home\n4/17/2027,19:00,Europe/London,Hawks',
])('a zone is honoured in %j', (text) => expect(read(text).rows[0].startAt).toBe('2027-04-17T18:00:00.000Z'));

test('day and month order comes from the whole column, else from the device, with a warning', () => {
  const proven = startsOf(['3/4/2027;14:00;Hawks', '17/4/2027;14:00;Owls']);
  expect(proven).toMatchObject({
    dateOrder: { taken: 'dayFirst' },
    warning: expect.stringMatching(/day first/),
  });
  expect(startsOf(['4/3/2027;14:00;Hawks', '4/17/2027;14:00;Owls'])).toMatchObject({
    dateOrder: undefined,
    warning: undefined,
  });
  expect(proven.rows[0].startAt).toBe(april(3, 14));

  expect(startsOf(['4/3/2027;14:00;Hawks'])).toMatchObject({
    rows: [{ startAt: april(3, 14) }],
    dateOrder: { taken: 'monthFirst' },
    warning: expect.stringMatching(/read month first/),
  });
  expect(startsOf(['3/4/2027;14:00;Hawks'], true).rows[0].startAt).toBe(april(3, 14));
  expect(['en-US', 'en-GB', 'de-DE'].map(prefersDayFirst)).toEqual([false, true, true]);
});

test.each([
  ['4/17/2027;TBD;Hawks', { startAt: april(17, 12), objection: undefined, remarks: ['Time not given'] }],
  ['Apr 31, 2027;2 PM;Hawks', { startAt: null, objection: 'Unreadable: “Apr 31, 2027” is not a date' }],
  ['4/17/2027;25:00;Hawks', { startAt: null, objection: 'Unreadable: the time is “25:00”' }],
  [
    '4/17/2027;2:00;Hawks',
    { startAt: april(17, 14), objection: undefined, remarks: ['“2:00” is read as PM'] },
  ],
  ['4/17/2027;2 PM;"Hawks', { startAt: null, objection: expect.stringMatching(/quotation mark/) }],
  ['4/17/2027;2 PM;Hawks;Blue', { objection: expect.stringMatching(/More cells/) }],
])('the line %s says what is wrong, and the next is read', (line, row) => {
  const next = { startAt: april(18, 15), homeTeam: 'Owls', objection: undefined };
  expect(startsOf([line, '4/18/2027;3 PM;Owls']).rows).toMatchObject([row, next]);
});

test('a line with another delimiter is shown, not skipped as a title', () =>
  expect(startsOf(['4/17/2027,2 PM,Hawks', '4/18/2027;3 PM;Owls']).rows).toMatchObject([
    { startAt: null },
    { startAt: april(18, 15) },
  ]));

test('an end time is never taken for the start', () =>
  expect(read('Date,End Time,From,Home\n4/17/2027,4:00 PM,2:00 PM,Hawks').rows[0].startAt).toBe(
    april(17, 14),
  ));

test('a canceled line starts unticked', () =>
  expect(read('Date,Home,Status\n2027-04-17,Hawks,Cancelled').rows[0].objection).toBe('Canceled'));

test.each(['', 'Tag,Anstoß,Heim,Gast,Ort\n'])(
  'under the header %j the starts are found by content',
  (header) =>
    expect(read(`${header}${FIRST}\n${SECOND}`)).toMatchObject({
      rows: GAMES.map(({ startAt }) => ({ startAt })),
      warning: 'No column is chosen for the teams.',
    }),
);

test.each([
  [Buffer.from('PK\x03\x04xl/', 'latin1'), /Save it as CSV first/],
  [Buffer.from('\xD0\xCF\x11\xE0', 'latin1'), /Save it as CSV first/],
  ['%PDF-1.7', /This is a PDF/],
  ['<!doctype html><p>Sign in', /^Not a calendar file/],
  [`Forwarded message\n${calendarOf(gameEvent('a', '20270410', 'U13'))}`, /must begin with BEGIN:VCALENDAR/],
  ['Name,Phone\nPat,555', /no dates were found/],
  [' \n', /empty/],
])('an unusable file names the cause (%#)', (content, cause) => expect(() => read(content)).toThrow(cause));

test('random bytes are refused, though some look like a date', () => {
  for (let seed = 1; seed <= 40; seed++) {
    const { between } = seededRandom(seed);
    const junk = Buffer.from(Array.from({ length: 20_000 }, () => between(0, 127)));
    expect(() => read(junk)).toThrow(Refusal);
  }
});
