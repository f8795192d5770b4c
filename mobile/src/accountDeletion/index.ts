export { DeletionRecovery } from './components/DeletionRecovery';
export { DeleteAccountScreen } from './screens/DeleteAccountScreen';
