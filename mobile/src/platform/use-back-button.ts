import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/**
 * While `onBack` is defined, Android's back button calls it instead of closing the route. Among
 * several callers, the one that was enabled last wins.
 */
export function useBackButton(onBack: (() => void) | undefined): void {
  const isEnabled = Platform.OS === 'android' && onBack !== undefined;
  const callOnBack = useEffectEvent(() => onBack?.());
  useEffect(() => {
    if (!isEnabled) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      callOnBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
