import { aGame, aPayment, PRO, recordsWith } from '@testing/records';
import { backupText, readBackup } from './backup';
import { NO_RECORDS } from './records';

const game = aGame();
const small = recordsWith({ games: [game], payments: [aPayment(game, 2500)], entitlement: PRO });
const backup = backupText(small, new Date());

test.each([
  ['', /empty/],
  ['Date,Home,Away', /not a backup/],
  ['{"games":[]}', /not a backup/],
  [backup.slice(0, -40), /cut short/],
  [backup.replace('"format":2', '"format":3'), /newer version/],
  [backup.replace('"fee":6000', '"fee":60.5'), /Entry 1 of games has a missing or invalid fee/],
  [backup.replace('"payments"', '"pay"'), /payments data is missing/],
  [backupText({ ...small, games: [] }, new Date()), /game that is missing/],
  [backupText({ ...small, games: [game, game] }, new Date()), /share one id/],
])('bad backup %# is refused with its cause', (text, reason) =>
  expect(() => readBackup(text)).toThrow(reason),
);

test('a backup holds no subscription, and one added by hand is ignored', () => {
  expect(backup).not.toContain('isPro');
  const edited = backup.replace('"records":{', `"records":{"entitlement":${JSON.stringify(PRO)},`);
  expect(readBackup(`\uFEFF${edited}`).records).toEqual({ ...small, entitlement: NO_RECORDS.entitlement });
});
