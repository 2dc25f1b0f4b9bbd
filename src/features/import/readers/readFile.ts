import { Refusal } from '@/domain/refusal';
import type { Source } from '../types';
import { withCharactersRejoined } from './calendarSyntax';
import { decodedPieces } from './decodeText';
import { isCalendar, NOT_A_CALENDAR, readCalendar } from './readCalendar';
import { readTable } from './readTable';

export const textOf = (bytes: Uint8Array) =>
  Array.from(decodedPieces(withCharactersRejoined(bytes)), ({ text }) => text).join('');

const OTHER_FORMATS: [signature: string, advice: string][] = [
  ['PK\x03\x04', 'This is an Excel workbook or a zip archive. Save it as CSV first, or unzip it.'],
  ['\xD0\xCF\x11\xE0', 'This is an Excel workbook. Save it as CSV first.'],
  ['%PDF', 'This is a PDF. Export the schedule as .ics or .csv instead.'],
];

/** Goes by content, because a picked file's name and type cannot be trusted. */
export function readFile(bytes: Uint8Array): Source {
  const opening = String.fromCharCode(...bytes.subarray(0, 4));
  const advice = OTHER_FORMATS.find(([signature]) => signature === opening)?.[1];
  if (advice) throw new Refusal(advice);

  const text = textOf(bytes);
  if (isCalendar(text)) return { calendar: readCalendar(text) };
  if (text.trim() === '') throw new Refusal('This file is empty.');
  if (/^\s*</.test(text))
    throw new Refusal(`${NOT_A_CALENDAR}. This is a web page; if Excel opens it, save it as CSV first.`);
  if (/^BEGIN:V/im.test(text)) throw new Refusal(`${NOT_A_CALENDAR}: it must begin with BEGIN:VCALENDAR.`);
  return { table: readTable(text) };
}
