import type { DocumentPickerAsset } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export type ReadableFile = Pick<Blob, 'size' | 'text' | 'arrayBuffer'>;

const outbox = () => new Directory(Paths.cache, 'exports');

export const openPicked = (asset: DocumentPickerAsset): ReadableFile => new File(asset.uri);

export async function shareTextFile(name: string, mimeType: string, text: string) {
  const file = new File(outbox(), name);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

const isPickerCanceled = (error: unknown) =>
  error instanceof Error && 'code' in error && error.code === 'ERR_PICKER_CANCELLED';

/** False when the user backs out of choosing a folder. */
export async function saveToFolder(name: string, mimeType: string, text: string): Promise<boolean> {
  try {
    (await Directory.pickDirectoryAsync()).createFile(name, mimeType).write(text);
    return true;
  } catch (error) {
    if (isPickerCanceled(error)) return false;
    throw error;
  }
}

/** Exports, the picker's copies of imported files, and feeds that version 1.0.0 cached on Android hold records too. */
export function clearCachedFiles() {
  for (const folder of [
    outbox(),
    ...['DocumentPicker', 'http-cache'].map((name) => new Directory(Paths.cache, name)),
  ]) {
    if (folder.exists) folder.delete();
  }
}
