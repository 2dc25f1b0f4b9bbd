import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';
import { MEGABYTE } from '@/domain/limits';
import { Refusal } from '@/domain/refusal';
import { openPicked, type ReadableFile } from './files';

/** Null when the user backs out. Takes any type, since Android mislabels .ics, .csv and .json files. */
export async function pickFile(limitMb: number): Promise<ReadableFile | null> {
  // Expo Go on Android cannot read the picker's copy, and any Android app can read the original.
  const copyToCacheDirectory = Platform.OS !== 'android';
  const { assets } = await getDocumentAsync({ type: '*/*', base64: false, copyToCacheDirectory });
  const asset = assets?.[0];
  if (!asset) return null;
  const file = openPicked(asset);
  if (file.size > limitMb * MEGABYTE)
    throw new Refusal(`This file is larger than the limit of ${limitMb} MB.`);
  return file;
}
