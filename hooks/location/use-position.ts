import { focusManager } from '@tanstack/react-query';
import pTimeout from 'p-timeout';
import { useCallback, useEffect, useSyncExternalStore } from 'react';
import { create } from 'zustand';
import { useAdapters } from '@/contexts/adapters';
import { distanceM, type Fix, type Point } from '@/domain/geo/point';
import { Refusal } from '@/domain/refusal';
import type { LocationAccess, LocationSource } from '@/services/location';
import { TIME_LIMITS } from '@/services/reach';

interface Position {
  /** Null until the system has answered. */
  access: LocationAccess | null;
  fix: Fix | null;
  /** Access is granted, but no position came. */
  lost: boolean;
}

/** The device's position. It lives in memory only. */
export const usePosition = create<Position>(() => ({ access: null, fix: null, lost: false }));

function found(fix: Fix): void {
  usePosition.setState({ fix, lost: false });
}

function markLost(): void {
  usePosition.setState(({ fix }) => ({ lost: fix === null }));
}

function setAccess(access: LocationAccess): void {
  usePosition.setState(({ fix }) => ({ access, fix: access === 'denied' ? null : fix }));
}

async function locate(location: LocationSource): Promise<Fix> {
  try {
    const fix = await pTimeout(location.current(), { milliseconds: TIME_LIMITS.position });
    found(fix);
    return fix;
  } catch {
    markLost();
    throw new Refusal('location-unavailable');
  }
}

/** Prompts if the system has not asked yet, and refuses without a yes. */
async function gainAccess(location: LocationSource): Promise<'precise' | 'approximate'> {
  const known = await location.access();
  const access = known === 'unasked' ? await location.ask() : known;
  setAccess(access);
  if (access === 'unasked' || access === 'denied') throw new Refusal('location-denied');
  return access;
}

/** Keeps `usePosition` current while the app is in front. It never prompts. */
export function useFollowPosition(): void {
  const { location } = useAdapters();
  const inFront = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const granted = usePosition(({ access }) => access === 'precise' || access === 'approximate');

  useEffect(() => {
    if (inFront) location.access().then(setAccess, () => setAccess('denied'));
  }, [location, inFront]);

  useEffect(() => {
    if (!granted || !inFront) return;
    // A position from before the app was left may be far behind by now, so it goes unless a new one comes.
    const earlier = usePosition.getState().fix;
    locate(location).catch(() =>
      usePosition.setState(({ fix }) => (fix === earlier ? { fix: null, lost: true } : {})),
    );
    const watching = location.watch(found).catch(markLost);
    return () => void watching.then((stop) => stop?.());
  }, [location, granted, inFront]);
}

/** Returns a function that measures the position now, prompting if need be, or refuses with the cause. */
export function useFreshFix(): () => Promise<Fix> {
  const { location } = useAdapters();
  return useCallback(async () => {
    if ((await gainAccess(location)) === 'approximate') throw new Refusal('location-approximate');
    return locate(location);
  }, [location]);
}

/** Like `useFreshFix`, for when the latest position will do, even an approximate one. */
export function useAnyFix(): () => Promise<Fix> {
  const { location } = useAdapters();
  return useCallback(async () => {
    await gainAccess(location);
    return usePosition.getState().fix ?? locate(location);
  }, [location]);
}

/** Metres from the device to a point, or null without a position. */
export function useDistanceTo(point: Point): number | null {
  return usePosition(({ fix }) => fix && Math.round(distanceM(fix, point)));
}
