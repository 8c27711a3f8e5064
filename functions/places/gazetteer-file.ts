import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Gazetteer } from './gazetteer';

/** Within the functions' folder. The build makes it; see scripts/gazetteer. */
export const GAZETTEER_FILE = 'data/gazetteer.bin';

const ARRAY_TYPES = { Uint8Array, Uint32Array, Float32Array };

interface StoredArray {
  arrayType: keyof typeof ARRAY_TYPES;
  start: number;
  end: number;
}

/** One line of JSON, and then the bytes of the typed arrays that it points to. */
export function packGazetteer(gazetteer: Gazetteer): Buffer {
  const arrays: Uint8Array[] = [];
  let end = 0;
  const json = JSON.stringify(gazetteer, (_key, value: unknown) => {
    if (!ArrayBuffer.isView(value)) return value;
    arrays.push(new Uint8Array(value.buffer));
    return { arrayType: value.constructor.name, start: end, end: (end += value.byteLength) };
  });
  return Buffer.concat([Buffer.from(`${json}\n`), ...arrays]);
}

export async function readGazetteer(): Promise<Gazetteer> {
  // This file and the bundle that it becomes both lie one folder down.
  const file = await readFile(path.join(__dirname, '..', GAZETTEER_FILE));
  const lineEnd = file.indexOf('\n');
  const bytes = file.subarray(lineEnd + 1);
  return JSON.parse(file.toString('utf8', 0, lineEnd), (_key, value: Partial<StoredArray>) =>
    value.arrayType
      ? new ARRAY_TYPES[value.arrayType](new Uint8Array(bytes.subarray(value.start, value.end)).buffer)
      : value,
  ) as Gazetteer;
}
