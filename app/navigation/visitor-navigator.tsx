import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useAgeGate } from '@/hooks/accounts/use-age-gate';
import { ArticleScreen } from '../settings/article-screen';
import { ResetPasswordScreen } from '../welcome/reset-password-screen';
import type { VisitorRoutes } from '../welcome/routes';
import { SignInScreen } from '../welcome/sign-in-screen';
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
        <Stack.Screen name="SignIn" getComponent={() => SignInScreen} />
        <Stack.Screen name="ResetPassword" getComponent={() => ResetPasswordScreen} />
        <Stack.Screen name="Article" getComponent={() => ArticleScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
