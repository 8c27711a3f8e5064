import { createNavigationContainerRef } from '@react-navigation/native';
import type { Routes } from '@/constants/routes';

/** The signed-in navigator, for code that sits outside it. */
export const navigationRef = createNavigationContainerRef<Routes>();
