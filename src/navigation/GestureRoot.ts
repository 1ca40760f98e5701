// The view that native gestures start from.
export { GestureHandlerRootView as GestureRoot } from 'react-native-gesture-handler';
