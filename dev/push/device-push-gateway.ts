import type { Adapters } from '@/contexts/adapters';
import type { Connection } from '@/services/connection';

export const devicePushGateway: (connection: Connection) => Adapters['push'] = () => null;
