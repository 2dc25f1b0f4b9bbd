import type { StoreApi } from 'zustand';
import type { Records } from '@/domain/records';

export interface Autosave {
  /** Saves now; resolves once the latest state is saved or has failed to save. */
  flush(): Promise<void>;
  /** Resolves once no save is under way. */
  stop(): Promise<void>;
}

/** Saves at the start and after each change: one save at a time, always of the latest state. */
export function startAutosave(
  records: StoreApi<Records>,
  write: (records: Records) => Promise<void>,
  report: (outcome: 'saved' | 'failed', records: Records) => void,
): Autosave {
  let queue = Promise.resolve();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let unsaved = false;

  async function saveLatest() {
    if (!unsaved) return;
    unsaved = false;
    const latest = records.getState();
    try {
      await write(latest);
      report('saved', latest);
    } catch {
      unsaved = true;
      report('failed', latest);
    }
  }

  function flush() {
    clearTimeout(timer);
    queue = queue.then(saveLatest);
    return queue;
  }

  function saveSoon() {
    unsaved = true;
    clearTimeout(timer);
    // The screen answers the tap first.
    timer = setTimeout(flush, 0);
  }

  const unsubscribe = records.subscribe(saveSoon);
  saveSoon();

  return {
    flush,
    stop() {
      unsubscribe();
      clearTimeout(timer);
      return queue;
    },
  };
}
