// The readers that run in plain Node too, for the command line.
export { prefersDayFirst } from './dateText';
export { readFile, readFileGradually } from './readFile';
export { tableOf } from './readTable';
export { readTableRows } from './tableRows';
