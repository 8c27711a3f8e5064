export { GoogleMap as PlatformMap } from '@/components/map/google-map';
