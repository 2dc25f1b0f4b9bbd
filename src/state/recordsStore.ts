import { create } from 'zustand';
import { NO_RECORDS, SUGGESTED_SETTINGS, type Records } from '@/domain/records';

export const useRecords = create<Records>(() => NO_RECORDS);

export const currentRecords = () => useRecords.getState();

/** One user action is one call, whatever collections it touches, so it is saved whole or not at all. */
export const changeRecords = (change: (records: Records) => Records) => useRecords.setState(change, true);

export const useSettings = () => useRecords(({ settings }) => settings ?? SUGGESTED_SETTINGS);
