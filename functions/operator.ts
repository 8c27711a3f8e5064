import type { ServerDeps } from './core/server';

/** The server's half of what an operator supplies. docs/releasing.md says how to fill it in. */
export const operator: Omit<ServerDeps, 'app' | 'clock'> = {
  media: null,
  push: null,
  mediaPrefixes: [],
};
