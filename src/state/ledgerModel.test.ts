// Random actions go through the real forms' logic, store, Undo and persistence. Beside them a model keeps
// only each game's terms, the cash in hand and the free games used.
import { seededRandom } from '@testing/career';
import { memoryStore } from '@testing/memoryStore';
import { naiveTotals, sum } from '@testing/naiveLedger';
import { aGame, anAdjustment, daysFromNow, PRO, recordsWith } from '@testing/records';
import { NeedsPro } from '@/domain/freeLimit';
import { centsText } from '@/domain/numberText';
import { gamesOfPayers } from '@/domain/payers';
import { paymentsOfYear, receiptsIn, totalsByMethod, totalsByPayer } from '@/domain/receipts';
import { ADJUSTMENT_KINDS, GAME_STATUSES, NO_RECORDS, PAY_METHODS } from '@/domain/records';
import { IF_OVER, IF_SHORT } from '@/domain/splitPayment';
import { editorStatuses } from '@/domain/status';
import { totalAmount } from '@/domain/sums';
import { totalsOf } from '@/domain/totals';
import { TABLES } from '@/features/export/utils/tables';
import { planReceipt } from '@/features/payments/utils/receiptPlan';
import * as sources from '@/features/payments/utils/receiptSources';
import { useToasts } from '@/shared/components/feedback/toastStore';
import { deleteEntry, saveEntry } from './actions/entries';
import { deleteGames, markGamesPlayed, saveGame, setFeeAndPayer } from './actions/games';
import { deletePayment, deleteReceipt, renamePayer, saveReceipt, writeOff } from './actions/payments';
import { currentBalances } from './balances';
import { checkLoaded, loadRecords } from './persistence/load';
import { createWriter } from './persistence/writer';
import { currentRecords, setRecords } from './recordsStore';

jest.mock('@/shared/services/haptics', () => ({ confirmByTouch() {} }));
jest.mock('@/shared/config/device', () => ({ device: { locale: 'en-US', groupingMark: ',' } }));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

const PAYERS = ['Metro', 'metro', 'County', 'Parks', ''];
const YEARS = [2025, 2026, 2027];
const termsOf = ({ fee, status, payer }) => ({ fee, status, payer });
const samePayer = (a, b) => a.toLowerCase() === b.toLowerCase();

function actionsOn(model, { between, pick, chance }) {
  const some = (items) => items.filter(() => chance(400 / items.length));
  const cashOf = (matches) => totalAmount(currentRecords().payments.filter(matches));

  function set(id, terms) {
    const was = model.games[id];
    const firstCompletion = terms.status === 'completed' && !model.counted.includes(id);
    if (firstCompletion) model.counted = [...model.counted, id];
    model.games = { ...model.games, [id]: { ...was, ...terms } };
  }

  function store(game) {
    set(game.id, termsOf(game));
    saveGame(game);
  }

  function fillIn(source, most) {
    const amount = between(1, most);
    const details = { paidOn: `${pick(YEARS)}-01-01`, method: pick(PAY_METHODS), note: '' };
    const draft = { ...source.opening, ...details, ifShort: pick(IF_SHORT), ifOver: pick(IF_OVER) };
    const { receipt, lines } = planReceipt(source, { ...draft, amount: centsText(amount) });
    // The form refuses when nothing is ticked, or when the typed shares cannot add up.
    if (totalAmount(receipt.payments) !== amount)
      return expect(!draft.ticked[0] || draft.typedShares[0]).toBeTruthy();
    const completes = lines.filter((line) => line.completes).map(({ gameBalance }) => gameBalance.game);
    for (const { id } of completes) set(id, { status: 'completed' });
    model.cash += amount - totalAmount(source.before.payments);
    saveReceipt({ receipt, before: source.before, completes });
  }

  return {
    add: () =>
      store(
        aGame({
          fee: between(0, 9000),
          payer: pick(PAYERS),
          status: pick(GAME_STATUSES),
          startAt: daysFromNow(between(-400, 40)),
        }),
      ),
    changeStatus: ({ game }) =>
      store({
        ...game,
        status: pick(editorStatuses(game)),
        startAt: new Date(Date.parse(game.startAt) + 864e5).toISOString(),
      }),
    markPlayed({ games }) {
      const chosen = some(games);
      for (const { id, status, startAt } of chosen) {
        if (['scheduled', 'suspended'].includes(status) && Date.parse(startAt) <= Date.now())
          set(id, { status: 'completed' });
      }
      markGamesPlayed(chosen.map(({ id }) => id));
    },
    setTerms({ games }) {
      const [ids, fee, payer] = [some(games).map(({ id }) => id), between(1, 9000), pick(PAYERS)];
      for (const id of ids) set(id, { fee, payer });
      setFeeAndPayer(ids, { fee, payer: { name: payer } });
    },
    pay: ({ gameBalance, game }) =>
      fillIn(sources.paymentForGame(gameBalance, game.status === 'scheduled' && chance(50)), 9000),
    editPayment({ payment }) {
      const gameBalance = currentBalances().find(({ game }) => game.id === payment?.gameId);
      if (payment) fillIn(sources.correctionOfPayment(gameBalance, payment), 9000);
    },
    check: () =>
      fillIn(sources.receiptForGames(gamesOfPayers(currentBalances(), [pick(PAYERS)]), false), 30_000),
    correctCheck: ({ payment }) =>
      payment?.batchId && fillIn(sources.correctionOfReceipt(payment.batchId), 30_000),
    deletePayment({ payment }) {
      const whole = payment?.batchId && chance(50);
      model.cash -= cashOf((other) => (whole ? other.batchId === payment.batchId : other === payment));
      if (whole) deleteReceipt(payment.batchId);
      else if (payment) deletePayment(payment.id);
    },
    adjust: ({ game }) =>
      saveEntry('adjustments', anAdjustment(game, pick(ADJUSTMENT_KINDS), between(1, 4000))),
    deleteAdjustment: ({ adjustments }) => adjustments[0] && deleteEntry('adjustments', pick(adjustments).id),
    writeOff() {
      const chosen = some(currentBalances().filter(({ outstanding }) => outstanding > 0));
      const left =
        naiveTotals(currentRecords()).outstanding - sum(chosen.map(({ outstanding }) => outstanding));
      writeOff(chosen);
      expect(naiveTotals(currentRecords()).outstanding).toBe(left);
    },
    rename({ games }) {
      const [from, to] = [pick(PAYERS), pick(PAYERS.filter(Boolean))];
      for (const { id, payer } of games)
        if (samePayer(payer, from) || samePayer(payer, to)) set(id, { payer: to });
      renamePayer(from, to);
    },
    deleteGames({ games, game }) {
      const ids = [game.id, ...(chance(30) ? some(games).map(({ id }) => id) : [])];
      model.cash -= cashOf(({ gameId }) => ids.includes(gameId));
      model.games = Object.fromEntries(Object.entries(model.games).filter(([id]) => !ids.includes(id)));
      deleteGames(ids);
    },
  };
}

