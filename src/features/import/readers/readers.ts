// Everything here loads on demand, and runs in plain Node too.
export { prefersDayFirst } from './dateText';
export { fetchFeed } from './fetchFeed';
export { readFile } from './readFile';
export { readTableRows } from './tableRows';
