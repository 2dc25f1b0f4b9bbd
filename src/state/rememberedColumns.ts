// The columns that the official chose for a CSV, by its headers. A convenience, so it is no part of the records.
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';

const KEY = 'officiating-import-columns';
const KEPT = 10;
const LONGEST_HEADERS = 4000;
const SAVED = v.array(v.object({ headers: v.string(), columns: v.record(v.string(), v.number()) }));

export const headersKey = (headers: string[]) =>
  headers
    .map((header) => header.trim().toLowerCase())
    .join('\n')
    .trimEnd()
    .slice(0, LONGEST_HEADERS);

/** Newest first. */
export async function rememberedColumns() {
  try {
    return v.parse(SAVED, JSON.parse((await AsyncStorage.getItem(KEY)) ?? '[]'));
  } catch {
    return [];
  }
}

export async function rememberColumns(headerCells: string[], columns: Partial<Record<string, number>>) {
  const headers = headersKey(headerCells);
  if (!headers) return;
  const others = (await rememberedColumns()).filter((saved) => saved.headers !== headers);
  const text = JSON.stringify([{ headers, columns }, ...others].slice(0, KEPT));
  await AsyncStorage.setItem(KEY, text).catch(() => undefined);
}

export const forgetColumns = () => AsyncStorage.removeItem(KEY);
