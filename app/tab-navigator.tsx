import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ComponentType } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePalette } from '@/components/theme/theme';
import { Icon, type IconName } from '@/components/ui/icon';
import type { TabRouteParams } from '@/constants/routes';
import { FONTS } from '@/constants/theme';
import { DictionaryScreen } from '@/features/dictionary/screens/dictionary-screen';
import { HomeScreen } from '@/features/home/screens/home-screen';
import { PracticeScreen } from '@/features/practice/screens/practice-screen';
import { ProgressScreen } from '@/features/progress/screens/progress-screen';
import { SettingsScreen } from '@/features/settings/screens/settings-screen';

import { NestedNavigator } from './nested-navigator';
import { useTabPreload } from './use-tab-preload';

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

export function TabNavigator() {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const shouldPreload = useTabPreload();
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
              // The Dictionary loads and indexes every level's words, which most launches never need.
              lazy: !shouldPreload || name === 'Dictionary',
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
