import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { career } from '@testing/career';
import { DAMAGES } from '@testing/damages';
import { disk, File } from '@testing/jest/fileSystem';
import {
  button,
  lastSharedText,
  launch,
  launchOn,
  openRow,
  putInPicker,
  relaunch,
  screen,
  settle,
  stored,
  tap,
  type,
} from '@testing/phone';
import { aGame, anExpense, aPayment, PRO, recordsWith } from '@testing/records';
import { format1Entries, storedEntries } from '@testing/storedFormat';
import { App } from '@/app/App';
import { backupText } from '@/domain/backup';
import { DAY_MS } from '@/domain/calendar';
import { keepSafetyCopy } from '@/state/persistence/storage';
import { useRecords } from '@/state/recordsStore';
import { rememberColumns, rememberedColumns } from '@/state/rememberedColumns';

const game = aGame();
const records = recordsWith({ games: [game], payments: [aPayment(game, 2500)], entitlement: PRO });
const safetyCopies = () => [...disk.keys()].filter((uri) => uri.startsWith('document/'));

async function payTheRest() {
  await openRow();
  await tap('Add payment', 'Save payment');
}

async function restoreFile(text) {
  putInPicker(text);
  await tap('Restore a backup', 'Restore');
}

async function eraseWith(label) {
  await tap(label);
  expect(button('Delete everything')).toBeDisabled();
  type('Type DELETE to confirm', 'DELETE');
  await tap('Delete everything');
}

test('a failed save keeps the change and shows a banner until the next change saves both', async () => {
  await launch(records);
  await openRow();
  const setItem = jest.spyOn(AsyncStorage, 'setItem').mockRejectedValue(new Error('Disk full'));
  await tap('Add payment', 'Save payment');
  expect(screen.getByText('Not saved')).toBeOnTheScreen();
  expect(screen.getByText(/Could not save/)).toBeOnTheScreen();
  expect(stored()).toEqual(records);
  setItem.mockRestore();
  await tap('Change status', /The fee is earned/);
  expect(screen.queryByText('Not saved')).toBeNull();
  expect(stored()).toMatchObject({
    games: [{ status: 'completed' }],
    payments: [{ amount: 2500 }, { amount: 3500 }],
  });
});

test('an unsaved change survives the app being mounted again in the same process', async () => {
  await launch(records);
  await openRow();
  const setItem = jest.spyOn(AsyncStorage, 'setItem').mockRejectedValue(new Error('Disk full'));
  await tap('Add payment', 'Save payment');
  screen.unmount();
  render(<App />);
  await settle();
  setItem.mockRestore();
  await tap('Retry');
  expect(stored().payments).toHaveLength(2);
});

test('going to the background saves at once', async () => {
  await launch(records);
  await openRow();
  await tap('Add payment');
  fireEvent.press(button('Save payment'));
  expect(stored().payments).toHaveLength(1);
  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background')),
  );
  expect(stored().payments).toHaveLength(2);
});

test('damaged storage is left alone until the user starts over, which keeps Pro', async () => {
  const damaged = DAMAGES['a wrong length'].apply(records);
  await launchOn(damaged);
  await tap('Try again', 'Save the raw data to a file');
  expect(JSON.parse(await lastSharedText())).toEqual(damaged);
  expect(AsyncStorage.entries).toEqual(damaged);
  expect(safetyCopies()).toEqual([]);
  await eraseWith('Start over');
  expect(button('Get started')).toBeOnTheScreen();
  expect(stored()).toEqual({ ...recordsWith({ entitlement: PRO }), settings: null });
});

test('when storage vanishes, the safety copy is offered and restores the records', async () => {
  await launch(records);
  AsyncStorage.entries = {};
  await relaunch();
  expect(screen.getByTestId('recovery')).toHaveTextContent(/were not found/);
  expect(AsyncStorage.entries).toEqual({});
  await tap(/Restore the safety copy of/, 'Restore');
  expect(screen.getByTestId('home-outstanding')).toHaveTextContent('$35.00');
  expect(stored()).toMatchObject({ games: records.games, payments: records.payments });
});

test('the safety copy is replaced once a day, and one that fails or reads back wrong leaves the old one', async () => {
  await launch(records);
  await payTheRest();
  const [first] = safetyCopies();
  const write = jest.spyOn(File.prototype, 'write');
  await keepSafetyCopy('daily');
  expect(write).not.toHaveBeenCalled();

  jest.setSystemTime(Date.now() + 2 * DAY_MS);
  write.mockImplementationOnce(() => {
    throw new Error('Disk full');
  });
  await keepSafetyCopy('daily');
  jest.spyOn(File.prototype, 'text').mockResolvedValueOnce('{"cut short');
  await keepSafetyCopy('daily');
  expect(safetyCopies()).toEqual([first]);
  await keepSafetyCopy('daily');
  expect(safetyCopies()).toHaveLength(1);
  expect(safetyCopies()).not.toContain(first);
});

