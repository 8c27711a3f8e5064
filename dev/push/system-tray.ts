import notifee, { AndroidImportance, type Event, EventType, type Notification } from '@notifee/react-native';
import { Platform } from 'react-native';
import type { PushPayload } from '@/domain/notifications/push-gateway';
import type { Tray } from './tray';

const listeners = new Set<(payload: PushPayload) => void>();

function tapped(notification: Notification | undefined): void {
  const payload = notification?.data?.payload;
  if (typeof payload === 'string')
    listeners.forEach((listener) => listener(JSON.parse(payload) as PushPayload));
}

async function handle({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS) tapped(detail.notification);
}

notifee.onForegroundEvent(handle);
notifee.onBackgroundEvent(handle);

export const systemTray: Tray = {
  askPermission: () => notifee.requestPermission(),
  async raise(payload) {
    const channelId = await notifee.createChannel({
      id: 'inbox',
      name: 'Inbox',
      importance: AndroidImportance.HIGH,
    });
    await notifee.displayNotification({
      id: payload.notificationId,
      title: payload.title,
      body: payload.body,
      data: { payload: JSON.stringify(payload) },
      android: { channelId, pressAction: { id: 'default' } },
    });
  },
  onTap(listener) {
    listeners.add(listener);
    // On Android, a tap that started the app came before anyone listened.
    if (Platform.OS === 'android')
      void notifee.getInitialNotification().then((first) => tapped(first?.notification));
    return () => listeners.delete(listener);
  },
};
