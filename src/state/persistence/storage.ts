// Ties the records store to the device's storage for one run of the app.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { emptied } from '@/domain/changes/wholeLedger';
import { holdsRecords, type Records } from '@/domain/records';
import type { Salvage } from '@/domain/salvage';
import { showToast } from '@/shared/components/feedback/toastStore';
import { currentRecords, setRecords, useRecords } from '../recordsStore';
import { startAutosave, type Autosave } from './autosave';
import { becomeOnlyWriter, isNearlyFull } from './host';
import { checkLoaded, loadRecords, type Loaded, type Trouble } from './load';
import { rawDataText } from './rawData';
import { findSafetyCopy, refreshSafetyCopy, resetSafetyCopy } from './safetyCopy';
import { createWriter } from './writer';

export type StorageStatus =
  | { phase: 'loading' }
  | { phase: 'lockedOut'; reason: string }
  | { phase: 'recovery'; trouble: Trouble; salvage: Salvage }
  | { phase: 'open'; saveFailed?: boolean; nearlyFull?: boolean };

export const useStorageStatus = create<StorageStatus>(() => ({ phase: 'loading' }));

const VANISHED: Trouble = {
  kind: 'vanished',
  reason: 'The app’s storage is empty, but a safety copy exists.',
};

const enter = (status: StorageStatus) => useStorageStatus.setState(status, true);
const letTapsThrough = () => new Promise<void>((resume) => setTimeout(resume, 0));

let write = createWriter(AsyncStorage);
let autosave: Autosave | undefined;
let lastSaved = currentRecords();
let checking: { done: Promise<void>; hurried: boolean } | undefined;

function beginSaving() {
  autosave = startAutosave(useRecords, write, (outcome, records) => {
    const saveFailed = outcome === 'failed';
    if (saveFailed) showToast('Could not save. Your changes are kept here and will be tried again.');
    else lastSaved = records;
    enter({ phase: 'open', saveFailed, nearlyFull: !saveFailed && isNearlyFull() });
  });
}

async function stopSaving() {
  const stopping = autosave?.stop();
  autosave = undefined;
  await stopping;
}

/** Only the subscription enters the store until the user has chosen what to do. */
function enterRecovery({ layout, records, losses }: Loaded, trouble: Trouble) {
  write = createWriter(AsyncStorage, { layout, trusted: false });
  enter({ phase: 'recovery', trouble, salvage: { records, losses } });
  setRecords((lastSaved = emptied(records)));
}

export async function openRecords() {
  checking = undefined;
  await stopSaving();
  enter({ phase: 'loading' });
  await becomeOnlyWriter((reason) => enter({ phase: 'lockedOut', reason }));
  void resetSafetyCopy();

  const loaded = await loadRecords(AsyncStorage);
  const { layout, records, trouble } = loaded;
  if (trouble) return enterRecovery(loaded, trouble);
  // A phone can lose its database without an error, so "no data" does not prove a first launch.
  if (!records.settings && !holdsRecords(records) && (await findSafetyCopy()))
    return enterRecovery(loaded, VANISHED);

  setRecords((lastSaved = records));
  enter({ phase: 'open' });
  const check = { hurried: false, done: Promise.resolve() };
  checking = check;
  check.done = checkLoaded(loaded, async () => {
    if (!check.hurried && currentRecords() === records) await letTapsThrough();
  }).then((checked) => {
    if (checking !== check) return;
    if (checked.trouble) return enterRecovery(checked, checked.trouble);
    write = createWriter(AsyncStorage, { layout, trusted: true });
    beginSaving();
  });
}

/** Resolves once the records are checked and the latest state is saved, or has failed to save. */
export async function saveNow() {
  if (checking) checking.hurried = true;
  await checking?.done;
  await autosave?.flush();
}

export const hasUnsavedChanges = () => currentRecords() !== lastSaved;

/** The way out of recovery: the store now holds what the user chose, and it is written over the damage. */
export function leaveRecovery() {
  if (useStorageStatus.getState().phase !== 'recovery') return;
  beginSaving();
  enter({ phase: 'open' });
}

/** Changes storage first, and the screens only once that has worked. Rejects with nothing changed. */
export async function overwriteRecords(records: Records) {
  await saveNow();
  const wasSaving = autosave !== undefined;
  await stopSaving();
  try {
    await write(records);
  } catch (error) {
    if (wasSaving) beginSaving();
    throw error;
  }
  setRecords((lastSaved = records));
  beginSaving();
  enter({ phase: 'open' });
}

export async function keepSafetyCopy(when: 'daily' | 'now') {
  await checking?.done;
  if (useStorageStatus.getState().phase === 'open') await refreshSafetyCopy(currentRecords(), when);
}

/** For a restore or an import, which bring in too much to wait a day. The screen answers the tap first. */
export const keepSafetyCopySoon = () => void setTimeout(() => saveNow().then(() => keepSafetyCopy('now')), 0);

export const rawStoredData = () => rawDataText(AsyncStorage);
