import { SUGGESTED_SETTINGS, type Settings } from '@/domain/records';
import { changeRecords } from '../recordsStore';

export const saveSettings = (changes: Partial<Settings>) =>
  changeRecords((records) => ({
    ...records,
    settings: { ...(records.settings ?? SUGGESTED_SETTINGS), ...changes },
  }));
