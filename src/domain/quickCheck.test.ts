import { readFileSync } from 'node:fs';
import * as v from 'valibot';
import { quickCheck } from './quickCheck';
import { NO_RECORDS, recordsSchema } from './records';

const STRANGERS = [
  undefined,
  null,
  '',
  'text',
  'soccer',
  '2027-01-01',
  -1,
  0,
  1.5,
  7,
  1e9,
  true,
  [],
  [1],
  {},
];

function* placesIn(holder) {
  for (const [key, value] of Object.entries(holder)) {
    yield [holder, key];
    if (value && typeof value === 'object') yield* placesIn(value);
  }
}

test('the quick check agrees with valibot whatever stands in any field', () => {
  const backup = JSON.parse(readFileSync('src/state/persistence/fixtures/format1-backup.json', 'utf8'));
  const records = { ...backup.records, entitlement: { ...NO_RECORDS.entitlement } };
  const fits = quickCheck(recordsSchema);
  const verdicts = new Set();
  for (const [holder, key] of [...placesIn(records)]) {
    const original = holder[key];
    for (const stranger of STRANGERS) {
      holder[key] = stranger;
      verdicts.add(`${fits(records)} ${v.is(recordsSchema, records)}`);
    }
    holder[key] = original;
  }
  expect([...verdicts].sort()).toEqual(['false false', 'true true']);
});