test('backup, Delete all data and restore give equal records; a cut file changes nothing', async () => {
  await launch(records);
  await tap('Settings', 'Save a backup');
  const backup = await lastSharedText();
  new File('cache/http-cache/feed').write('BEGIN:VCALENDAR');
  await rememberColumns(['When', 'Who'], { date: 0 });
  await eraseWith('Delete all data');
  expect([[...disk.keys()], await rememberedColumns()]).toEqual([[], []]);
  await relaunch();

  putInPicker(backup.slice(0, 200));
  await tap('Restore a backup');
  expect(screen.getByText(/cut short/)).toBeOnTheScreen();
  putInPicker(backup);
  await tap('Restore a backup');
  expect(screen.getByText(/holds 1 game, 1 payment/)).toBeOnTheScreen();
  await tap('Restore');
  expect(stored()).toEqual(records);
});

test('a store and a safety copy from version 1.0.0 both open', async () => {
  const copy = backupText(records, new Date()).replace('"format":2', '"format":1');
  await launchOn(format1Entries(records));
  await payTheRest();
  expect(stored()).toMatchObject({ games: records.games, payments: [{ amount: 2500 }, { amount: 3500 }] });

  disk.clear();
  new File('document/safety-copy/2026-12-30.json').write(copy);
  AsyncStorage.entries = {};
  await relaunch();
  await tap('Restore the safety copy of Dec 30, 2026', 'Restore');
  expect(screen.getByTestId('home-outstanding')).toHaveTextContent('$35.00');
});

test('Open what can be read says what is kept and lost, and the raw data can still be saved and restored', async () => {
  const damaged = {
    ...storedEntries({ ...records, expenses: [anExpense()] }),
    'officiating:expenses:1': '#',
  };
  await launchOn(damaged);
  await tap('Open what can be read');
  expect(screen.getByText(/Kept: 1 game, 1 payment.\s+Lost: all expenses/)).toBeOnTheScreen();
  await tap('Open');
  await relaunch();
  expect(screen.getByTestId('home-outstanding')).toHaveTextContent('$35.00');

  await tap('Settings', /Save the raw data set aside/);
  const rawData = await lastSharedText();
  expect(JSON.parse(rawData)).toEqual(damaged);
  await eraseWith('Delete all data');
  putInPicker(rawData);
  await tap('Restore a backup', 'Open');
  expect(stored()).toMatchObject({ games: records.games, payments: records.payments });
});

test('a record that breaks a screen before the check finds it still ends in recovery', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await launch({ ...records, games: [game, aGame({ sport: 'unknown' })] });
  await tap('Open what can be read', 'Open');
  expect(stored().games).toEqual([game]);
});

test.each([
  ['Start over', () => eraseWith('Start over')],
  ['a restore', () => restoreFile(backupText(records, new Date()))],
])('with a damaged root, Pro survives %s', async (_way, leave) => {
  await launchOn(DAMAGES['a garbled root'].apply(records));
  await leave();
  expect(stored().entitlement).toEqual(PRO);
});

test('a wrong restore can be undone at once, or from Settings days later', async () => {
  const [mine, wrong] = [career(250), backupText(career(3), new Date())];
  await launch(mine);
  await tap('Settings');
  await restoreFile(wrong);
  expect(stored().games).toHaveLength(3);
  await tap('Undo');
  expect(stored().games).toEqual(mine.games);

  await tap('Settings');
  await restoreFile(wrong);
  jest.setSystemTime(Date.now() + 2 * DAY_MS);
  await relaunch();
  await tap('Settings', /Bring back the records from before the restore/, 'Restore');
  expect(stored().games).toEqual(mine.games);
});

test('the safety copy follows a restore at once', async () => {
  await launch(recordsWith());
  await tap('Settings');
  await restoreFile(backupText(career(250), new Date()));
  AsyncStorage.entries = {};
  await relaunch();
  await tap(/Restore the safety copy of/, 'Restore');
  expect(stored().games).toHaveLength(250);
});

test('when writes fail, Delete all data says that nothing was deleted', async () => {
  await launch(records);
  await tap('Settings');
  const setItem = jest.spyOn(AsyncStorage, 'setItem').mockRejectedValue(new Error('Disk full'));
  await eraseWith('Delete all data');
  expect(screen.getByText(/Nothing was deleted/)).toBeOnTheScreen();
  expect(safetyCopies()).toHaveLength(1);
  setItem.mockRestore();
  await relaunch();
  expect(stored()).toEqual(records);
});

test('a screen that throws offers a restart', async () => {
  await launch(records);
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  act(() => useRecords.setState({ games: [{ ...game, sport: 'unknown' }] }));
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  act(() => useRecords.setState(records));
  await settle();
  await tap('Restart');
  expect(screen.getByTestId('home-outstanding')).toHaveTextContent('$35.00');
});
