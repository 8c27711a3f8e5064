import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type VisitorRoutes = {
  Welcome: undefined;
  SignIn: undefined;
  ResetPassword: { email: string };
};

export type VisitorScreenProps<Name extends keyof VisitorRoutes> = NativeStackScreenProps<
  VisitorRoutes,
  Name
>;
