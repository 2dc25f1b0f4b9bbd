// FAULT_RUNS=20000 npx jest faults --selectProjects America/Chicago runs the long version.
import isEqual from 'lodash/isEqual';
import { createStore } from 'zustand';
import { career, seededRandom } from '@testing/career';
import { lengthOf, memoryStore } from '@testing/memoryStore';
import { aGame, aPayment, aTrip, recordsWith } from '@testing/records';
import { format1Entries, recordsIn } from '@testing/storedFormat';
import { withGames, withoutGames } from '@/domain/changes/games';
import { startAutosave } from './autosave';
import { checkLoaded, loadRecords } from './load';
import { createWriter } from './writer';

const RUNS = Number(process.env.FAULT_RUNS ?? 600);

/** Fails some writes, before or after they land, and once `calls` are used up does nothing more. */
function faultyStore(disk, calls, fails = () => false) {
  const faulty =
    (call) =>
    async (...args) => {
      if (--calls < 0) throw new Error('crashed');
      if (fails()) throw new Error('failed');
      const result = await call(...args);
      if (calls === 0 || fails()) throw new Error('failed, but landed');
      return result;
    };
  return {
    ...disk,
    setItem: faulty(disk.setItem),
    removeItem: faulty(disk.removeItem),
    getAllKeys: faulty(disk.getAllKeys),
    crashed: () => calls <= 0,
  };
}

const reopen = async (disk) => checkLoaded(await loadRecords(disk));

// Long notes, so that a few games fill several pages.
const aLongGame = ({ pick }) => aGame({ notes: 'n'.repeat(pick([0, 0, 5000, 30_000])) });

function nextState(records, random) {
  const { pick, chance, between } = random;
  if (records.games.length > 0) {
    if (chance(30)) return withoutGames(records, [pick(records.games).id]);
    if (chance(15))
      return withGames(
        records,
        records.games.map((game) => ({ ...game, fee: between(1, 9000) })),
      );
  }
  const game = aLongGame(random);
  return recordsWith({
    games: [...records.games, game],
    payments: [...records.payments, aPayment(game, between(1, 9000))],
    mileage: chance(50) ? [...records.mileage, aTrip({ gameId: game.id })] : records.mileage,
  });
}

/** A fresh install or a format 1 store; a third of them with little room. */
function startingDisk(random) {
  const games = Array.from({ length: random.between(1, 24) }, () => aLongGame(random));
  const payments = games.map((game) => aPayment(game, 100));
  const entries = random.chance(50) ? format1Entries(recordsWith({ games, payments })) : {};
  return memoryStore(
    entries,
    random.chance(33) ? lengthOf(entries) + random.between(100, 200_000) : undefined,
  );
}

/** One install, crashed and relaunched three times. True if every relaunch found an acceptable state. */
async function survives(seed) {
  const random = seededRandom(seed);
  const disk = startingDisk(random);
  let loaded = await reopen(disk);
  for (let life = 0; life < 3; life++) {
    const store = createStore(() => loaded.records);
    const faulty = faultyStore(disk, random.between(1, 150), () => random.chance(4));
    const states = [loaded.records];
    let acknowledged = 0;
    const autosave = startAutosave(
      store,
      createWriter(faulty, { layout: loaded.layout, trusted: true }),
      (outcome, records) => outcome === 'saved' && (acknowledged = states.indexOf(records)),
    );
    for (let change = 0; change < 8; change++) {
      states.push(nextState(store.getState(), random));
      store.setState(states.at(-1), true);
      const saved = autosave.flush();
      // Sometimes the next change arrives in the middle of a save.
      if (random.chance(70)) await saved;
      else for (let tick = random.between(0, 30); tick > 0; tick--) await null;
    }
    await autosave.flush();
    await autosave.stop();

    loaded = await reopen(disk);
    const { records, trouble } = loaded;
    if (trouble || !states.slice(acknowledged).some((state) => isEqual(state, records))) return false;
  }
  return true;
}

test(`in ${RUNS} faulty runs each relaunch finds the last acknowledged state or a later whole one`, async () => {
  const wrongSeeds = [];
  for (let seed = 1; seed <= RUNS; seed++) if (!(await survives(seed))) wrongSeeds.push(seed);
  expect(wrongSeeds).toEqual([]);
}, 1_800_000);

test('a crash at any step of the upgrade leaves a whole store, and the next launch finishes it', async () => {
  const records = career(250);
  const entries = format1Entries(records);
  const upgrade = async (store) => {
    const loaded = await reopen(store);
    await createWriter(store, { layout: loaded.layout, trusted: true })(loaded.records);
  };
  let steps = 0;
  for (let crashed = true; crashed;) {
    const disk = memoryStore(entries);
    const faulty = faultyStore(disk, ++steps);
    await upgrade(faulty).catch(() => undefined);
    crashed = faulty.crashed();
    const { records: found, trouble } = await reopen(disk);
    expect([trouble, isEqual(found, records)]).toEqual([undefined, true]);
    await upgrade(disk);
    expect(isEqual(recordsIn(disk.entries), records)).toBe(true);
    expect(Object.keys(disk.entries).filter((key) => key.includes(':a:'))).toEqual([]);
  }
  expect(steps).toBeGreaterThan(30);
});
