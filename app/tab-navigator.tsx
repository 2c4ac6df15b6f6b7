import {
  createBottomTabNavigator,
  type BottomTabBarProps,
  type BottomTabNavigationProp,
} from '@react-navigation/bottom-tabs';
import { CommonActions, DefaultTheme, NavigationContainer, useNavigation } from '@react-navigation/native';
import { useEffect, type ComponentType } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePalette } from '@/components/theme/theme';
import { Icon, type IconName } from '@/components/ui/icon';
import type { NestedRouteParams, TabRouteParams } from '@/constants/routes';
import { FONTS } from '@/constants/theme';
import { DictionaryScreen } from '@/features/dictionary/screens/dictionary-screen';
import { HomeScreen } from '@/features/home/screens/home-screen';
import { PracticeScreen } from '@/features/practice/screens/practice-screen';
import { ProgressScreen } from '@/features/progress/screens/progress-screen';
import { SettingsScreen } from '@/features/settings/screens/settings-screen';

import { DETAIL_SCREENS } from './detail-screens';

const TAB_BAR_HEIGHT = 58;

type TabDefinition = { name: keyof TabRouteParams; icon: IconName; activeIcon: IconName; screen: ComponentType };

const TABS: TabDefinition[] = [
  { name: 'Home', icon: 'home-outline', activeIcon: 'home', screen: HomeScreen },
  { name: 'Practice', icon: 'create-outline', activeIcon: 'create', screen: PracticeScreen },
  { name: 'Dictionary', icon: 'book-outline', activeIcon: 'book', screen: DictionaryScreen },
  { name: 'Progress', icon: 'stats-chart-outline', activeIcon: 'stats-chart', screen: ProgressScreen },
  { name: 'Settings', icon: 'settings-outline', activeIcon: 'settings', screen: SettingsScreen },
];

const Tabs = createBottomTabNavigator<TabRouteParams>();
const NestedTabs = createBottomTabNavigator<NestedRouteParams>();

export function TabNavigator() {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const colors = {
    ...DefaultTheme.colors,
    background: palette.background,
    card: palette.surface,
    border: palette.border,
  };
  return (
    <NavigationContainer theme={{ ...DefaultTheme, colors }} documentTitle={{ enabled: false }}>
      <Tabs.Navigator
        screenOptions={{
          headerShown: false,
          tabBarHideOnKeyboard: true,
          tabBarActiveTintColor: palette.primary,
          tabBarInactiveTintColor: palette.textMuted,
          tabBarAllowFontScaling: false,
          tabBarLabelPosition: 'below-icon',
          tabBarLabelStyle: {
            fontFamily: FONTS.sansBold,
            fontWeight: 'normal',
            fontSize: 11,
            lineHeight: 15,
            marginHorizontal: -5,
            maxWidth: 80,
          },
          tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 2 },
        }}
      >
        {TABS.map(({ name, icon, activeIcon, screen }) => (
          <Tabs.Screen
            key={name}
            name={name}
            options={{
              tabBarAccessibilityLabel: `${name} tab`,
              tabBarIcon: ({ focused }) => (
                <Icon name={focused ? activeIcon : icon} size={24} color={focused ? 'primary' : 'textMuted'} />
              ),
            }}
          >
            {() => <NestedNavigator rootScreen={screen} />}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
    </NavigationContainer>
  );
}

/** A navigator without a bar, whose history lets detail screens open and close inside a tab. */
function NestedNavigator({ rootScreen }: { rootScreen: ComponentType }) {
  const detailNames = Object.keys(DETAIL_SCREENS) as (keyof typeof DETAIL_SCREENS)[];
  return (
    <NestedTabs.Navigator
      backBehavior="fullHistory"
      tabBar={(props) => <ReturnToRootListener {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <NestedTabs.Screen name="Root" component={rootScreen} />
      {detailNames.map((name) => (
        <NestedTabs.Screen key={name} name={name} component={DETAIL_SCREENS[name]} />
      ))}
    </NestedTabs.Navigator>
  );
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
