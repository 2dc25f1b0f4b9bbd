export { EraseButton } from './components/EraseButton';
export { KeptCopies } from './components/KeptCopies';
export { RecoveryScreen } from './components/RecoveryScreen';
export { RestoreBackupButton } from './components/RestoreBackupButton';
