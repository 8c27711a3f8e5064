import type { PushPayload } from '@/domain/notifications/push-gateway';

/** Where a device shows its notifications. */
export interface Tray {
  askPermission(): Promise<unknown>;
  raise(payload: PushPayload): Promise<unknown>;
  /** Returns a function that stops listening. */
  onTap(listener: (payload: PushPayload) => void): () => void;
}
