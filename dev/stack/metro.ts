import { PORTS } from '../server/environment';
import { startChild } from './lifetime';

/** Metro cannot serve a lazy chunk from outside its root, which is dev/, so the app comes as one bundle. */
const SERVING = { BROWSER: 'none', EXPO_NO_METRO_LAZY: '1' };

interface MetroOptions {
  /** Lets a phone's development build in. */
  lan?: boolean;
  env?: Record<string, string>;
}

/** Starts Expo's development server on the dev entry. */
export function startMetro({ lan, env }: MetroOptions): ReturnType<typeof startChild> {
  const reach = lan ? ['--lan', '--dev-client', '--scheme', 'highground'] : ['--localhost'];
  return startChild('expo', ['start', 'dev', '--web', '--port', String(PORTS.app), ...reach], {
    env: { ...SERVING, ...env },
  });
}
