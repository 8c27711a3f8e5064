import type { Connection } from './connection';
import { reach, TIME_LIMITS } from './reach';

/** A token that was issued before its owner became a moderator lacks the claim until it is renewed. */
export async function obtainModeratorClaim({ auth: { currentUser } }: Connection): Promise<void> {
  await reach(TIME_LIMITS.signIn, async () => {
    if (currentUser && !(await currentUser.getIdTokenResult()).claims.moderator)
      await currentUser.getIdToken(true);
  });
}