function expectAgreement(model) {
  const records = currentRecords();
  const totals = totalsOf(currentBalances());
  expect(Object.fromEntries(records.games.map((game) => [game.id, termsOf(game)]))).toEqual(model.games);
  expect(records.entitlement.freeGamesUsed).toBe(model.counted.length);
  expect(totals).toMatchObject({ ...naiveTotals(records), paid: model.cash });
  const { fees, travel, bonus, deductions, writeOffs, paidForCanceled, earned } = totals;
  expect(fees + travel + bonus - deductions - writeOffs + paidForCanceled).toBe(earned);
  const { paid, overpaid, paidAhead, owedAhead, owedForCanceled, outstanding } = totals;
  expect(earned - paid + overpaid + paidAhead + owedAhead + owedForCanceled).toBe(outstanding);
}

function expectYearsToMatchExport() {
  for (const year of YEARS) {
    const [, ...rows] = TABLES.payments(currentRecords(), year);
    const exported = sum(rows.map(([, { digits }]) => Math.round(digits * 100)));
    const payments = paymentsOfYear(currentBalances(), year);
    expect(
      [receiptsIn, totalsByPayer, totalsByMethod].map((totalsIn) => totalAmount(totalsIn(payments))),
    ).toEqual(Array(3).fill(exported));
  }
}

test.each([
  [1, PRO],
  [2, PRO],
  [3, NO_RECORDS.entitlement],
  [4, NO_RECORDS.entitlement],
])('1,000 random actions keep every cent (seed %i)', async (seed, entitlement) => {
  const random = seededRandom(seed);
  const storage = memoryStore();
  const model = { games: {}, cash: 0, counted: [] };
  const actions = actionsOn(model, random);
  const seen = { undos: 0, paywalls: 0 };
  let write = createWriter(storage);
  let undoable;
  setRecords(recordsWith({ entitlement }));

  for (let step = 0; step < 1000; step++) {
    const before = { records: currentRecords(), model: { ...model } };
    const gameBalance = random.pick(currentBalances().length > 0 ? currentBalances() : [undefined]);
    const payment = before.records.payments[0] && random.pick(before.records.payments);
    const name = gameBalance ? random.pick([...Object.keys(actions), 'add', 'add', 'correctCheck']) : 'add';
    try {
      actions[name]({ ...before.records, gameBalance, game: gameBalance?.game, payment });
      expect(entitlement.isPro || model.counted.length <= 5).toBe(true);
    } catch (error) {
      if (!(error instanceof NeedsPro)) throw error;
      expect([entitlement.isPro, model.counted.length > 5, currentRecords() === before.records]).toEqual([
        false,
        true,
        true,
      ]);
      Object.assign(model, before.model);
      seen.paywalls++;
    }
    if (currentRecords() !== before.records) undoable = before;

    const { offer } = useToasts.getState();
    if (offer && random.chance(8)) {
      offer.action.run();
      expect(currentRecords()).toEqual(undoable.records);
      Object.assign(model, undoable.model);
      seen.undos++;
    }
    expectAgreement(model);
    if (step % 25 > 0) continue;

    expectYearsToMatchExport();
    await write(currentRecords());
    const { layout, records, trouble } = await checkLoaded(await loadRecords(storage));
    expect([trouble, records]).toEqual([undefined, currentRecords()]);
    setRecords(records);
    write = createWriter(storage, { layout, trusted: true });
  }
  expect(seen.undos).toBeGreaterThan(30);
  expect(seen.paywalls > 30).toBe(!entitlement.isPro);
});
