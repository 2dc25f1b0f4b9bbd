import { fireEvent } from '@testing-library/react-native';
import { calendarOf, gameEvent, longCalendar, THREE_GAMES } from '@testing/feedServer';
import {
  button,
  launch,
  press,
  putInPicker,
  relaunch,
  screen,
  settle,
  stored,
  tap,
  type,
} from '@testing/phone';
import { aGame, aPayment, recordsWith } from '@testing/records';
import axios from 'axios';

const FEED = {
  id: 'feed',
  url: 'webcal://league.example/secret.ics',
  sport: 'lacrosse',
  lastFetchedAt: null,
  lastError: null,
  importedUids: [],
};
const knownGame = (changes = {}) => aGame({ startAt: '2027-04-10T14:00:00.000Z', ...changes });
const tick = (name) => screen.getByRole('checkbox', { name });
const network = () => jest.spyOn(axios, 'get').mockRejectedValue(new Error('Network Error'));

async function choose(content, records = recordsWith()) {
  await launch(records);
  putInPicker(content);
  await tap('Import', 'Choose a file');
}

test('acceptance 9: of three events one is a duplicate, and two scheduled games are added', async () => {
  await choose(THREE_GAMES, recordsWith({ games: [knownGame()] }));
  expect(screen.getByText('2 new · 1 duplicate')).toBeOnTheScreen();
  expect(tick('Jefferson vs Lincoln')).not.toBeChecked();
  await tap('Softball');
  const confirm = button('Import 2 games');
  fireEvent.press(confirm);
  fireEvent.press(confirm);
  await settle();

  await relaunch();
  const arrived = { status: 'scheduled', fee: 0, sport: 'softball', source: 'file' };
  expect(stored().games).toMatchObject([{ source: 'manual' }, arrived, arrived]);
});

test('acceptance 10: a refresh offline says so, changes no games and can be retried', async () => {
  const get = network();
  const records = recordsWith({ games: [knownGame()], feeds: [FEED] });
  await launch(records);
  await tap('Import', 'Refresh');
  expect(screen.getByRole('alert', { name: 'Feed unreachable' })).toBeOnTheScreen();
  expect(stored()).toEqual({ ...records, feeds: [{ ...FEED, lastError: 'Feed unreachable' }] });
  expect(screen.queryByText(/secret/)).toBeNull();

  get.mockResolvedValue({ data: Buffer.from(THREE_GAMES) });
  await tap('Retry refresh', 'Import 2 games');
  expect(get).toHaveBeenLastCalledWith('https://league.example/secret.ics', expect.anything());
  expect(stored().games[2]).toMatchObject({ sport: 'lacrosse', source: 'feed' });
  expect(stored().feeds).toMatchObject([
    { lastError: null, importedUids: [], lastFetchedAt: expect.any(String) },
  ]);
});

test('a feed is checked, saved once, stopped and removed', async () => {
  network().mockReturnValue(new Promise(() => {}));
  await launch(recordsWith());
  await tap('Import');
  type('Feed URL', 'ftp://league.example');
  await tap('Add feed');
  expect(screen.getByText(/starts with https/)).toBeOnTheScreen();

  for (const sport of ['Soccer', 'Baseball']) {
    type('Feed URL', ` ${FEED.url} `);
    await tap(sport, 'Add feed');
    expect(screen.getByText(/Fetching the feed/)).toBeOnTheScreen();
    await tap('Stop');
  }
  expect(stored().feeds).toMatchObject([
    { url: FEED.url, sport: 'baseball', lastError: null, importedUids: [] },
  ]);
  await tap('Remove league.example');
  expect(stored().feeds).toEqual([]);
});

test('a moved game is updated by its tick, and Undo puts it back', async () => {
  const game = knownGame({ externalUid: 'a' });
  const moved = calendarOf(gameEvent('a', '20270411T150000Z', 'Lincoln at Jefferson'));
  await choose(moved, recordsWith({ games: [game], payments: [aPayment(game, 2500)] }));
  expect(screen.getByText(/^Changed from/)).toBeOnTheScreen();
  expect(button('Import 0 games')).toBeDisabled();
  await press(tick('Jefferson vs Lincoln'));
  await tap('Import 1 game');
  expect(stored()).toMatchObject({
    games: [{ startAt: '2027-04-11T15:00:00.000Z', fee: 6000 }],
    payments: [{ amount: 2500 }],
  });
  await tap('Undo');
  expect(stored().games).toEqual([game]);
});

test("a CSV's columns and date order can be changed, and Back goes one step", async () => {
  await choose('Date,Time,Us,Them\n3/4/2027,2 PM,Hawks,Owls');
  expect(screen.getByText('No column is chosen for the teams.')).toBeOnTheScreen();
  await tap('Day first', /Change columns/, 'Home team: None', /^Us/, 'Back', 'Import 1 game');
  expect(stored().games).toMatchObject([
    { homeTeam: 'Hawks', startAt: new Date(2027, 3, 3, 14).toISOString() },
  ]);
});

test('past the cap the preview says how many are left, and Back imports nothing', async () => {
  await choose(longCalendar(620));
  expect(screen.getByText(/reach the 120 left/)).toBeOnTheScreen();
  expect(button('Import 500 games')).toBeEnabled();
  await tap('Back');
  expect(button('Choose a file')).toBeOnTheScreen();
  expect(stored().games).toEqual([]);
});

test('a file that cannot be read names the cause', async () => {
  await choose('PK\x03\x04');
  expect(screen.getByText(/Save it as CSV first/)).toBeOnTheScreen();
  putInPicker('x'.repeat(5 * 1024 * 1024 + 1));
  await tap('Choose a file');
  expect(screen.getByText(/limit of 5 MB/)).toBeOnTheScreen();
});
