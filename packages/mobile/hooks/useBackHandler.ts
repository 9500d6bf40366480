import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** While `isEnabled`, the Android back button calls `onBack` and does not navigate. */
export function useBackHandler(isEnabled: boolean, onBack: () => void): void {
  const handleBackPress = useEffectEvent(() => {
    onBack();
    return true;
  });

  useEffect(() => {
    if (!isEnabled || process.env.EXPO_OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', handleBackPress);
    return () => subscription.remove();
  }, [isEnabled]);
}
