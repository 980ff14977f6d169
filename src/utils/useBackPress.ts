import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes over Android's back button while the component is mounted. */
export function useBackPress(onPress: () => unknown) {
  const handle = useEffectEvent(onPress);
  useEffect(() => {
    if (Platform.OS === 'android') {
      return BackHandler.addEventListener('hardwareBackPress', () => {
        handle();
        return true;
      }).remove;
    }
  }, []);
}
