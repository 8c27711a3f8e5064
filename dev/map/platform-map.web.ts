export { LibreMap as PlatformMap } from './libre-map';
