import { useNavigation, useRoute, type NavigationProp, type RouteProp } from '@react-navigation/native';

import { useScreenBackHandler } from './use-screen-back-handler';

type IdParamName = 'wordId' | 'unitId';
type EntryRoutes = Record<string, Record<IdParamName, string> & { previousIds?: string[] }>;

/**
 * For a detail screen that links to itself with another id. The navigator keeps one history entry for consecutive
 * visits to a screen, so the earlier ids are held in the route's parameters, which it restores on a return.
 */
export function useEntryHistory(idParamName: IdParamName) {
  const navigation = useNavigation<NavigationProp<EntryRoutes>>();
  const { params } = useRoute<RouteProp<EntryRoutes>>();
  const entryId = params[idParamName];
  const previousIds = params.previousIds ?? [];

  function goBack(): void {
    const previousId = previousIds.at(-1);
    if (previousId) {
      navigation.setParams({ [idParamName]: previousId, previousIds: previousIds.slice(0, -1) });
    } else {
      navigation.goBack();
    }
  }

  useScreenBackHandler(goBack);

  return {
    entryId,
    goBack,
    openEntry: (nextId: string) =>
      navigation.setParams({ [idParamName]: nextId, previousIds: [...previousIds, entryId] }),
  };
}
