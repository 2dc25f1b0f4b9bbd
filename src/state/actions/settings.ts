import type { Settings } from '@/domain/records';
import { commit } from '../commit';
import { currentRecords } from '../recordsStore';

/** The first settings offer no Undo: there is nothing to go back to. */
export const saveSettings = (settings: Settings) =>
  commit((records) => ({ ...records, settings }), {
    message: currentRecords().settings ? 'Settings saved' : undefined,
  });
