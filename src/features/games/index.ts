export { ChangeStatusButton } from './components/ChangeStatusButton';
export { FeeAndPayerSheet } from './components/FeeAndPayerSheet';
export { GameDetailScreen } from './components/GameDetailScreen';
export { GameEditorScreen } from './components/GameEditorScreen';
export { GamesScreen } from './components/GamesScreen';
