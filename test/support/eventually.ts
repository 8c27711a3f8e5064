import { setTimeout } from 'node:timers/promises';

/** Repeats a check until it passes, for what arrives through a listener. */
export async function eventually(check, limit = 30_000) {
  const deadline = Date.now() + limit;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await setTimeout(25);
    }
  }
}
