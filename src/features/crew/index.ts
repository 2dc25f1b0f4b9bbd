export { CrewDetailScreen } from './components/CrewDetailScreen';
export { CrewEditorScreen } from './components/CrewEditorScreen';
export { CrewField } from './components/CrewField';
export { CrewScreen } from './components/CrewScreen';
export { phoneLibrary } from './services/phoneLibrary';
