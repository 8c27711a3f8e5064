import type { Adapters } from '@/contexts/adapters';
import type { Connection } from '@/services/connection';
import { inboxWatcher } from './inbox-watcher';
import { systemTray } from './system-tray';

export function devicePushGateway(connection: Connection): Adapters['push'] {
  return inboxWatcher(connection, systemTray);
}
