export { EraseButton } from './components/EraseButton';
export { RecoveryScreen } from './components/RecoveryScreen';
export { RestoreBackupButton } from './components/RestoreBackupButton';
