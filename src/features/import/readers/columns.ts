// Every column that a table can have: its label, the headers that name it, and how a cell is read.
import {
  isNothing,
  isYes,
  readAmountCell,
  readDateCell,
  readPaidCell,
  readSportCell,
  readStatusCell,
  readTimeCell,
  type CellContext,
} from './cellText';
import { readTitle } from './gameText';
import { BYE, calledOffInText, otherEventAsTeam, otherEventIn } from './notAGame';

export interface Column<Value = unknown> {
  label: string;
  /** Tried on a header's letters and digits, the likeliest first. */
  headers: string[];
  read: (text: string, context: CellContext) => Value;
  /** Read only when fees and payments are brought in. */
  money?: boolean;
  keepsLineBreaks?: boolean;
  /** Leaves its header for a later column too. */
  shares?: boolean;
}

const asText = (text: string) => text;
const readTeam = (name: string) => ({ name, notAGame: otherEventAsTeam(name) });

const teamHeaders = (side: string, numbered: string) => [
  `(${side})team(name)?`,
  `(${side})(side|name)?`,
  `(${numbered})(name)?`,
  `(${side})(school|club|org)(name)?`,
];

const PLAYING_AREA = '(field|court|gym|rink|pitch|diamond|sheet|surface)(name|#|no|number)?';

/** An earlier column has first pick of the headers. */
export const COLUMNS = {
  date: {
    label: 'Date',
    headers: ['(game|match|event|start)?date((and)?time)?', 'start(s|at|sat)?|when|datum|fecha|(game)?day'],
    read: readDateCell,
  },
  time: {
    label: 'Time',
    headers: ['(game|match|event|start|kickoff)?time', 'starts?|begins?|kickoff|ko|tipoff|firstpitch|hora'],
    read: readTimeCell,
  },
  home: {
    label: 'Home team',
    headers: [...teamHeaders('home|host(ing)?', 'team[1a]'), '(team|school)(name)?'],
    read: readTeam,
  },
  away: {
    label: 'Away team',
    headers: [
      ...teamHeaders('away|visit(ors?|ing)|guests?|road|travell?ing', 'team[2b]'),
      'opponents?(name)?|opposition|vs',
    ],
    read: readTeam,
  },
  title: {
    label: 'Title with both teams',
    headers: ['title|subject|summary|matchup|teams|fixture|event(name|title)?', '(game|match)(name|title)?'],
    read: readTitle,
  },
  location: {
    label: 'Location',
    headers: [
      '(game)?(location|venue|site|facility)(name)?',
      '(place|where|playedat|complex|stadium|arena|park|ground)(name)?',
      PLAYING_AREA,
      'address',
    ],
    read: asText,
  },
  subVenue: {
    label: 'Field or court',
    headers: ['sub(venue|site|location|facility)(name)?', PLAYING_AREA],
    // A bare 3 under "Court" is Court 3.
    read: (text, { header }) =>
      /^(\d{1,3}|[A-Z])$/.test(text) && /^(?!sub)[a-z]/i.test(header)
        ? `${header.split(/[^a-z]/i)[0]} ${text}`
        : text,
  },
  sport: { label: 'Sport', headers: ['sport(name)?', 'sport(and)?level'], read: readSportCell, shares: true },
  level: {
    label: 'Level',
    headers: ['(game|assignment|sport(and)?)?level', 'age(group)?|division|grade|assignment', 'league'],
    read: asText,
  },
  status: { label: 'Status', headers: ['(game|match|event|assignment)?status'], read: readStatusCell },
  notes: {
    label: 'Notes',
    headers: ['(game)?(notes?|comments?|description|remarks|details)'],
    read: (text) => ({ text, notAGame: calledOffInText(text) }),
    keepsLineBreaks: true,
  },
  number: {
    label: 'Game number',
    headers: ['(game|match|event|fixture)(id|#|no|num|nbr|number|code)', 'game|match', 'u?id'],
    read: (text) => (/^\S*\d\S*$/.test(text) ? `#${text.replace(/^#/, '')}` : undefined),
  },
  fee: {
    label: 'Fee',
    headers: [
      'actual(game)?(fees?|pay|rate|amount)|(game)?(fee|pay)actual',
      '(game|match|my|ref(eree)?|officials?|umpire)?(fees?|pay)(amount|due)?',
      '(game|pay)?rate|(amount|amt)(due|owed|earned|billed)?|earned|earnings',
      'total(fees?|pay|due)?',
    ],
    read: readAmountCell,
    money: true,
  },
  usualFee: {
    label: 'Default fee',
    headers: ['(default|standard|base|expected)(game)?(fees?|pay|rate)|(game)?(fee|pay)default'],
    read: readAmountCell,
    money: true,
  },
  payer: {
    label: 'Paid by',
    headers: ['(pay[eo]r|paidby|bill(ed)?to)(name)?', 'client|whopays'],
    read: asText,
    money: true,
  },
  paid: {
    label: 'Paid',
    headers: [
      '(amount|amt|total)(paid|received)|(paid|payment|received)(amount|amt)',
      '(fees?|is|game|got)?(paid|pd)(yn)?|(payment)?(received|recd|rcvd)',
      '(payment|pay|paid)status',
      'payments?',
    ],
    read: readPaidCell,
    money: true,
  },
  paidOn: {
    label: 'Date paid',
    headers: [
      'date(paid|received|ofpayment)|(paid|pay|payment|received|check)date|(paid|received)on|whenpaid',
    ],
    read: readDateCell,
    money: true,
  },
  method: {
    label: 'Method',
    headers: ['(pay|paid|payment)?method|(pay|payment)type|methodofpayment|howpaid|paid(via|with|how)'],
    read: asText,
    money: true,
  },
  kind: { label: 'Kind of event', headers: ['(event|game|activity)?type'], read: otherEventIn },
  bye: { label: 'Bye', headers: ['byes?(team)?'], read: (text) => (isNothing(text) ? undefined : BYE) },
  allDay: { label: 'All day', headers: ['(is)?allday(event)?'], read: isYes },
  zone: { label: 'Time zone', headers: ['timezone|tz'], read: asText },
} satisfies Record<string, Column>;

export type ColumnRole = keyof typeof COLUMNS;

export const COLUMN_ROLES = Object.keys(COLUMNS) as ColumnRole[];

export const columnOf = (role: ColumnRole): Column => COLUMNS[role];
