export { GameReview } from './components/GameReview';
export { PerformanceScreen } from './components/PerformanceScreen';
export { ReviewDetailScreen } from './components/ReviewDetailScreen';
export { ReviewEditorScreen } from './components/ReviewEditorScreen';
