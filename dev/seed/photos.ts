import type { Stage } from './stage';

export const seedPhotos: (stage: Stage) => Promise<void> = async () => undefined;
