import { BackHandler, Platform } from 'react-native';

/** Routes Android's back button to `onPress` alone. Returns the cleanup for an effect. */
export const interceptBackButton = (
  onPress: () => void,
): (() => void) | undefined => {
  if (Platform.OS !== 'android') return undefined;
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    onPress();
    return true;
  });
  return () => subscription.remove();
};
