import Constants from 'expo-constants';
import type { FirebaseOptions } from 'firebase/app';

/** What app.config.ts takes from the environment. */
interface AppConfig {
  firebase?: FirebaseOptions;
  contactEmail?: string;
}

export const config: AppConfig = Constants.expoConfig?.extra ?? {};

export const iosBundleId = Constants.expoConfig?.ios?.bundleIdentifier ?? '';
