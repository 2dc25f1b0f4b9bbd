export { ImportScreen } from './components/ImportScreen';
export { importReaders } from './services/importReaders';
