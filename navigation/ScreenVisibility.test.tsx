import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { createStore } from 'zustand';
import { useScreenStore } from '../hooks/useScreenStore';
import { renderScreenLayout } from './ScreenVisibility';
import { Stack } from './Stack';

function renderCoveredCounter(coveringRouteName) {
  const store = createStore(() => ({ count: 0 }));
  const navigation = createNavigationContainerRef();
  function CounterScreen() {
    return <Text testID="count">{useScreenStore(store, state => state.count)}</Text>;
  }
  render(
    <NavigationContainer ref={navigation}>
      <Stack.Navigator screenLayout={renderScreenLayout}>
        <Stack.Screen name="Tabs" component={CounterScreen} />
        <Stack.Screen name={coveringRouteName}>{() => null}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
  act(() => navigation.navigate(coveringRouteName));
  return { store, navigation };
}

function getCounter() {
  return screen.getByTestId('count', { includeHiddenElements: true });
}

it('does not re-render a screen that another one covers', () => {
  const { store } = renderCoveredCounter('Settings');

  act(() => store.setState({ count: 1 }));

  expect(getCounter()).toHaveTextContent('0');
});

it('updates a screen when it is uncovered', () => {
  const { store, navigation } = renderCoveredCounter('Settings');
  act(() => store.setState({ count: 1 }));

  act(() => navigation.goBack());

  expect(getCounter()).toHaveTextContent('1');
});

it('keeps updating a screen under a sheet', () => {
  const { store } = renderCoveredCounter('CorrectiveAction');

  act(() => store.setState({ count: 1 }));

  expect(getCounter()).toHaveTextContent('1');
});
