// Everything here loads on demand, and runs in plain Node too.
import { unparse, type UnparseConfig } from 'papaparse';

export { prefersDayFirst } from './dateText';
export { fetchFeed } from './fetchFeed';
export { readFile } from './readFile';
export { readTableRows } from './tableRows';

/** For the CSV export, so that papaparse stays behind one boundary. */
export const csvFromRows = (rows: (string | number)[][], config: UnparseConfig): string =>
  unparse(rows, config);
