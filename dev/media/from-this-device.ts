import { FILE_SERVER, PORTS } from '../client/address';
import { mediaPrefix } from '../ports';

/** Stored URLs name the loopback address, which on a phone is the phone itself. */
export function fromThisDevice(url: string): string {
  return url.replace(mediaPrefix(PORTS), `${FILE_SERVER}/media/`);
}
