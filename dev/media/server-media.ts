import type { ServerDeps } from '@/functions/core/server';
import { mediaPrefix, type Ports } from '../ports';
import { httpMediaStore } from './http-media-store';
import { ON_DEVICE } from './on-device';

export function serverMedia(ports: Ports): Pick<ServerDeps, 'media' | 'mediaPrefixes'> {
  return { media: httpMediaStore(mediaPrefix(ports)), mediaPrefixes: [mediaPrefix(ports), ON_DEVICE] };
}
