import type { Marks } from '../drawing';
import { down } from '../paint';
import { around, inked, line, repeat, shape } from '../pen';

/** A shard 30 high, standing on the origin. */
export function crystal(): Marks {
  return [
    inked('M-5 0L-7.5-18L0-30L7.5-18L5 0z', down('#F2FDFF', '#7FE0FC', '#2B8FF0'), '#1E3F9E', 1.1),
    shape('M0-30L7.5-18L5 0H0.5L1.5-17z', down('#4FB8FA', '#4B3FE0'), 0.85),
    line('M-7-18L1.5-16L7-18M-3.6-15L-2.6-5', '#FFFFFF', 0.8, 0.85),
  ];
}

export function snowflake(): Marks {
  return repeat(6, (index) => around(index * 60, 0, line('M0 0V-10M-2.8-8.4L0-5.6L2.8-8.4', '#38A8F0', 1.5)));
}
