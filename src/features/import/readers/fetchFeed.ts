import axios from 'axios';
import { MAX_IMPORT_MB, MEGABYTE } from '@/domain/limits';
import { Refusal } from '@/domain/refusal';
import type { Reading } from '../types';
import { readFeed } from './readFile';
import { UNCACHED } from './uncached';

const DEADLINE_MS = 15_000;
const MAX_BYTES = MAX_IMPORT_MB * MEGABYTE;

/** Aborting `request` stops the fetch. Rejects only with a Refusal, since axios's errors hold the address. */
export async function fetchFeed(
  url: string,
  request: AbortController,
  onProgress: (bytes: number) => void,
): Promise<Reading> {
  let size = 0;
  // On a phone axios ignores maxContentLength, and its timeout may only count idle time.
  const deadline = setTimeout(() => request.abort(), DEADLINE_MS);
  const response = await axios
    .get<ArrayBuffer>(url, {
      ...UNCACHED,
      // Asked for text, a phone drops everything near one invalid byte.
      responseType: 'arraybuffer',
      headers: { ...UNCACHED.headers, Accept: 'text/calendar, */*' },
      timeout: DEADLINE_MS,
      signal: request.signal,
      onDownloadProgress({ loaded, total = 0 }) {
        size = Math.max(loaded, total);
        if (size > MAX_BYTES) request.abort();
        else onProgress(loaded);
      },
    })
    .catch(() => undefined);
  clearTimeout(deadline);

  if (Math.max(size, response?.data.byteLength ?? 0) > MAX_BYTES)
    throw new Refusal(`This feed is larger than the limit of ${MAX_IMPORT_MB} MB.`);
  if (!response) throw new Refusal('Feed unreachable');
  return readFeed(new Uint8Array(response.data));
}
