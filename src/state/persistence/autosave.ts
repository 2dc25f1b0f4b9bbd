import type { StoreApi } from 'zustand';
import type { Records } from '@/domain/records';

export interface Autosave {
  /** Saves now; resolves once the latest state is saved or has failed to save. */
  flush(): Promise<void>;
  stop(): void;
}

/** Saves after each change: one save at a time, always of the latest state. */
export function startAutosave(
  records: StoreApi<Records>,
  write: (records: Records) => Promise<void>,
  report: (outcome: 'saved' | 'failed') => void,
): Autosave {
  let queue = Promise.resolve();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let unsaved = false;

  async function saveLatest() {
    if (!unsaved) return;
    unsaved = false;
    try {
      await write(records.getState());
      report('saved');
    } catch {
      unsaved = true;
      report('failed');
    }
  }

  function flush() {
    clearTimeout(timer);
    queue = queue.then(saveLatest);
    return queue;
  }

  const unsubscribe = records.subscribe(() => {
    unsaved = true;
    clearTimeout(timer);
    // The screen answers the tap first.
    timer = setTimeout(flush, 0);
  });

  return {
    flush,
    stop() {
      unsubscribe();
      clearTimeout(timer);
    },
  };
}
