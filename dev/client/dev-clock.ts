import type { Clock } from '@/domain/time';
import { fetchJson, FILE_SERVER } from './address';
import { useDevState } from './dev-state';

export const devClock: Clock = { now: () => Date.now() + useDevState.getState().clockOffset };

export async function syncClock(): Promise<void> {
  useDevState.setState({ clockOffset: await fetchJson<number>(`${FILE_SERVER}/clock`) });
}

/** Moves the server's clock on, which also runs the sweeps that fall due. */
export async function advanceClock(milliseconds: number): Promise<void> {
  useDevState.setState({
    clockOffset: await fetchJson<number>(`${FILE_SERVER}/clock/${Math.ceil(milliseconds)}`, 'POST'),
  });
}
