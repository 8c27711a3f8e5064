import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { type InitialState, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, type ReactNode } from 'react';
import { UnderViewer } from '@/components/photos/under-viewer';
import type { Routes } from '@/constants/routes';
import { useFollowPosition } from '@/hooks/location/use-position';
import { AREAS, SCREENS } from './areas';
import { calmWhileCovered } from './calm-while-covered';
import { linking } from './linking';
import { navigationRef } from './navigation-ref';
import { Tabs } from './tabs';
import { useNavigationTheme } from './use-navigation-theme';

const Stack = createNativeStackNavigator<Routes>();

/** Unset for the first member to sign in, who follows the link that opened the app. Later ones start on the map. */
let laterStart: InitialState | undefined;

function spendOpeningLink(): void {
  laterStart = { routes: [{ name: 'Tabs' }] };
}

/** Memoised, because its parent draws again with every change to the account. */
export const MemberNavigator = memo(function MemberNavigator(): ReactNode {
  useFollowPosition();
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      initialState={laterStart}
      onReady={spendOpeningLink}
      theme={useNavigationTheme()}
      documentTitle={{ enabled: false }}
    >
      <BottomSheetModalProvider>
        <UnderViewer>
          <Stack.Navigator screenLayout={calmWhileCovered} screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Tabs" component={Tabs} />
            {SCREENS.map(([name, { screen, rises }]) => (
              <Stack.Screen
                key={name}
                name={name}
                getComponent={screen}
                options={rises ? { animation: 'slide_from_bottom' } : undefined}
              />
            ))}
          </Stack.Navigator>
        </UnderViewer>
        {AREAS.map(({ Resident }, index) => Resident && <Resident key={index} />)}
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
});
