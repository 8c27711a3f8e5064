import type { NotificationType } from './notification';

/** Shown on lock screens, so the text names no spot and no strain. */
export interface PushPayload {
  notificationId: string;
  type: NotificationType;
  refId: string;
  title: string;
  body: string;
}

/** Delivers pushes. The operator supplies one; the server calls `send`, and the app the other two. */
export interface PushGateway {
  /** Ties this device to a member. Resolves to a function that unties it again. */
  register(userId: string): Promise<() => void>;
  send(userId: string, payload: PushPayload): Promise<void>;
  /** `opened` is true when the member tapped the push. Returns a function that stops listening. */
  onReceive(listener: (payload: PushPayload, opened: boolean) => void): () => void;
}
