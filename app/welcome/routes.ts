import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Routes } from '@/constants/routes';

export type VisitorRoutes = {
  Welcome: undefined;
  SignIn: undefined;
  Article: Routes['Article'];
  ResetPassword: { email: string };
};

export type VisitorScreenProps<Name extends keyof VisitorRoutes> = NativeStackScreenProps<
  VisitorRoutes,
  Name
>;
