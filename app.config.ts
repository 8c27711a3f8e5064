import type { ExpoConfig } from 'expo/config';

const { env } = process;
const identifier = env.APP_IDENTIFIER || 'app.highground.mobile';
const asset = (name: string): string => `${__dirname}/assets/${name}`;

const firebase = {
  apiKey: env.FIREBASE_API_KEY,
  projectId: env.FIREBASE_PROJECT_ID,
  appId: env.FIREBASE_APP_ID,
};

const config: ExpoConfig = {
  name: 'Highground',
  slug: 'highground',
  scheme: 'highground',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: asset('icon.png'),
  ios: { bundleIdentifier: identifier, usesAppleSignIn: true },
  android: { package: identifier },
  extra: {
    firebase: firebase.apiKey && firebase.projectId ? firebase : undefined,
    contactEmail: env.CONTACT_EMAIL,
  },
};

export default config;
