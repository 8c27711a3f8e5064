import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import { useEffect } from 'react';
import { MemberContext, useMember } from '@/contexts/member';
import { emptyCircle } from '@/domain/friends/circle';
import { calmWhileCovered } from './calm-while-covered';

test('a covered screen skips changes to the account until it returns, but hears of a block at once', async () => {
  const [Stack, navigation, drawn] = [
    createNativeStackNavigator(),
    createNavigationContainerRef(),
    jest.fn(),
  ];
  function Under() {
    const { me, circle } = useMember();
    useEffect(() => void drawn(me.buds, circle.hiddenIds));
    return null;
  }
  const screens = (
    <NavigationContainer ref={navigation}>
      <Stack.Navigator screenLayout={calmWhileCovered}>
        <Stack.Screen name="Under" component={Under} />
        <Stack.Screen name="Over">{() => null}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>
  );
  const app = (buds, circle) => <MemberContext value={{ me: { buds }, circle }}>{screens}</MemberContext>;
  const circle = emptyCircle();

  const { rerender } = render(app(0, circle));
  rerender(app(10, circle));
  expect(drawn).toHaveBeenLastCalledWith(10, []);

  await act(async () => navigation.navigate('Over'));
  drawn.mockClear();
  rerender(app(20, circle));
  expect(drawn).not.toHaveBeenCalled();

  rerender(app(20, { ...circle, hiddenIds: ['bo'] }));
  expect(drawn).toHaveBeenLastCalledWith(10, ['bo']);
  await act(async () => navigation.goBack());
  expect(drawn).toHaveBeenLastCalledWith(20, ['bo']);
});
