export { MoneyScreen } from './components/MoneyScreen';
export { OtherSeasonsScreen } from './components/OtherSeasonsScreen';
export { PayerScreen } from './components/PayerScreen';
