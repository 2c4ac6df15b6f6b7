import { useNavigationState, useRoute } from '@react-navigation/native';

/**
 * True while a detail screen is shown or lies under another one. After Back it is false although the screen stays
 * mounted, so the screen can unmount its content and start the next visit with fresh state.
 */
export function useIsInHistory(): boolean {
  const { key } = useRoute();
  return useNavigationState(({ history = [] }) =>
    history.some((entry) => entry instanceof Object && 'key' in entry && entry.key === key),
  );
}
