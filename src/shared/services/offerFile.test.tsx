import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { Directory, disk } from '@testing/jest/fileSystem';
import { answerDialogs } from '@testing/phone';
import { useToasts } from '../components/feedback/toastStore';
import { offerFile } from './offerFile';

async function offerAnswering(label) {
  useToasts.setState({}, true);
  answerDialogs(label);
  await offerFile('games.csv', 'text/csv', () => 'Date,Fee');
  return {
    shared: shareAsync.mock.calls.length > 0,
    saved: disk.get('picked/games.csv')?.toString(),
    said: useToasts.getState().notice?.message,
  };
}

const folderPickerRejects = (code) =>
  jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(Object.assign(new Error(code), { code }));

test('a file can be shared', async () => expect(await offerAnswering('Share')).toEqual({ shared: true }));

if (Platform.OS === 'android') {
  test('a file can be saved to a folder', async () =>
    expect(await offerAnswering('Save to a folder')).toEqual({
      shared: false,
      saved: 'Date,Fee',
      said: 'Saved games.csv.',
    }));

  test('backing out of the dialog or the folder picker does nothing', async () => {
    expect(await offerAnswering('Cancel')).toEqual({ shared: false });
    folderPickerRejects('ERR_PICKER_CANCELLED');
    expect(await offerAnswering('Save to a folder')).toEqual({ shared: false });
  });

  test('a folder that refuses the file is reported', async () => {
    folderPickerRejects('ERR_UNABLE_TO_CREATE');
    expect((await offerAnswering('Save to a folder')).said).toMatch(/^Could not save games.csv/);
  });
}
