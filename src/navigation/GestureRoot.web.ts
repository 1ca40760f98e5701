// A browser has its own gestures, so the handler library stays out of its bundle.
export { View as GestureRoot } from 'react-native';
