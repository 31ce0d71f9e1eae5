import { expect, it, jest } from '@jest/globals';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import { useRefreshOnReturn } from './useRefreshOnReturn';

const Stack = createNativeStackNavigator();

function renderStack() {
  const refreshData = jest.fn();
  const navigation = createNavigationContainerRef();
  function ListScreen() {
    useRefreshOnReturn(refreshData);
    return null;
  }
  render(
    <NavigationContainer ref={navigation}>
      <Stack.Navigator>
        <Stack.Screen name="List" component={ListScreen} />
        <Stack.Screen name="Detail">{() => null}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
  act(() => navigation.navigate('Detail'));
  return { refreshData, navigation };
}

it('does not refresh when the screen opens or is left', () => {
  expect(renderStack().refreshData).not.toHaveBeenCalled();
});

it('refreshes when the user returns', () => {
  const { refreshData, navigation } = renderStack();

  act(() => navigation.goBack());

  expect(refreshData).toHaveBeenCalledTimes(1);
});
