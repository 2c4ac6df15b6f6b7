import { useLayoutEffect } from 'react';
import { Appearance } from 'react-native';

import { useLearner } from '@/stores/hooks/use-learner';

/** Applies the theme setting to what the system draws: the keyboard, pickers and the share sheet. */
export function useNativeTheme(): void {
  const theme = useLearner((learner) => learner.settings.theme);
  useLayoutEffect(() => {
    // react-native-web has no `setColorScheme`.
    Appearance.setColorScheme?.(theme === 'system' ? 'unspecified' : theme);
  }, [theme]);
}
