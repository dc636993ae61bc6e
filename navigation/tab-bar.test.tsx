import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { fireEvent, screen } from '@testing-library/react-native';

import { getCurrentRoute, renderScreen } from '@/test/render';

import { TabBar } from './tab-bar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

beforeEach(() => {
  renderScreen(
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {(['Inbox', 'Todos', 'Plans', 'CleanUp'] as const).map((name) => (
        <Tab.Screen key={name} name={name}>
          {() => null}
        </Tab.Screen>
      ))}
    </Tab.Navigator>,
  );
});

test('Ask sits between the four tabs', () => {
  const labels = screen.getAllByText(/\w/).map((label) => label.props.children);

  expect(labels).toEqual(['Inbox', 'Todos', 'Ask', 'Plans', 'Clean up']);
});

test('pressing a tab selects it', () => {
  fireEvent.press(screen.getByRole('tab', { name: 'Plans' }));

  expect(screen.getByRole('tab', { name: 'Plans' })).toBeSelected();
});

test('Ask opens Search listening', () => {
  fireEvent.press(screen.getByRole('button', { name: 'Ask' }));

  expect(getCurrentRoute()).toMatchObject({ name: 'Search', params: { startListening: true } });
});
