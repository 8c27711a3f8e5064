import type { ServerDeps } from '@/functions/core/server';
import { mediaPrefix, type Ports } from '../ports';
import { httpMediaStore } from './http-media-store';

export function serverMedia(ports: Ports): Pick<ServerDeps, 'media' | 'mediaPrefixes'> {
  return { media: httpMediaStore(mediaPrefix(ports)), mediaPrefixes: [mediaPrefix(ports)] };
}
