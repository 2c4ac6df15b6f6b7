import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { act, renderAsync, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Text } from 'react-native';

import { createTestServices } from '@/dev/testing/test-services';
import { openStores, StoresContext, type Stores } from '@/stores/stores';

import { useScreenLearner } from './use-learner';

type RouteParams = { Name: undefined; Other: undefined };

const Tabs = createBottomTabNavigator<RouteParams>();
const navigation = createNavigationContainerRef<RouteParams>();

function NameText() {
  return <Text>{useScreenLearner().settings.displayName}</Text>;
}

async function renderNameScreen() {
  const stores = await openStores(createTestServices());
  const onRender = jest.fn();
  await renderAsync(
    <StoresContext value={stores}>
      <NavigationContainer ref={navigation}>
        <Tabs.Navigator tabBar={() => null} screenOptions={{ headerShown: false }}>
          <Tabs.Screen name="Name">
            {() => (
              <Profiler id="name" onRender={onRender}>
                <NameText />
              </Profiler>
            )}
          </Tabs.Screen>
          <Tabs.Screen name="Other">{() => null}</Tabs.Screen>
        </Tabs.Navigator>
      </NavigationContainer>
    </StoresContext>,
  );
  return { stores, onRender };
}

function changeName({ learnerStore }: Stores, displayName: string): Promise<void> {
  return act(async () => learnerStore.changeSettings({ displayName }));
}

test('follows the learner while the screen is visible', async () => {
  const { stores } = await renderNameScreen();

  await changeName(stores, 'Anna');

  expect(screen.getByText('Anna')).toBeOnTheScreen();
});

describe.each([
  {
    name: 'a session',
    hideScreen: ({ sessionActions }: Stores) => sessionActions.openSession({ kind: 'episode' }),
    showScreen: ({ sessionActions }: Stores) => sessionActions.closeSession(),
  },
  {
    name: 'a modal route',
    hideScreen: ({ modalStore }: Stores) => modalStore.open({ name: 'tone-drill' }),
    showScreen: ({ modalStore }: Stores) => modalStore.close(),
  },
  {
    name: 'another tab',
    hideScreen: () => navigation.navigate('Other'),
    showScreen: () => navigation.navigate('Name'),
  },
])('behind $name', ({ hideScreen, showScreen }) => {
  test('does not render for a change', async () => {
    const { stores, onRender } = await renderNameScreen();
    await act(async () => hideScreen(stores));
    onRender.mockClear();

    await changeName(stores, 'Anna');

    expect(onRender).not.toHaveBeenCalled();
  });

  test('renders the change when the screen is visible again', async () => {
    const { stores } = await renderNameScreen();
    await act(async () => hideScreen(stores));
    await changeName(stores, 'Anna');

    await act(async () => showScreen(stores));

    expect(screen.getByText('Anna')).toBeOnTheScreen();
  });
});
