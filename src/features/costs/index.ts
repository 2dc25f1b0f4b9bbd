export { CostsScreen } from './components/CostsScreen';
export { ExpenseEditorScreen } from './components/ExpenseEditorScreen';
export { GameMileage } from './components/GameMileage';
export { TripEditorScreen } from './components/TripEditorScreen';
