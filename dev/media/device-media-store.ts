import type { MediaStore } from '@/domain/photos/media-store';
import { PORTS } from '../client/address';
import { mediaPrefix } from '../ports';
import { httpMediaStore } from './http-media-store';

export const deviceMediaStore: MediaStore = httpMediaStore(mediaPrefix(PORTS));
