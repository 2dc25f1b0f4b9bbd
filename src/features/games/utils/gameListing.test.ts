import { aGame, recordsWith } from '@testing/records';
import { balancesOf } from '@/domain/balances';
import { filterGames, isHeading, listingFrom, listingOf, NO_FILTER, openingIndex } from './gameListing';

const on = (month, day, changes) =>
  aGame({ id: `${month}/${day}`, startAt: new Date(2027, month - 1, day, 18).toISOString(), ...changes });
const balances = (games) => balancesOf(recordsWith({ games }));
const nameOf = (entry) => (isHeading(entry) ? `month ${(entry.month % 12) + 1}` : entry.game.id);

test.each([
  ['Lincoln vs Jefferson', ['matchup']],
  ['jefferson vs. lincoln', ['matchup']],
  ['Lincoln @ Jefferson', ['matchup']],
  ['Lincoln at Jefferson, varsity', ['matchup']],
  ['St Marys', ['saints']],
  ["st. mary's", ['saints']],
  ['soccer game', ['no teams']],
  ['v', ['matchup']],
  ['Lincoln vs Central', []],
])('searching %s finds %j', (search, ids) => {
  const games = [
    aGame({ id: 'matchup', assignmentLevel: 'Varsity' }),
    aGame({ id: 'saints', homeTeam: 'St. Mary’s', awayTeam: 'Central' }),
    aGame({ id: 'no teams', homeTeam: '', awayTeam: '' }),
  ];
  expect(filterGames(balances(games), { ...NO_FILTER, search }).map(nameOf)).toEqual(ids);
});

const SPRING = [on(5, 2), on(3, 9, { status: 'completed' }), on(3, 20, { status: 'completed' }), on(5, 30)];

test('games run earliest first, under headings that sum what is outstanding', () => {
  const { entries, headingIndices } = listingOf(balances(SPRING));
  expect(entries.map(nameOf)).toEqual(['month 3', '3/9', '3/20', 'month 5', '5/2', '5/30']);
  expect(headingIndices.map((index) => entries[index].monthOutstanding)).toEqual([12_000, 0]);
});

test('a new month’s heading comes at midnight on the device’s clock', () => {
  const at = (id, ...clock) => aGame({ id, startAt: new Date(2027, ...clock).toISOString() });
  const games = [on(3, 9), at('late', 2, 31, 23, 59), at('early', 3, 1, 0, 0), on(4, 2)];
  const { entries } = listingOf(balances(games));
  expect(entries.map(nameOf)).toEqual(['month 3', '3/9', 'late', 'month 4', 'early', '4/2']);
});

test('a listing that is cut within a month still starts with its heading', () => {
  const listing = listingOf(balances(SPRING));
  expect(listingFrom(listing, -5)).toEqual({ ...listing, omitted: 0 });
  const { omitted, entries, headingIndices } = listingFrom(listing, 1);
  expect(entries.map(nameOf)).toEqual(['month 3', '3/20', 'month 5', '5/2', '5/30']);
  expect([omitted, headingIndices]).toEqual([1, [0, 2]]);
});

test.each([
  ['2027-01-01', '3/9'],
  ['2027-03-20', '3/20'],
  ['2027-03-21', '5/2'],
  ['2027-12-01', '5/30'],
])('on %s the list opens just above the game of %s', (today, id) => {
  const { entries } = listingOf(balances(SPRING));
  expect(nameOf(entries[openingIndex(entries, today) + 1])).toBe(id);
});
