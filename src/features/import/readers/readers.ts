// Everything here loads on demand, and runs in plain Node too.
export { COLUMN_ROLES, columnOf } from './columns';
export { prefersDayFirst } from './dateText';
export { fetchFeed } from './fetchFeed';
export { trimmedCells } from './guessColumns';
export { readFile, readFileGradually } from './readFile';
export { tableOf, TOP_LINES } from './readTable';
export { readTableRows } from './tableRows';
