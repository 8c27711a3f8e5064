import easConfig from '@/eas.json';

/** How releases are bundled. Browser tests use the same settings, so that they test what ships. */
export const RELEASE_BUNDLING: Record<string, string> = easConfig.build.production.env;
