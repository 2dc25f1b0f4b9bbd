export { ImportScreen, importSteps } from './components/ImportScreen';
