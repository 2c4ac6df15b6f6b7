import { useNavigation, useRoute, type NavigationProp, type RouteProp } from '@react-navigation/native';
import { useCallback } from 'react';

import { useScreenBackHandler } from './use-screen-back-handler';

type IdParamName = 'wordId' | 'unitId';
type EntryRoutes = Record<string, Record<IdParamName, string> & { previousIds?: string[] }>;

/**
 * For a detail screen that links to itself with another id. The navigator keeps one history entry for consecutive
 * visits to a screen, so the earlier ids are held in the route's parameters, which it restores on a return.
 */
export function useEntryHistory(idParamName: IdParamName) {
  const navigation = useNavigation<NavigationProp<EntryRoutes>>();
  const { [idParamName]: entryId, previousIds } = useRoute<RouteProp<EntryRoutes>>().params;

  const goBack = useCallback(() => {
    const previousId = previousIds?.at(-1);
    if (previousId) {
      navigation.setParams({ [idParamName]: previousId, previousIds: previousIds?.slice(0, -1) });
    } else {
      navigation.goBack();
    }
  }, [idParamName, navigation, previousIds]);

  useScreenBackHandler(goBack);

  return {
    entryId,
    goBack,
    openEntry: (nextId: string) =>
      navigation.setParams({ [idParamName]: nextId, previousIds: [...(previousIds ?? []), entryId] }),
  };
}
