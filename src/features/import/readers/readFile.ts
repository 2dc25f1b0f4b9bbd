import { Refusal } from '@/domain/refusal';
import type { Reading, Source } from '../types';
import { withCharactersRejoined } from './calendarSyntax';
import { decodedPieces } from './decodeText';
import { withinLimits } from './fileLimits';
import { isCalendar, NOT_A_CALENDAR, readCalendar } from './readCalendar';
import { readTable } from './readTable';

const OTHER_FORMATS: [signature: string, advice: string][] = [
  ['PK\x03\x04', 'This is an Excel workbook or a zip archive. Save it as CSV first, or unzip it.'],
  ['\xD0\xCF\x11\xE0', 'This is an Excel workbook. Save it as CSV first.'],
  ['%PDF', 'This is a PDF. Export the schedule as .ics or .csv instead.'],
];
const OPENING_LENGTH = 4096;

/** A read that pauses now and then with the share that is done. */
type Steps<Result> = Generator<number, Result>;

/** The one way from bytes to text. `checkOpening` refuses junk before the rest is decoded. */
function* textOf(bytes: Uint8Array, checkOpening: (text: string) => void): Steps<string> {
  const pieces: string[] = [];
  for (const { text, share } of decodedPieces(withCharactersRejoined(bytes))) {
    if (pieces.push(text) === 1) checkOpening(text);
    if (share < 1) yield share;
  }
  return pieces.join('');
}

function checkFileOpening(text: string) {
  if (isCalendar(text)) return;
  if (/^\s*</.test(text))
    throw new Refusal(`${NOT_A_CALENDAR}. This is a web page; if Excel opens it, save it as CSV first.`);
  if (/^BEGIN:V/im.test(text.slice(0, OPENING_LENGTH)))
    throw new Refusal(`${NOT_A_CALENDAR}: it must begin with BEGIN:VCALENDAR.`);
  withinLimits(text);
}

/** Goes by content, because a picked file's name and type cannot be trusted. */
function* fileSteps(bytes: Uint8Array): Steps<Source> {
  const opening = String.fromCharCode(...bytes.subarray(0, 4));
  const advice = OTHER_FORMATS.find(([signature]) => signature === opening)?.[1];
  if (advice) throw new Refusal(advice);

  const text = yield* textOf(bytes, checkFileOpening);
  if (isCalendar(text)) return { calendar: readCalendar(text) };
  if (text.trim() === '') throw new Refusal('This file is empty.');
  return { table: readTable(text) };
}

async function withPauses<Result>(steps: Steps<Result>, onProgress?: (share: number) => void) {
  for (let step = steps.next(); ; step = steps.next()) {
    if (step.done) return step.value;
    onProgress?.(step.value);
    await new Promise((resume) => setTimeout(resume));
  }
}

export function readFile(bytes: Uint8Array): Source {
  const steps = fileSteps(bytes);
  for (let step = steps.next(); ; step = steps.next()) if (step.done) return step.value;
}

/** Lets the screen draw between the steps of a long read. */
export const readFileGradually = (bytes: Uint8Array, onProgress: (share: number) => void) =>
  withPauses(fileSteps(bytes), onProgress);

function checkIsCalendar(text: string) {
  if (!isCalendar(text)) throw new Refusal(NOT_A_CALENDAR);
}

export async function readFeed(bytes: Uint8Array): Promise<Reading> {
  const text = await withPauses(textOf(bytes, checkIsCalendar));
  checkIsCalendar(text);
  return readCalendar(text);
}
