import { useNavigation, useRoute, type NavigationProp, type RouteProp } from '@react-navigation/native';
import { useCallback } from 'react';

import { useScreenBackHandler } from '@/components/layout/use-screen-back-handler';
import type { DetailRouteParams } from '@/constants/routes';

type WordRoutes = { Word: DetailRouteParams['Word'] & { previousWordIds?: string[] } };

/**
 * The navigator keeps one history entry for consecutive visits to a screen, so the words before this one are held in
 * the route's parameters. It restores them when the learner returns from another screen.
 */
export function useWordHistory() {
  const navigation = useNavigation<NavigationProp<WordRoutes, 'Word'>>();
  const { wordId, previousWordIds } = useRoute<RouteProp<WordRoutes, 'Word'>>().params;

  const goBack = useCallback(() => {
    const previousWordId = previousWordIds?.at(-1);
    if (previousWordId) {
      navigation.setParams({ wordId: previousWordId, previousWordIds: previousWordIds?.slice(0, -1) });
    } else {
      navigation.goBack();
    }
  }, [navigation, previousWordIds]);

  useScreenBackHandler(goBack);

  return {
    wordId,
    goBack,
    openWord: (nextWordId: string) =>
      navigation.setParams({ wordId: nextWordId, previousWordIds: [...(previousWordIds ?? []), wordId] }),
  };
}
