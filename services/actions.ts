import { FunctionsError, httpsCallable } from 'firebase/functions';
import { type ActionInput, type ActionName, type ActionResult, callableFor } from '@/domain/actions';
import { isRefusalCode, Refusal } from '@/domain/refusal';
import type { Connection } from './connection';
import { requireOnline, TIME_LIMITS } from './reach';

function asRefusal(error: FunctionsError): Refusal {
  const { code, ...facts } = (error.details ?? {}) as Record<string, unknown>;
  // Every reply from our own code has a code, so a failure without one never got that far.
  if (code === undefined) return new Refusal('timed-out');
  return new Refusal(isRefusalCode(code) ? code : 'unexpected', facts);
}

export async function callAction<Name extends ActionName>(
  { functions }: Connection,
  action: Name,
  input: ActionInput<Name>,
): Promise<ActionResult<Name>> {
  requireOnline();
  const callable = httpsCallable<unknown, ActionResult<Name>>(functions, callableFor(action), {
    timeout: TIME_LIMITS.action,
  });
  try {
    return (await callable({ action, input })).data;
  } catch (error) {
    throw error instanceof FunctionsError ? asRefusal(error) : error;
  }
}
