// On Android, a gesture can hold off a scroll view only if its root view is an ancestor of both.
export { GestureHandlerRootView as GestureRoot } from 'react-native-gesture-handler';
