import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useStores } from '@/stores/stores';

/** Opens the path directly above Home, the only tab that is always mounted, when a closing session requests it. */
export function usePathRequests(): void {
  const navigation = useNavigation();
  const { subscribeToPathRequests } = useStores().sessionActions;
  useEffect(
    () =>
      subscribeToPathRequests((request) => {
        navigation.dispatch((state) =>
          CommonActions.reset({ ...state, index: 0, history: state.history?.slice(0, 1) }),
        );
        navigation.dispatch(CommonActions.navigate('UnitPath', request));
      }),
    [navigation, subscribeToPathRequests],
  );
}
