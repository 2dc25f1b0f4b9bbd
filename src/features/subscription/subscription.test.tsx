import { launch, openRow, relaunch, screen, setOnline, stored, tap, type } from '@testing/phone';
import { aGame, AT_FREE_LIMIT, daysFromNow, PRO, recordsWith } from '@testing/records';
import { DAY_MS, localMoment } from '@/domain/calendar';
import { billing } from './services/subscription';

async function openSixthGame() {
  await launch(recordsWith({ games: [aGame()], entitlement: AT_FREE_LIMIT }));
  await openRow();
}

test('acceptance 6: a sixth completion opens the Paywall, and dismissing it changes nothing', async () => {
  await openSixthGame();
  await tap('Change status', /The fee is earned/);
  expect(screen.getByTestId('paywall')).toHaveTextContent(/takes no money/);
  await tap('Not now');
  expect(stored()).toMatchObject({ games: [{ status: 'scheduled' }], entitlement: AT_FREE_LIMIT });
});

test('the editor keeps its draft through the Paywall, and buying finishes the save', async () => {
  await openSixthGame();
  await tap('Edit', 'Completed');
  type('Fee', '75');
  await tap('Save', 'Not now');
  expect(screen.getByLabelText('Fee')).toHaveDisplayValue('75');
  await tap('Save', /Monthly/);
  expect(screen.getByTestId('game-balance')).toHaveTextContent('$75.00');
  expect(stored()).toMatchObject({
    games: [{ status: 'completed' }],
    entitlement: { isPro: true, plan: 'monthly' },
  });
});

test('Complete and get paid saves both or neither', async () => {
  await openSixthGame();
  await tap('Complete and get paid');
  type('Amount', '40');
  await tap('Save payment', 'Not now');
  expect(stored()).toMatchObject({ games: [{ status: 'scheduled' }], payments: [] });
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('40');
  await tap('Save payment', /Yearly/);
  expect(stored()).toMatchObject({ games: [{ status: 'completed' }], payments: [{ amount: 4000 }] });
});

test('offline, refused and empty answers from the store change nothing, and a retry works', async () => {
  await launch(recordsWith({ entitlement: AT_FREE_LIMIT }));
  await tap('Settings', /Subscription/, 'Restore');
  expect(screen.getByText('No subscription was found.')).toBeOnTheScreen();
  jest.spyOn(billing, 'purchase').mockResolvedValueOnce({ isPro: false, plan: null, expiresAt: null });
  await tap(/Monthly/);
  expect(screen.getByText('The purchase did not go through.')).toBeOnTheScreen();
  setOnline(false);
  await tap(/Monthly/);
  expect(screen.getByText(/store cannot be reached/)).toBeOnTheScreen();
  expect(stored().entitlement).toEqual(AT_FREE_LIMIT);
  setOnline(true);
  await tap(/Monthly/);
  expect(stored().entitlement.isPro).toBe(true);
});

test.each([
  [-3, false, 'Pro'],
  [-8, false, '0 of 5 free games used'],
  [-3, true, '0 of 5 free games used'],
])('with an expiry %i days off (store reachable: %s) Home shows %s', async (days, online, shown) => {
  setOnline(online);
  await launch(recordsWith({ entitlement: { ...PRO, expiresAt: daysFromNow(days) } }));
  await tap('Games', 'Back');
  expect(screen.getByText(shown)).toBeOnTheScreen();
});

const noonOn = (date) => localMoment(date).toISOString();

test.each([
  ['yearly', /Monthly/, 'Switch', 'monthly', '2032-02-29'],
  ['monthly', /Yearly/, 'Switch', 'yearly', '2033-01-31'],
  ['monthly', /Monthly/, 'Add', 'monthly', '2032-02-29'],
])('with %s active, %s asks first and keeps the paid time', async (active, row, yes, plan, end) => {
  jest.setSystemTime(localMoment('2031-03-01'));
  const entitlement = { ...PRO, plan: active, expiresAt: noonOn('2032-01-31') };
  await launch(recordsWith({ entitlement }));
  await tap('Settings', /Subscription/, row);
  expect(screen.getByText(/You keep the time that you have until Jan 31, 2032/)).toBeOnTheScreen();
  await tap('Cancel');
  expect(stored().entitlement).toEqual(entitlement);
  await tap(row, yes);
  expect(stored().entitlement).toMatchObject({ isPro: true, plan, expiresAt: noonOn(end) });
});

describe('after a launch with the clock a year ahead', () => {
  async function launchAYearAhead() {
    const trueTime = Date.now();
    const entitlement = { ...PRO, expiresAt: daysFromNow(200) };
    jest.setSystemTime(trueTime + 365 * DAY_MS);
    await launch(recordsWith({ entitlement }));
    expect(screen.getByText('0 of 5 free games used')).toBeOnTheScreen();
    return { expiresAt: entitlement.expiresAt, correctClock: () => jest.setSystemTime(trueTime) };
  }

  test.each([true, false])('Pro returns with the clock (store reachable: %s)', async (online) => {
    const { expiresAt, correctClock } = await launchAYearAhead();
    correctClock();
    setOnline(online);
    await relaunch();
    expect(screen.getByText('Pro')).toBeOnTheScreen();
    expect(stored().entitlement.expiresAt).toBe(expiresAt);
  });

  test('Restore names the date as the cause, and works once it is right', async () => {
    const { expiresAt, correctClock } = await launchAYearAhead();
    await tap('Settings', /Subscription/, 'Restore');
    expect(screen.getByText(/By this device’s date, your subscription ended on/)).toBeOnTheScreen();
    correctClock();
    await tap('Restore');
    expect(stored().entitlement).toMatchObject({ isPro: true, expiresAt });
  });
});
