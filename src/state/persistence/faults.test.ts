// FAULT_RUNS=20000 npx jest faults --selectProjects America/Chicago runs the long version.
import { createStore } from 'zustand';
import { seededRandom } from '@testing/career';
import { memoryStore } from '@testing/memoryStore';
import { aGame, aPayment, aTrip, recordsWith } from '@testing/records';
import { withoutGame } from '@/domain/changes/games';
import { NO_RECORDS } from '@/domain/records';
import { startAutosave } from './autosave';
import { loadRecords } from './load';
import { createWriter } from './writer';

const RUNS = Number(process.env.FAULT_RUNS ?? 1500);

/** Fails writes, some after they landed, and once it has crashed does nothing more. */
function faultyStore(disk, { between, chance }) {
  let callsLeft = between(1, 70);
  const faulty =
    (call) =>
    async (...args) => {
      if (--callsLeft < 0) throw new Error('crashed');
      if (chance(8)) throw new Error('failed');
      const result = await call(...args);
      if (callsLeft === 0 || chance(8)) throw new Error('failed, but landed');
      return result;
    };
  return {
    ...disk,
    setItem: faulty(disk.setItem),
    removeItem: faulty(disk.removeItem),
    getAllKeys: faulty(disk.getAllKeys),
  };
}

function nextState(records, { pick, chance, between }) {
  if (records.games.length > 0 && chance(30)) return withoutGame(records, pick(records.games).id);
  const game = aGame();
  return recordsWith({
    games: [...records.games, game],
    payments: [...records.payments, aPayment(game, between(1, 9000))],
    mileage: chance(50) ? [...records.mileage, aTrip({ gameId: game.id })] : records.mileage,
  });
}

/** One install, crashed and relaunched three times. True if every relaunch found an acceptable state. */
async function survives(seed) {
  const random = seededRandom(seed);
  const disk = memoryStore();
  let loaded = { root: null, records: NO_RECORDS };
  for (let life = 0; life < 3; life++) {
    const store = createStore(() => loaded.records);
    const write = createWriter(faultyStore(disk, random), loaded.root, loaded.records);
    const states = [loaded.records];
    let [saving, acknowledged] = [0, 0];
    const autosave = startAutosave(
      store,
      (records) => {
        saving = states.indexOf(records);
        return write(records);
      },
      (outcome) => outcome === 'saved' && (acknowledged = saving),
    );
    for (let change = 0; change < 8; change++) {
      states.push(nextState(store.getState(), random));
      store.setState(states.at(-1), true);
      const saved = autosave.flush();
      // Sometimes the next change arrives in the middle of a save.
      if (random.chance(70)) await saved;
      else for (let tick = random.between(0, 12); tick > 0; tick--) await null;
    }
    await autosave.flush();
    autosave.stop();

    loaded = await loadRecords(disk);
    const found = JSON.stringify(loaded.records);
    if (loaded.trouble || !states.slice(acknowledged).some((state) => JSON.stringify(state) === found))
      return false;
  }
  return true;
}

test(`in ${RUNS} faulty runs each relaunch finds the last acknowledged state or a later whole one`, async () => {
  let wrongRuns = 0;
  for (let seed = 1; seed <= RUNS; seed++) if (!(await survives(seed))) wrongRuns++;
  expect(wrongRuns).toBe(0);
});
