import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Makes Android's back button call `handler` instead of leaving the focused screen of a tab. */
export function useScreenBackHandler(handler: (() => void) | undefined): void {
  useFocusEffect(
    useCallback(() => {
      if (!handler || Platform.OS !== 'android') {
        return undefined;
      }
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        handler();
        return true;
      });
      return () => subscription.remove();
    }, [handler]),
  );
}
