// Drives the whole app under Jest's iOS and Android presets, as a user would.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { getNetworkStateAsync } from 'expo-network';
import { shareAsync } from 'expo-sharing';
import { Alert, Platform } from 'react-native';
import { App } from '@/app/App';
import { useToasts } from '@/shared/components/feedback/toastStore';
import { useStorageStatus } from '@/state/persistence/storage';
import { disk, File } from './jest/fileSystem';
import { recordsIn, storedEntries } from './storedFormat';

export { screen };

export const setOnline = (isConnected) => getNetworkStateAsync.mockResolvedValue({ isConnected });

/** The button that is pressed in Android's own dialogs from now on. */
export const answerDialogs = (label) =>
  jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_title, _message, buttons) => buttons.find(({ text }) => text === label).onPress());

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  disk.clear();
  setOnline(true);
  answerDialogs('Share');
});

afterEach(() => jest.restoreAllMocks());

/** Lets sheets finish moving and saves finish writing. */
export async function settle() {
  for (let round = 0; round < 3; round++) await act(() => jest.advanceTimersByTimeAsync(250));
}

export async function launchOn(entries) {
  AsyncStorage.entries = { ...entries };
  useToasts.setState({}, true);
  useStorageStatus.setState({ phase: 'loading' }, true);
  render(<App />);
  await settle();
}

/** With no records, a fresh install. */
export const launch = (records) => launchOn(records ? storedEntries(records) : {});

export function relaunch() {
  screen.unmount();
  return launchOn(AsyncStorage.entries);
}

export const stored = () => recordsIn(AsyncStorage.entries);

export const button = (name) => screen.getAllByRole('button', { name }).at(-1);

export async function press(element) {
  fireEvent.press(element);
  await settle();
}

export async function tap(...names) {
  for (const name of names) await press(button(name));
}

export const tick = (name) => press(screen.getByRole('checkbox', { name }));

export const openRow = (testID = 'game-row', index = 0) => press(screen.getAllByTestId(testID)[index]);

export const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

export async function pickDate(moment) {
  await tap(/^Date: /);
  if (Platform.OS === 'android')
    return act(async () => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, moment));
  fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, moment);
  await tap('Done');
}

/** What the file picker gives the next time it opens. */
export function putInPicker(content) {
  const file = new File('cache/DocumentPicker/picked');
  file.write(content);
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri: file.uri, name: file.name }] });
}

export const lastSharedText = () => new File(shareAsync.mock.lastCall[0]).text();
