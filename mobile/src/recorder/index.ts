export { RecordingBar } from './components/RecordingBar';
export { RecorderScreen } from './screens/RecorderScreen';
