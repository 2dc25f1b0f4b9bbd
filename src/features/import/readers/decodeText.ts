import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { analyse } from 'chardet';

// Left to choose among all its encodings, chardet reads "Peña" as "Peńa".
const ENCODINGS = /^(ASCII|UTF-8|UTF-16[LB]E|ISO-8859-1|windows-1252)$/;
const OPENING_BYTES = 256;
const SAMPLE_BYTES = 1024;
const PIECE_BYTES = 256 * 1024;

/** The opening, and the non-ASCII bytes from anywhere, since chardet takes seconds a megabyte on a phone. */
function sampleOf(bytes: Uint8Array): Uint8Array {
  const sample = Array.from(bytes.subarray(0, OPENING_BYTES));
  let inRun = true;
  for (let at = OPENING_BYTES, end = bytes.length; at < end; at++) {
    const byte = bytes[at] as number;
    if (byte < 0x80 && !inRun) continue;
    inRun = byte >= 0x80;
    if (sample.push(byte) >= SAMPLE_BYTES) break;
  }
  return Uint8Array.from(sample);
}

/** A piece at a time, so that a long read can show progress and junk is refused by its start. */
export function* decodedPieces(bytes: Uint8Array): Generator<{ text: string; share: number }> {
  const decoder = new TextDecoder(analyse(sampleOf(bytes)).find(({ name }) => ENCODINGS.test(name))?.name);
  for (let from = 0; from < bytes.length; from += PIECE_BYTES) {
    const to = Math.min(from + PIECE_BYTES, bytes.length);
    yield {
      text: decoder.decode(bytes.subarray(from, to), { stream: to < bytes.length }),
      share: to / bytes.length,
    };
  }
}
