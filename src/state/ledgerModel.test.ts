// Random actions go through the real store, Undo and persistence, and through a ledger that knows only sums.
import { seededRandom } from '@testing/career';
import { memoryStore } from '@testing/memoryStore';
import { aGame, aPayment, daysFromNow, PRO, recordsWith } from '@testing/records';
import { balancesOf } from '@/domain/balances';
import { unpaidGamesOf } from '@/domain/payers';
import { GAME_STATUSES } from '@/domain/records';
import { splitPayment } from '@/domain/splitPayment';
import { editorStatuses } from '@/domain/status';
import { totalsOf } from '@/domain/totals';
import { useToasts } from '@/shared/components/feedback/toastStore';
import { deleteGame, saveGame } from './actions/games';
import {
  deleteReceipt,
  deletePayment,
  saveReceipt,
  saveGameWithPayment,
  savePayment,
} from './actions/payments';
import { checkLoaded, loadRecords } from './persistence/load';
import { createWriter } from './persistence/writer';
import { setRecords, currentRecords } from './recordsStore';

jest.mock('@/shared/services/haptics', () => ({ confirmByTouch() {} }));

const PAYERS = ['Metro', 'metro', 'County', ''];
const sum = (amounts) => amounts.reduce((total, amount) => total + amount, 0);

function naiveTotals({ games, payments }) {
  const totals = { earned: 0, paid: sum(payments.map(({ amount }) => amount)), outstanding: 0 };
  for (const [id, { fee, status }] of Object.entries(games)) {
    const paid = sum(payments.filter(({ gameId }) => gameId === id).map(({ amount }) => amount));
    const played = status === 'completed' || status === 'suspended';
    totals.earned += played ? fee : status === 'canceled' ? paid : 0;
    if (status !== 'canceled' && (played || paid > 0)) totals.outstanding += Math.max(0, fee - paid);
  }
  return totals;
}

test.each([1, 2, 3, 4])('1,500 random actions keep every cent (seed %i)', async (seed) => {
  const { between, pick } = seededRandom(seed);
  const storage = memoryStore();
  let write = createWriter(storage);
  let ledger = { games: {}, payments: [] };
  let undoable;
  let undos = 0;
  setRecords(recordsWith({ entitlement: PRO }));

  const keepGame = (game) => (ledger.games[game.id] = { fee: game.fee, status: game.status });
  const store = (game) => {
    saveGame(game);
    keepGame(game);
  };
  const drop = (matches) => (ledger.payments = ledger.payments.filter((payment) => !matches(payment)));

  const actions = {
    add: () =>
      store(
        aGame({
          fee: between(0, 9000),
          payer: pick(PAYERS),
          status: pick(GAME_STATUSES),
          startAt: daysFromNow(-between(0, 400)),
        }),
      ),
    editFee: ({ game }) => game && store({ ...game, fee: between(0, 9000) }),
    changeStatus: ({ game }) =>
      game &&
      store({
        ...game,
        status: pick(editorStatuses(game)),
        startAt: new Date(Date.parse(game.startAt) + 2 * 864e5).toISOString(),
      }),
    pay({ game }) {
      if (!game) return;
      const payment = aPayment(game, between(1, 7000));
      ledger.payments.push(payment);
      if (game.status !== 'scheduled' || between(0, 1)) return savePayment(payment);
      saveGameWithPayment({ ...game, status: 'completed' }, payment);
      keepGame({ ...game, status: 'completed' });
    },
    editPayment({ payment }) {
      if (!payment) return;
      const edited = { ...payment, amount: between(1, 7000) };
      savePayment(edited);
      drop(({ gameId, batchId, id }) =>
        batchId ? gameId === payment.gameId && batchId === payment.batchId : id === payment.id,
      );
      ledger.payments.push(edited);
    },
    split({ step }) {
      const unpaid = unpaidGamesOf(balancesOf(currentRecords()), pick(PAYERS));
      if (unpaid.length === 0) return;
      const [amount, batchId] = [between(1, 30_000), `check-${step}`];
      saveReceipt(
        batchId,
        splitPayment(
          amount,
          unpaid.map(({ game, balance }) => ({ gameId: game.id, balance })),
        ).shares,
        aPayment({}, 0),
      );
      let left = amount;
      for (const { game, balance } of unpaid) {
        const share = game === unpaid.at(-1).game ? left : Math.min(left, balance);
        left -= share;
        if (share > 0) ledger.payments.push({ gameId: game.id, amount: share, batchId });
      }
      expect(
        sum(
          currentRecords()
            .payments.filter((share) => share.batchId === batchId)
            .map((share) => share.amount),
        ),
      ).toBe(amount);
    },
    deletePayment({ payment }) {
      if (!payment) return;
      if (payment.batchId) deleteReceipt(payment.batchId);
      else deletePayment(payment.id);
      drop(({ id, batchId }) => (payment.batchId ? batchId === payment.batchId : id === payment.id));
    },
    deleteGame({ game }) {
      if (!game) return;
      deleteGame(game.id);
      delete ledger.games[game.id];
      drop(({ gameId }) => gameId === game.id);
    },
    undo() {
      const { offer } = useToasts.getState();
      if (!offer) return;
      offer.action.run();
      expect(currentRecords()).toEqual(undoable.records);
      ledger = undoable.ledger;
      undos++;
    },
    async relaunch() {
      await write(currentRecords());
      const { layout, records, trouble } = await checkLoaded(await loadRecords(storage));
      expect(trouble).toBeUndefined();
      expect(records).toEqual(currentRecords());
      setRecords(records);
      write = createWriter(storage, { layout, trusted: true });
    },
  };

  for (let step = 0; step < 1500; step++) {
    const records = currentRecords();
    const before = { records, ledger: { games: { ...ledger.games }, payments: [...ledger.payments] } };
    const [game, payment] = [records.games, records.payments].map((list) => list.length > 0 && pick(list));
    await actions[pick([...Object.keys(actions), 'add', 'pay'])]({ game, payment, step });

    const after = currentRecords();
    if (after !== records) undoable = before;
    expect(totalsOf(balancesOf(after))).toMatchObject(naiveTotals(ledger));
    expect(after.payments.filter(({ gameId }) => !(gameId in ledger.games))).toEqual([]);
  }
  expect(undos).toBeGreaterThan(30);
});
