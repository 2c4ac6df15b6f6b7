import {
  createBottomTabNavigator,
  type BottomTabBarProps,
  type BottomTabNavigationProp,
} from '@react-navigation/bottom-tabs';
import { CommonActions, useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { useEffect, type ComponentType, type ReactNode } from 'react';

import type { NestedRouteParams, TabRouteParams } from '@/constants/routes';

import { DETAIL_SCREENS } from './detail-screens';

const NestedTabs = createBottomTabNavigator<NestedRouteParams>();

/** A navigator without a bar, whose history lets detail screens open and close inside a tab. */
export function NestedNavigator({ rootScreen }: { rootScreen: ComponentType }) {
  const detailNames = Object.keys(DETAIL_SCREENS) as (keyof typeof DETAIL_SCREENS)[];
  return (
    <NestedTabs.Navigator
      backBehavior="fullHistory"
      tabBar={(props) => <ReturnToRootListener {...props} />}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <HistoryGate>{children}</HistoryGate>}
    >
      <NestedTabs.Screen name="Root" component={rootScreen} />
      {detailNames.map((name) => (
        <NestedTabs.Screen key={name} name={name} component={DETAIL_SCREENS[name]} />
      ))}
    </NestedTabs.Navigator>
  );
}

/** A tab navigator keeps a screen mounted after Back. This unmounts its content, so each visit starts with fresh state. */
function HistoryGate({ children }: { children: ReactNode }) {
  const { key } = useRoute();
  const isInHistory = useNavigationState(({ history = [] }) =>
    history.some((entry) => entry instanceof Object && 'key' in entry && entry.key === key),
  );
  return isInHistory ? children : null;
}

/** Stands in for the nested navigator's bar: pressing the active tab again closes all its detail screens. */
function ReturnToRootListener({ state, navigation }: BottomTabBarProps) {
  const tabNavigation = useNavigation<BottomTabNavigationProp<TabRouteParams>>();
  useEffect(
    () =>
      tabNavigation.addListener('tabPress', () => {
        if (tabNavigation.isFocused()) {
          navigation.dispatch(CommonActions.reset({ ...state, index: 0, history: state.history.slice(0, 1) }));
        }
      }),
    [navigation, state, tabNavigation],
  );
  return null;
}
