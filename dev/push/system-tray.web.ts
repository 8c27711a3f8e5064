import type { PushPayload } from '@/domain/notifications/push-gateway';
import type { Tray } from './tray';

const listeners = new Set<(payload: PushPayload) => void>();

export const systemTray: Tray = {
  askPermission: async () => Notification.requestPermission(),
  async raise(payload) {
    const shown = new Notification(payload.title, { body: payload.body, tag: payload.notificationId });
    shown.addEventListener('click', () => {
      window.focus();
      shown.close();
      listeners.forEach((listener) => listener(payload));
    });
  },
  onTap(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
