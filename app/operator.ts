import type { Adapters } from '@/contexts/adapters';
import type { Connection } from '@/services/connection';

/** The app's half of what an operator supplies. docs/releasing.md says how to fill it in. */
export const operatorAdapters: (connection: Connection) => Pick<Adapters, 'media' | 'push'> = () => ({
  media: null,
  push: null,
});
