import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { renderWithTheme } from '../../../test/support/render-with-theme';
import { FloatingTabBar, type TabDefinition } from './FloatingTabBar';

const Tabs = createBottomTabNavigator();
const EmptyScreen = () => null;

const buildTab = (label: string): TabDefinition => ({
  label,
  icon: 'people-outline',
  activeIcon: 'people',
  actionLabel: `Add to ${label}`,
  onAction: jest.fn(),
});

function renderTabs() {
  const tabs = { Documents: buildTab('Documents'), Contacts: buildTab('Contacts') };
  renderWithTheme(
    <NavigationContainer>
      <Tabs.Navigator tabBar={(props) => <FloatingTabBar {...props} tabs={tabs} />}>
        <Tabs.Screen name="Documents" component={EmptyScreen} />
        <Tabs.Screen name="Contacts" component={EmptyScreen} />
      </Tabs.Navigator>
    </NavigationContainer>,
  );
  return tabs;
}

describe('FloatingTabBar', () => {
  it('runs the action of the selected tab', async () => {
    const tabs = renderTabs();

    fireEvent.press(await screen.findByRole('tab', { name: 'Contacts', selected: false }));
    fireEvent.press(await screen.findByRole('button', { name: 'Add to Contacts' }));

    expect(tabs.Contacts.onAction).toHaveBeenCalledTimes(1);
  });

  it('hides while the keyboard is open', async () => {
    renderTabs();
    await screen.findAllByRole('tab');

    act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } }));

    expect(screen.queryAllByRole('tab')).toEqual([]);
  });
});
