export { HomeScreen } from './components/HomeScreen';
export { NeedsAttentionScreen } from './components/NeedsAttentionScreen';
