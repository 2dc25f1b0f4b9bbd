// In IndexedDB, whose room does not come out of the records' 5 MB.
import { clear, createStore, del, get, keys, set } from 'idb-keyval';
import type * as phone from './shelf';

const shelves = createStore('officiating', 'shelves');

export const namesOn: typeof phone.namesOn = async (shelf) =>
  (await keys<[string, string]>(shelves)).filter(([held]) => held === shelf).map(([, name]) => name);

export const readFrom: typeof phone.readFrom = async (shelf, name) =>
  (await get([shelf, name], shelves)) ?? '';

export const putOn: typeof phone.putOn = (shelf, name, text) => set([shelf, name], text, shelves);

export const removeFrom: typeof phone.removeFrom = (shelf, name) => del([shelf, name], shelves);

export const clearShelves: typeof phone.clearShelves = () => clear(shelves);
