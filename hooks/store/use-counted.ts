import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

const TICK = 40;

/** A number that runs from `start` to `target`, slowing as it nears, and follows the target from then on. */
export function useCounted(target: number, start = target): number {
  const [shown, setShown] = useState(start);
  const still = useReducedMotion();
  useEffect(() => {
    if (still || shown === target) return;
    const gap = target - shown;
    const timer = setTimeout(() => setShown(shown + Math.sign(gap) * Math.ceil(Math.abs(gap) / 12)), TICK);
    return () => clearTimeout(timer);
  }, [shown, target, still]);
  return still ? target : shown;
}
