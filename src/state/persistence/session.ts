// Ties the records store to the device's storage for one run of the app.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import type { Records } from '@/domain/records';
import { showToast } from '@/shared/components/feedback/toastStore';
import { changeRecords, currentRecords, useRecords } from '../recordsStore';
import { startAutosave, type Autosave } from './autosave';
import type { Root } from './format';
import { loadRecords, rawDump, type Trouble } from './load';
import { hasSafetyCopy, refreshSafetyCopy } from './safetyCopy';
import { becomeOnlyWriter } from './writerLock';
import { createWriter } from './writer';

export type Session =
  | { phase: 'loading' }
  | { phase: 'lockedOut'; reason: string }
  | { phase: 'recovery'; trouble: Trouble; root: Root | null }
  | { phase: 'open'; saveFailed: boolean };

export const useSession = create<Session>(() => ({ phase: 'loading' }));

const VANISHED: Trouble = {
  kind: 'vanished',
  reason: 'The app’s storage is empty, but a safety copy exists.',
};
const enter = (session: Session) => useSession.setState(session, true);
let autosave: Autosave | undefined;

function beginSaving(root: Root | null, stored: Records | null) {
  autosave = startAutosave(useRecords, createWriter(AsyncStorage, root, stored), (outcome) => {
    if (outcome === 'failed')
      showToast('Could not save. Your changes are kept here and will be tried again.');
    enter({ phase: 'open', saveFailed: outcome === 'failed' });
  });
}

export async function openRecords() {
  autosave?.stop();
  autosave = undefined;
  enter({ phase: 'loading' });
  await becomeOnlyWriter((reason) => enter({ phase: 'lockedOut', reason }));

  const { root, records, trouble: damage } = await loadRecords(AsyncStorage);
  changeRecords(() => records);
  // A phone can lose its database without an error, so "no data" does not prove a first launch.
  const trouble = damage ?? (!records.settings && hasSafetyCopy() ? VANISHED : undefined);
  if (trouble) return enter({ phase: 'recovery', trouble, root });
  beginSaving(root, records);
  enter({ phase: 'open', saveFailed: false });
}

/** The only way to write over unreadable storage: the user chose what replaces it. */
export function replaceRecords(change: (current: Records) => Records) {
  const session = useSession.getState();
  if (session.phase === 'recovery') beginSaving(session.root, null);
  changeRecords(change);
  if (session.phase === 'recovery') enter({ phase: 'open', saveFailed: false });
}

export const saveNow = async () => autosave?.flush();

export function keepSafetyCopy() {
  const records = currentRecords();
  if (useSession.getState().phase === 'open' && records.settings) refreshSafetyCopy(records, new Date());
}

export const rawStoredData = () => rawDump(AsyncStorage);
