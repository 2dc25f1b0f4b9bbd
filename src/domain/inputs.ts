// The rules of each kind of form field, declared once. Each turns typed text into a stored value.
import * as v from 'valibot';
import { FIRST_DATE, isCalendarDate, LAST_DATE } from './calendar';
import { MAX_LINE_LENGTH, MAX_NOTES_LENGTH } from './limits';
import { readCents, readMiles, readRateCents } from './numberText';
import { SPORT_CODES } from './records';
import { Refusal } from './refusal';

const numberInput = (read: (text: string) => number) =>
  v.pipe(
    v.string(),
    v.rawTransform(({ dataset, addIssue, NEVER }) => {
      try {
        return read(dataset.value);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        addIssue({ message: error.message });
        return NEVER;
      }
    }),
  );

const textInput = (limit: number) =>
  v.pipe(
    v.string(),
    v.trim(),
    v.maxLength(limit, ({ input }) => `Use at most ${limit} characters. This has ${input.length}.`),
  );

export const lineInput = textInput(MAX_LINE_LENGTH);
export const notesInput = textInput(MAX_NOTES_LENGTH);
export const dateInput = v.pipe(
  v.string(),
  v.nonEmpty('Choose a date.'),
  v.check(
    (date) => isCalendarDate(date) && date >= FIRST_DATE && date <= LAST_DATE,
    `Choose a date from ${parseInt(FIRST_DATE, 10)} to ${parseInt(LAST_DATE, 10)}.`,
  ),
);
export const timeInput = v.pipe(v.string(), v.isoTime('Choose a time.'));
export const sportsInput = v.array(v.picklist(SPORT_CODES));
export const rateInput = numberInput(readRateCents);

export const milesInput = (groupingMark: string) => numberInput((text) => readMiles(text, groupingMark));

/** Empty means zero. */
export const optionalAmountInput = (groupingMark: string) =>
  numberInput((text) => (text.trim() === '' ? 0 : readCents(text, groupingMark)));

export const amountInput = (groupingMark: string) =>
  v.pipe(optionalAmountInput(groupingMark), v.minValue(1, 'Enter an amount above zero.'));

/** For live figures, which follow a field while it is still being typed. */
export function readOrNull<Output>(input: v.GenericSchema<string, Output>, text: string): Output | null {
  const result = v.safeParse(input, text);
  return result.success ? result.output : null;
}
