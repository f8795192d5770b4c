export { DeletionCleanup } from './components/DeletionCleanup';
export { DeleteAccountScreen } from './screens/DeleteAccountScreen';
