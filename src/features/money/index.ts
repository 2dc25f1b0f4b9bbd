export { MoneyScreen } from './components/MoneyScreen';
export { OtherSeasonsScreen } from './components/OtherSeasonsScreen';
export { PaidUpPayersScreen } from './components/PaidUpPayersScreen';
export { PayerScreen } from './components/PayerScreen';
