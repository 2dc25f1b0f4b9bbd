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

/** Exports, and the picker's copies of imported files, hold records too. */
export function clearCachedFiles() {
  for (const folder of [outbox(), new Directory(Paths.cache, 'DocumentPicker')]) {
    if (folder.exists) folder.delete();
  }
}
