import * as logger from 'firebase-functions/logger';
import { type CallableRequest, type FunctionsErrorCode, HttpsError } from 'firebase-functions/v2/https';
import { Refusal, type RefusalCode } from '@/domain/refusal';
import type { Caller } from './access';
import type { Area } from './area';
import { dispatch, envelope } from './dispatch';
import { openServer, type ServerDeps } from './server';

const STATUSES: Partial<Record<RefusalCode, FunctionsErrorCode>> = {
  'signed-out': 'unauthenticated',
  'invalid-input': 'invalid-argument',
  'not-found': 'not-found',
  'not-allowed': 'permission-denied',
  suspended: 'permission-denied',
  'rate-limited': 'resource-exhausted',
  unexpected: 'internal',
};

function callerOf({ auth }: CallableRequest): Caller | null {
  if (!auth) return null;
  return {
    userId: auth.uid,
    moderatorClaim: auth.token.moderator === true,
    signedInAt: auth.token.auth_time * 1000,
  };
}

/** Answers a callable request. The log gets the action and its outcome, never who called or with what. */
export async function answer(deps: ServerDeps, areas: Area[], request: CallableRequest): Promise<unknown> {
  const action = envelope.safeParse(request.data).data?.action;
  const startedAt = performance.now();
  const log = (outcome: string): void =>
    logger.info('action', { action, outcome, ms: Math.round(performance.now() - startedAt) });
  try {
    const result = await dispatch(await openServer(deps), areas, callerOf(request), request.data);
    log('ok');
    return result;
  } catch (error) {
    if (!(error instanceof Refusal)) logger.error(`${action} failed`, error);
    const { code, message, facts } = error instanceof Refusal ? error : new Refusal('unexpected');
    log(code);
    throw new HttpsError(STATUSES[code] ?? 'failed-precondition', message, { ...facts, code });
  }
}
