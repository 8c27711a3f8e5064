import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useAgeGate } from '@/hooks/accounts/use-age-gate';
import type { VisitorRoutes } from '../welcome/routes';
import { TurnedAwayScreen } from '../welcome/turned-away-screen';
import { WelcomeScreen } from '../welcome/welcome-screen';
import { useNavigationTheme } from './use-navigation-theme';

const Stack = createNativeStackNavigator<VisitorRoutes>();

/** It has no links, so none can pass the age gate, and the one that opened the app waits for sign-in. */
export function VisitorNavigator(): ReactNode {
  const theme = useNavigationTheme();
  if (useAgeGate().turnedAway) return <TurnedAwayScreen />;
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen
          name="SignIn"
          getComponent={() =>
            (require('../welcome/sign-in-screen') as typeof import('../welcome/sign-in-screen')).SignInScreen
          }
        />
        <Stack.Screen
          name="ResetPassword"
          getComponent={() =>
            (require('../welcome/reset-password-screen') as typeof import('../welcome/reset-password-screen'))
              .ResetPasswordScreen
          }
        />
        <Stack.Screen
          name="Article"
          getComponent={() =>
            (require('../settings/article-screen') as typeof import('../settings/article-screen'))
              .ArticleScreen
          }
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
