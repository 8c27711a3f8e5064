import type { PushGateway } from '@/domain/notifications/push-gateway';
import { MINUTE } from '@/domain/time';

/**
 * Registers the device, trying again each minute while that fails. The returned function unregisters it, even
 * if the registration only succeeds afterwards: the next person to sign in must not get this member's pushes.
 */
export function stayRegistered(gateway: Pick<PushGateway, 'register'>, userId: string): () => void {
  let wanted = true;
  let undo: (() => void) | undefined;

  async function attempt(): Promise<void> {
    undo = await gateway.register(userId).catch(() => {
      const retry = setTimeout(attempt, MINUTE);
      return () => clearTimeout(retry);
    });
    if (!wanted) undo();
  }

  void attempt();
  return () => {
    wanted = false;
    undo?.();
  };
}
