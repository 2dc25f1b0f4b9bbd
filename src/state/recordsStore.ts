import { create } from 'zustand';
import { NO_RECORDS, SUGGESTED_SETTINGS, type Records } from '@/domain/records';

export const useRecords = create<Records>(() => NO_RECORDS);

export const currentRecords = () => useRecords.getState();

/** For the commit and for loading. Anything else changes the records through `commit`. */
export const setRecords = (records: Records) => useRecords.setState(records, true);

export const useSettings = () => useRecords(({ settings }) => settings ?? SUGGESTED_SETTINGS);
