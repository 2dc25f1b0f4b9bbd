export { ExportScreen } from './components/ExportScreen';
