import { fireEvent } from '@testing-library/react-native';
import { aFeed, calendarOf, FORTY_GAMES, gameEvent, longCalendar, THREE_GAMES } from '@testing/feedServer';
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
import { aGame, aPayment, PRO, recordsWith } from '@testing/records';
import axios from 'axios';

const FEED = aFeed();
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
  expect(screen.getByText('Add 2 · 1 duplicate')).toBeOnTheScreen();
  expect(tick('Jefferson vs Lincoln')).not.toBeChecked();
  await tap('Softball');
  const confirm = button('Add 2');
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
  await tap('Retry refresh', 'Add 2');
  expect(get).toHaveBeenLastCalledWith('https://league.example/secret.ics', expect.anything());
  expect(stored().games[2]).toMatchObject({ sport: 'lacrosse', source: 'feed' });
  expect(stored().feeds).toMatchObject([
    { lastError: null, importedUids: ['a', 'b', 'c'], lastFetchedAt: expect.any(String) },
  ]);
});

const answering = (text) => network().mockResolvedValue({ data: Buffer.from(text) });

test('a feed that is not added keeps its address in the field, and leaves no card', async () => {
  const get = network();
  await launch(recordsWith());
  await tap('Import');
  type('Feed URL', 'ftp://league.example');
  await tap('Add feed');
  expect(screen.getByText(/starts with https/)).toBeOnTheScreen();

  type('Feed URL', FEED.url);
  await tap('Add feed');
  expect(screen.getByText('Not added: Feed unreachable')).toBeOnTheScreen();
  get.mockReturnValue(new Promise(() => {}));
  await tap('Add feed', 'Stop');
  expect(screen.getByLabelText('Feed URL')).toHaveDisplayValue(FEED.url);
  expect(stored().feeds).toEqual([]);
});

test('a feed is saved once, keeps the sport chosen in its preview, and is removed', async () => {
  answering(THREE_GAMES);
  await launch(recordsWith());
  await tap('Import');
  for (const sport of ['Softball', 'Baseball']) {
    type('Feed URL', ` ${FEED.url} `);
    await tap('Add feed', sport, 'Not now');
  }
  expect(stored().feeds).toMatchObject([{ url: FEED.url, sport: 'baseball' }]);
  await tap('Wrestling', 'Refresh', 'Add 3');
  expect(stored().games[0].sport).toBe('baseball');
  await tap('Remove league.example');
  expect(stored().feeds).toEqual([]);
});

test('a refresh says what it will do, does it, and one Undo takes all of it back', async () => {
  const games = [
    knownGame({ externalUid: 'a' }),
    knownGame({ externalUid: 'b', homeTeam: 'Hawks', awayTeam: 'Owls' }),
  ];
  const records = recordsWith({ games, payments: [aPayment(games[0], 2500)], feeds: [FEED] });
  answering(
    calendarOf(
      gameEvent('a', '20270411T150000Z', 'Lincoln at Jefferson'),
      gameEvent('b', '20270410T140000Z', 'Hawks vs Owls', 'STATUS:CANCELLED'),
      gameEvent('c', '20270401T140000Z', 'Voles vs Wrens'),
    ),
  );
  await launch(records);
  await tap('Import', 'Refresh');
  expect(screen.getByText(/Apr 10, 2027.* → .*Apr 11, 2027/)).toBeOnTheScreen();
  await tap('Add 1, update 1, cancel 1');
  expect(stored()).toMatchObject({
    games: [{ startAt: '2027-04-11T15:00:00.000Z', fee: 6000 }, { status: 'canceled' }, { fee: 0 }],
    payments: [{ amount: 2500 }],
  });
  await tap('Undo');
  expect(stored()).toMatchObject({ games, feeds: [{ importedUids: [] }] });
  expect(screen.queryByText('Set fee and payer')).toBeNull();
});

test('a preview ends the last Undo, and its only Cancel button is the one that cancels a game', async () => {
  const fileWith = (...lines) => calendarOf(gameEvent('a', '20270410T140000Z', 'Hawks vs Owls', ...lines));
  await choose(fileWith());
  await tap('Add 1');
  putInPicker(fileWith('STATUS:CANCELLED'));
  await tap('Choose a file');
  expect(screen.queryByText('Undo')).toBeNull();
  expect(screen.getByRole('button', { name: /^Cancel/ })).toHaveTextContent('Cancel 1');
});

test('a typed game follows its feed even if nothing was imported', async () => {
  const get = answering(calendarOf(gameEvent('a', '20270410T140000Z', 'Lincoln at Jefferson')));
  await launch(recordsWith({ games: [knownGame()], feeds: [FEED] }));
  await tap('Import', 'Refresh');
  expect(button('Nothing to import')).toBeDisabled();
  get.mockResolvedValue({
    data: Buffer.from(calendarOf(gameEvent('a', '20270501T140000Z', 'Lincoln at Jefferson'))),
  });
  await tap('Back', 'Refresh', 'Update 1');
  expect(stored().games).toMatchObject([{ startAt: '2027-05-01T14:00:00.000Z', fee: 6000 }]);
});

test('a possible move can be taken, or added as another game', async () => {
  await choose(
    calendarOf(gameEvent('z', '20270410T160000Z', 'Lincoln at Jefferson')),
    recordsWith({ games: [knownGame()] }),
  );
  await press(tick('Jefferson vs Lincoln'));
  expect(button('Update 1')).toBeEnabled();
  await tap('Add as another game', 'Add 1');
  expect(stored().games).toHaveLength(2);
});

test("a CSV's columns and date order can be changed; ticks last, and the columns are remembered", async () => {
  const text = 'Date,Time,Us,Them\n3/4/2027,2 PM,Hawks,Owls\n3/5/2027,2 PM,Voles,Wrens';
  await choose(text);
  expect(screen.getByText(/^No column is chosen for the teams/)).toBeOnTheScreen();
  await press(screen.getAllByRole('checkbox')[1]);
  await tap('Day first', /Change columns/, 'Home team: None', /^Us/, 'Back', 'Add 1');
  expect(stored().games).toMatchObject([
    { homeTeam: 'Hawks', startAt: new Date(2027, 3, 3, 14).toISOString() },
  ]);

  await relaunch();
  putInPicker(`A title\n${text}`);
  await tap('Import', 'Choose a file');
  expect(tick('Voles')).toBeChecked();
});

test('fees and payments come in only when asked, and the preview totals them', async () => {
  await choose(FORTY_GAMES, recordsWith({ entitlement: PRO }));
  expect(screen.getByText('This file has Fee, Paid By, Paid')).toBeOnTheScreen();
  await press(tick('Bring in fees and payments'));
  for (const total of ['$2,000.00', '$900.00', '$1,100.00'])
    expect(screen.getByText(total)).toBeOnTheScreen();
  await tap('Add 40');
  expect(stored().payments).toHaveLength(18);
  expect(screen.queryByText('Set fee and payer')).toBeNull();
});

test('past the free limit the Paywall opens, and leaving it imports nothing', async () => {
  await choose(FORTY_GAMES);
  await press(tick('Bring in fees and payments'));
  await tap('Add 40');
  expect(screen.getByTestId('paywall')).toBeOnTheScreen();
  await tap('Back');
  expect(stored().games).toEqual([]);
  expect(button('Add 40')).toBeEnabled();
});

test('past the cap the preview says how many are left, and Back imports nothing', async () => {
  await choose(longCalendar(620));
  expect(screen.getByText(/reach the 120 left/)).toBeOnTheScreen();
  expect(button('Add 500')).toBeEnabled();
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
